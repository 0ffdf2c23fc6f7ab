import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { lightTheme } from '@/constants/theme';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';

import { RecoveryScreen } from './RecoveryScreen';

/** Goes around `App`, so its fallback brings its own providers. Restart mounts the app again from storage. */
export function AppErrorBoundary({ children }: { children?: ReactNode }) {
  return (
    <ErrorBoundary
      FallbackComponent={AppFallback}
      onError={(error) => reportError('Rendering the app', error)}
    >
      {children}
    </ErrorBoundary>
  );
}

function AppFallback({ resetErrorBoundary }: FallbackProps) {
  // After a failure during start-up, the splash screen still covers the app.
  useEffect(() => SplashScreen.hide(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={lightTheme}>
        <RecoveryScreen title={translate('device.recovery.appTitle')}>
          <Button
            icon="refresh-cw"
            label={translate('device.recovery.restart')}
            onPress={() => resetErrorBoundary()}
          />
        </RecoveryScreen>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
