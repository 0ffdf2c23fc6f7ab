import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', label: 'onPrimary' },
  secondary: { fill: 'surface', border: 'border', label: 'primary' },
  critical: { fill: 'critical', border: 'critical', label: 'onPrimary' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, label: labelColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} size={18} color={colors[labelColor]} />
      )}
      <Text variant={isCompact ? 'label' : 'item'} color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: radii.round,
    borderWidth: BORDER_WIDTH,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
