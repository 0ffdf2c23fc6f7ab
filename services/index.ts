import type { CallTransport } from './callTransport';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { Dialer } from './dialer';
import type { Permissions } from './permissions';
import type { PushNotifications } from './pushNotifications';
import type { Ringer } from './ringer';
import type { SecureStorage } from './secureStorage';

/** Everything that the app needs from its environment. Each entry point builds one. */
export interface Services {
  apiUrl: string;
  callTransport: CallTransport;
  cryptography: Cryptography;
  DateTimePicker: DateTimePicker;
  dialer: Dialer;
  permissions: Permissions;
  pushNotifications: PushNotifications;
  ringer: Ringer;
  secureStorage: SecureStorage;
}
