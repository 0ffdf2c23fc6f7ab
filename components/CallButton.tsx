import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SIZES = {
  regular: { diameter: 56, iconSize: 23, labelVariant: 'tag', maxWidth: 88 },
  large: { diameter: 72, iconSize: 28, labelVariant: 'label', maxWidth: 160 },
} as const;

interface CallButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  fill?: ColorName;
  size?: keyof typeof SIZES;
  /** Inverts the colors of a toggle that is on. */
  isActive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

/** A round button above its label, for a row on a dark call screen. */
export function CallButton({
  icon,
  label,
  onPress,
  fill = 'callControl',
  size = 'regular',
  isActive = false,
  isDisabled = false,
  isLoading = false,
}: CallButtonProps) {
  const colors = useColors();
  const { diameter, iconSize, labelVariant, maxWidth } = SIZES[size];
  const backgroundColor = isActive ? colors.onCall : colors[fill];
  const iconColor = isActive ? colors.callBackground : colors.onCall;

  function handlePress() {
    playHaptic('selection');
    onPress();
  }

  return (
    <View style={[styles.container, { maxWidth }, isDisabled && styles.disabled]}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        isDisabled={isDisabled || isLoading}
        onPress={handlePress}
        style={[styles.button, { width: diameter, height: diameter, backgroundColor }]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={iconColor} />
        ) : (
          <Icon name={icon} size={iconSize} color={iconColor} />
        )}
      </Touchable>
      <Text
        aria-hidden
        variant={labelVariant}
        color="onCall"
        isCentered
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', gap: 6 },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.45 },
});
