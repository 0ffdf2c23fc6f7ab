import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3LightTheme } from 'react-native-paper';

import { lightColors, type Colors } from './colors';
import { fontFamilies } from './typography';

function createTheme(colors: Colors) {
  const navigation: NavigationTheme = {
    ...DefaultTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.critical,
    },
  };

  return {
    ...MD3LightTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' } }),
    colors: {
      ...MD3LightTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      outlineVariant: colors.divider,
      error: colors.critical,
      backdrop: colors.backdrop,
    },
    tokens: colors,
    navigation,
  };
}

export const lightTheme = createTheme(lightColors);

export type AppTheme = typeof lightTheme;
