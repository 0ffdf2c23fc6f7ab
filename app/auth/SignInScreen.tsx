import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useAuthentication } from '@/context/AuthenticationContext';
import { translate } from '@/lib/i18n';

import { AuthFrame } from './AuthFrame';
import { SignInForm } from './SignInForm';
import { SwitchUserButton } from './SwitchUserButton';
import { UnsentCountsBanner } from './UnsentCountsBanner';

interface SignInScreenProps {
  hasSessionExpired: boolean;
  /** Set while the device has an account to switch to. */
  onSwitchUser?: () => void;
}

export function SignInScreen({ hasSessionExpired, onSwitchUser }: SignInScreenProps) {
  const { signIn } = useAuthentication();
  return (
    <AuthFrame>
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
      {hasSessionExpired && <Banner tone="info" icon="clock" title={translate('errors.unauthenticated')} />}
      <UnsentCountsBanner />
      <SignInForm onSignIn={signIn} />
      {onSwitchUser && <SwitchUserButton onPress={onSwitchUser} />}
      <Text variant="caption" isCentered style={styles.help}>
        {translate('auth.accountHelp')}
      </Text>
    </AuthFrame>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: 28 },
  brandText: { flex: 1 },
  help: { marginBottom: 32 },
});
