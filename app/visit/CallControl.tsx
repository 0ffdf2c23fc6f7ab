import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isActive?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function CallControl({ icon, label, onPress, isActive, isDestructive, isDisabled }: CallControlProps) {
  const colors = useColors();
  const inactiveFill = isDestructive ? colors.callEnd : colors.callControl;

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <View style={[styles.control, isDisabled && styles.disabled]}>
      <Touchable
        aria-label={label}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={[styles.button, { backgroundColor: isActive ? colors.onCall : inactiveFill }]}
      >
        <Icon name={icon} size={23} color={isActive ? colors.callBackground : colors.onCall} />
      </Touchable>
      <Text aria-hidden variant="tag" color="onCall" isCentered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, maxWidth: 88, alignItems: 'center', gap: 6 },
  disabled: { opacity: 0.45 },
  button: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
