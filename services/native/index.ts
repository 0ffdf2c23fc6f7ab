import type { Services } from '..';
import { nativeBiometrics } from './biometrics';
import { nativeCallTransport } from './callTransport';
import { createNativeConnectivity } from './connectivity';
import { nativeCryptography } from './cryptography';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDialer } from './dialer';
import { nativeFiles } from './files';
import { createNativeFileSharing } from './fileSharing';
import { nativePermissions } from './permissions';
import { createNativePushNotifications } from './pushNotifications';
import { createNativeRinger } from './ringer';
import { createNativeScreenProtection } from './screenProtection';
import { nativeSecureStorage } from './secureStorage';
import { serverSubscriptionStatus } from './subscriptionStatus';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    biometrics: nativeBiometrics,
    callTransport: nativeCallTransport,
    connectivity: createNativeConnectivity(apiUrl),
    cryptography: nativeCryptography,
    DateTimePicker: NativeDateTimePicker,
    dialer: nativeDialer,
    files: nativeFiles,
    fileSharing: createNativeFileSharing(),
    permissions: nativePermissions,
    pushNotifications: createNativePushNotifications(),
    ringer: createNativeRinger(),
    screenProtection: createNativeScreenProtection(),
    secureStorage: nativeSecureStorage,
    subscriptionStatus: serverSubscriptionStatus,
  };
}
