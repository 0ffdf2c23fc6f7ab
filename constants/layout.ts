export const radii = { input: 12, tile: 12, card: 16, heroCard: 20, sheet: 28, round: 999 } as const;

export const BORDER_WIDTH = 1.5;
export const SCREEN_GUTTER = 20;
export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 640;
export const MIN_TABLET_WIDTH = 768;
