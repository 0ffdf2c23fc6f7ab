import type { Logger } from 'pino';
import type { PushPlatform, PushProvider, PushProviders } from '../src/push/provider';

/** Stands in for APNs and FCM: logs each push instead of sending it. */
export function createLoggingPushProviders(logger: Logger): PushProviders {
  const createProvider = (platform: PushPlatform): PushProvider => ({
    send(_deviceToken, { title, data }) {
      logger.info({ platform, title, ...data }, 'Push was logged and not sent');
      return Promise.resolve({ status: 'sent' });
    },
  });
  return { ios: createProvider('ios'), android: createProvider('android') };
}
