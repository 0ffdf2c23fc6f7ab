import { useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { createStylesHook } from '@/hooks/createStylesHook';
import { useEndReached } from '@/hooks/useEndReached';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { getColumnStyle, ScreenFrame, useBottomInset, type ScreenFrameProps } from './ScreenFrame';

// Leaves room for a focused field's error text above the footer.
const FOCUSED_FIELD_MARGIN = 48;
// In a shorter window, at the default font size, header, footer and keyboard leave no room for a field.
const MIN_STICKY_FOOTER_WINDOW_HEIGHT = 500;

interface ScreenProps extends ScreenFrameProps {
  /** The main action and its error. Stays above the home indicator, and above the keyboard if there is room. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Runs when the user scrolls near the end of the content. */
  onEndReached?: () => void;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** A scrolling screen with a fixed header and footer. */
export function Screen({
  header,
  children,
  isWide,
  footer,
  onRefresh,
  onEndReached,
  scrollRef,
}: ScreenProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const handleScroll = useEndReached(onEndReached);
  const [footerHeight, setFooterHeight] = useState(0);
  const { height, fontScale } = useWindowDimensions();
  const isFooterSticky = Boolean(footer) && height / fontScale >= MIN_STICKY_FOOTER_WINDOW_HEIGHT;

  return (
    <ScreenFrame header={header} isWide={isWide}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(isFooterSticky ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={handleScroll}
        style={styles.scroller}
      >
        <View style={[getColumnStyle(isWide), styles.content, !footer && { marginBottom: bottomInset }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={isFooterSticky}
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset }]}
        >
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[getColumnStyle(isWide), styles.footerContent]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  scroller: { flex: 1 },
  content: { gap: 12, paddingTop: 4, paddingBottom: 24 },
  footer: { backgroundColor: colors.background, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { gap: 12, paddingVertical: 12 },
}));
