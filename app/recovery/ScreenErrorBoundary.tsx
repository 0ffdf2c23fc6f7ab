import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';

import { RecoveryScreen } from './RecoveryScreen';

/** Replaces only the screen that failed to render. The screens below it, and a visit among them, keep running. */
export function ScreenErrorBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary
      FallbackComponent={ScreenFallback}
      onError={(error) => reportError('Rendering a screen', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function ScreenFallback({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <RecoveryScreen title={translate('device.recovery.screenTitle')}>
      {navigation.canGoBack() && (
        <Button
          variant="secondary"
          label={translate('device.recovery.goBack')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Button icon="refresh-cw" label={translate('common.retry')} onPress={() => resetErrorBoundary()} />
    </RecoveryScreen>
  );
}
