import { NavigationContainer } from '@react-navigation/native';
import { Portal, useTheme } from 'react-native-paper';

import type { AppTheme } from '@/constants/theme';

import { CallAlertHost } from './calls/alerts/CallAlertHost';
import { navigationRef } from './navigation/navigationRef';
import { StackNavigator } from './navigation/StackNavigator';
import { usePushRegistration } from './notifications/usePushRegistration';
import { useCacheInvalidation } from './session/useCacheInvalidation';
import { useProfileSync } from './session/useProfileSync';

export function SignedInApp() {
  const theme = useTheme<AppTheme>();
  useCacheInvalidation();
  useProfileSync();
  usePushRegistration();

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation} documentTitle={{ enabled: false }}>
      <CallAlertHost>
        {/* Sheets and dialogs render here, where they can read the session. */}
        <Portal.Host>
          <StackNavigator />
        </Portal.Host>
      </CallAlertHost>
    </NavigationContainer>
  );
}
