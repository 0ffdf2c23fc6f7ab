import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

interface AnswerButtonProps {
  icon: IconName;
  color: ColorName;
  label: string;
  isDisabled: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

export function AnswerButton({
  icon,
  color,
  label,
  isDisabled,
  isLoading = false,
  onPress,
}: AnswerButtonProps) {
  const colors = useColors();
  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        isDisabled={isDisabled || isLoading}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors[color] }]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.onCall} />
        ) : (
          <Icon name={icon} size={28} color={colors.onCall} />
        )}
      </Touchable>
      <Text aria-hidden variant="label" color="onCall" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minWidth: 88, flexShrink: 1, alignItems: 'center', gap: 6 },
  button: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.45 },
});
