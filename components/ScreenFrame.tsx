import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useIsTablet } from '@/hooks/useIsTablet';

export interface ScreenFrameProps {
  /** Stays fixed above the content. */
  header?: ReactNode;
  children: ReactNode;
  /** Lifts the form width limit, for dashboards and split panes. */
  isWide?: boolean;
}

/** The centered, guttered column that a screen's header, content and footer share. */
export function getColumnStyle(isWide = false) {
  return {
    width: '100%',
    maxWidth: isWide ? undefined : MAX_FORM_WIDTH + 2 * SCREEN_GUTTER,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_GUTTER,
  } as const;
}

/** The home indicator's height, or 0 where the bottom tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  return isInTab && !isTablet ? 0 : bottom;
}

/** Background, safe area and header. `children` scrolls by itself: see `Screen` and `PagedList`. */
export function ScreenFrame({ header, children, isWide }: ScreenFrameProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header ? <View style={[getColumnStyle(isWide), styles.header]}>{header}</View> : null}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  header: { gap: 12, paddingTop: 16, paddingBottom: 8 },
}));
