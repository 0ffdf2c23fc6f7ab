import { BORDER_WIDTH, radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';

const FOCUSED_BORDER_WIDTH = 2;

/** The box that typed and picked inputs share. */
export const useInputStyles = createStylesHook((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.input,
  },
  // An outline thickens the border without moving the text.
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: FOCUSED_BORDER_WIDTH,
    outlineOffset: -FOCUSED_BORDER_WIDTH,
  },
  invalid: { borderColor: colors.critical, outlineColor: colors.critical },
  disabled: { backgroundColor: colors.tones.neutral.container, borderColor: colors.track },
}));
