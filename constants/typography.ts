import type { TextStyle } from 'react-native';

// Each weight is its own family: Android does not select a custom font by `fontWeight`.
export const fontFamilies = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

/** The font scale limit of text that does not scroll, which would otherwise leave no room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.4;

export const typography = {
  title: { fontFamily: fontFamilies.extraBold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  item: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fontFamilies.bold, fontSize: 12.5, lineHeight: 17 },
  overline: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 11.5,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
