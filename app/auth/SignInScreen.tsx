import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/components/Banner';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { translate } from '@/lib/i18n';

import { SignInForm, type SignInFormProps } from './SignInForm';

// Keeps the button below the password field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

interface SignInScreenProps extends SignInFormProps {
  hasSessionExpired: boolean;
}

export function SignInScreen({ hasSessionExpired, onSignIn }: SignInScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.column}>
          <Row gap={14} style={styles.brand}>
            <Logo size={60} />
            <View style={styles.brandText}>
              <Text variant="title">{translate('common.appName')}</Text>
              <Text color="secondaryText">{translate('auth.tagline')}</Text>
            </View>
          </Row>
          <Text role="heading" variant="title">
            {translate('auth.welcome')}
          </Text>
          {hasSessionExpired && (
            <Banner tone="info" icon="clock" title={translate('errors.unauthenticated')} />
          )}
          <SignInForm onSignIn={onSignIn} />
          <Text variant="caption" isCentered>
            {translate('auth.accountHelp')}
          </Text>
        </View>
        <Text variant="caption" isCentered>
          {translate('auth.emergency')}
        </Text>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  circle: { position: 'absolute', borderRadius: radii.round, backgroundColor: colors.decoration },
  topCircle: { top: -50, right: -70, width: 240, height: 240 },
  bottomCircle: { bottom: 20, left: -90, width: 170, height: 170 },
  content: { flexGrow: 1, alignItems: 'center', padding: 28 },
  column: { flexGrow: 1, width: '100%', maxWidth: 420, justifyContent: 'center', gap: 16, paddingBottom: 64 },
  brand: { marginBottom: 28 },
  brandText: { flex: 1 },
}));
