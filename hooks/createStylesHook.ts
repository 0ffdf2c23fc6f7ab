import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import type { Colors } from '@/constants/colors';

import { useColors } from './useColors';

/** `StyleSheet.create` for styles that read theme colors. All instances share one sheet for each palette. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}
