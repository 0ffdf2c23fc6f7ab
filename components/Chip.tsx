import { BORDER_WIDTH, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { playHaptic } from '@/lib/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  icon,
  trailingIcon,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps) {
  const colors = useColors();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {icon && <Icon name={icon} size={15} color={colors[color]} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={colors[color]} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.6 },
  label: { flexShrink: 1 },
}));
