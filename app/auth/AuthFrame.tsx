import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { radii, SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

// Keeps the button below the password field above the keyboard.
const KEYBOARD_CLEARANCE = 110;
const COLUMN_WIDTH = 420;
const MIN_TWO_COLUMN_WIDTH = 640;

/** Whether a keypad goes beside its heading, because the window is too short to stack them. */
export function useHasTwoColumns(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && width >= MIN_TWO_COLUMN_WIDTH;
}

interface AuthFrameProps {
  children: ReactNode;
  /** A keypad or a form. It follows `children`, or stands beside them in landscape. */
  input?: ReactNode;
  /** Follows `input`, or `children` in landscape. */
  footer?: ReactNode;
  onBack?: () => void;
}

/** The full-window backdrop of the sign-in, lock and PIN screens. */
export function AuthFrame({ children, input, footer, onBack }: AuthFrameProps) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasTwoColumns = useHasTwoColumns() && Boolean(input);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={[styles.body, hasTwoColumns && styles.twoColumns]}>
          <View style={styles.column}>
            {children}
            {hasTwoColumns && footer}
          </View>
          {input ? <View style={styles.column}>{input}</View> : null}
          {footer && !hasTwoColumns ? <View style={styles.column}>{footer}</View> : null}
        </View>
        <Text variant="caption" isCentered>
          {translate('auth.emergency')}
        </Text>
      </KeyboardAwareScrollView>
      {onBack && (
        <View style={[styles.backButton, { top: top + 16, left: left + SCREEN_GUTTER }]}>
          <IconButton icon="chevron-left" label={translate('common.back')} onPress={onBack} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.decoration },
  topCircle: { top: -50, right: -70, width: 240, height: 240 },
  bottomCircle: { bottom: 20, left: -90, width: 170, height: 170 },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 28, paddingVertical: 20 },
  body: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  twoColumns: { flexDirection: 'row', gap: 56 },
  column: { flexShrink: 1, width: '100%', maxWidth: COLUMN_WIDTH, gap: 16 },
  backButton: { position: 'absolute' },
}));
