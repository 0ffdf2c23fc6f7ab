import type { Biometrics } from './biometrics';
import type { CallTransport } from './callTransport';
import type { Connectivity } from './connectivity';
import type { Cryptography } from './cryptography';
import type { DateTimePicker } from './dateTimePicker';
import type { Dialer } from './dialer';
import type { Files } from './files';
import type { FileSharing } from './fileSharing';
import type { Permissions } from './permissions';
import type { PushNotifications } from './pushNotifications';
import type { Ringer } from './ringer';
import type { ScreenProtection } from './screenProtection';
import type { SecureStorage } from './secureStorage';
import type { SubscriptionStatus } from './subscriptionStatus';

/** Everything that the app needs from its environment. Each entry point builds one. */
export interface Services {
  apiUrl: string;
  biometrics: Biometrics;
  callTransport: CallTransport;
  connectivity: Connectivity;
  cryptography: Cryptography;
  DateTimePicker: DateTimePicker;
  dialer: Dialer;
  files: Files;
  fileSharing: FileSharing;
  permissions: Permissions;
  pushNotifications: PushNotifications;
  ringer: Ringer;
  screenProtection: ScreenProtection;
  secureStorage: SecureStorage;
  subscriptionStatus: SubscriptionStatus;
}
