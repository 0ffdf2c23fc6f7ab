import type { Services } from '..';
import { nativeCallTransport } from './callTransport';
import { nativeCryptography } from './cryptography';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDialer } from './dialer';
import { nativePermissions } from './permissions';
import { createNativePushNotifications } from './pushNotifications';
import { createNativeRinger } from './ringer';
import { nativeSecureStorage } from './secureStorage';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    callTransport: nativeCallTransport,
    cryptography: nativeCryptography,
    DateTimePicker: NativeDateTimePicker,
    dialer: nativeDialer,
    permissions: nativePermissions,
    pushNotifications: createNativePushNotifications(),
    ringer: createNativeRinger(),
    secureStorage: nativeSecureStorage,
  };
}
