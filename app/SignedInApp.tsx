import { NavigationContainer } from '@react-navigation/native';
import { Portal, useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants/theme';

import { CallAlertHost } from './calls/alerts/CallAlertHost';
import { useDraftSync } from './encounters/drafts/useDraftSync';
import { LockCover } from './lock/LockCover';
import { LockProvider } from './lock/LockProvider';
import { navigationRef } from './navigation/navigationRef';
import { StackNavigator } from './navigation/StackNavigator';
import { usePushRegistration } from './notifications/usePushRegistration';
import { useBackgroundDownload } from './offline/useBackgroundDownload';
import { useConnectionRecovery } from './offline/useConnectionRecovery';
import { useCacheInvalidation } from './session/useCacheInvalidation';
import { useProfileSync } from './session/useProfileSync';

export function SignedInApp({ shouldOfferPin }: { shouldOfferPin: boolean }) {
  const theme = useTheme<AppTheme>();
  useCacheInvalidation();
  useProfileSync();
  usePushRegistration();
  useBackgroundDownload();
  useConnectionRecovery();
  useDraftSync();

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation} documentTitle={{ enabled: false }}>
      <LockProvider>
        <CallAlertHost>
          <LockCover shouldOfferPin={shouldOfferPin}>
            {/* Sheets and dialogs render here, where they can read the session and the lock covers them. */}
            <Portal.Host>
              <StackNavigator />
            </Portal.Host>
          </LockCover>
        </CallAlertHost>
      </LockProvider>
    </NavigationContainer>
  );
}
