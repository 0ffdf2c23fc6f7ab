import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, radii, SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';

import { ScreenPortal } from './ScreenPortal';
import { Text } from './Text';

interface SheetProps {
  /** Names the sheet for screen readers, and is its heading unless `hasCustomHeading` is set. */
  title: string;
  hasCustomHeading?: boolean;
  /** Turn off for content that handles vertical drags itself, such as a date spinner. */
  isContentDraggable?: boolean;
  /** The main action of content that scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. It has no keyboard avoidance: put text inputs on a screen. */
export function Sheet(props: SheetProps) {
  const isFocused = useIsFocused();
  // The portal is above every screen, so the sheet would otherwise cover a visit room that opens meanwhile.
  if (!isFocused) return null;
  return (
    <ScreenPortal>
      <SheetOverlay {...props} />
    </ScreenPortal>
  );
}

/** Reads the window's insets from inside the portal. A screen below the ongoing visit bar has no top inset. */
function SheetOverlay({
  title,
  hasCustomHeading,
  isContentDraggable = true,
  footer,
  onClose,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  useAndroidBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.overlay}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        onClose={onClose}
        topInset={insets.top + 24}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_FORM_WIDTH) / 2) }}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: footer ? footerHeight + 16 : insets.bottom + 24 }]}>
            {!hasCustomHeading && (
              <Text role="heading" variant="heading">
                {title}
              </Text>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
        {/* The sheet is sized by its scroll content alone, so the footer overlaps that content's padding. */}
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { marginTop: -footerHeight, paddingBottom: insets.bottom + 12 }]}
          >
            {footer}
          </View>
        ) : null}
      </BottomSheet>
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  const colors = useColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={translate('common.close')}
      style={[props.style, { backgroundColor: colors.backdrop }]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  background: { backgroundColor: colors.background, borderRadius: radii.sheet },
  handle: { width: 48, height: 5, backgroundColor: colors.accent },
  content: { gap: 12, paddingHorizontal: SCREEN_GUTTER, paddingTop: 8 },
  footer: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: 12,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
