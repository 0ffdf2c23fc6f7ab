import { BORDER_WIDTH, MIN_TOUCH_SIZE, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** No circle, for use inside an input or a row. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isPlain = false, isDisabled }: IconButtonProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.outlined, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={isPlain ? colors.primary : colors.heading} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.3 },
  outlined: { backgroundColor: colors.surface, borderWidth: BORDER_WIDTH, borderColor: colors.border },
}));
