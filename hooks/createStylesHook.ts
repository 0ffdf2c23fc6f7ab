import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Colors } from '@/constants/colors';

import { useColors } from './useColors';

/** `StyleSheet.create` for styles that read theme colors. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  return function useStyles() {
    const colors = useColors();
    return useMemo(() => StyleSheet.create(buildStyles(colors)), [colors]);
  };
}
