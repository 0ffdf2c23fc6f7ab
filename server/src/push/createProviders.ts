import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { BaseContext } from '../context';
import { createApnsProvider } from './apns';
import { createFcmProvider } from './fcm';
import type { PushProviders } from './provider';

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

/** Creates a provider for each platform that is configured. An unreadable key stops the start. */
export function createPushProviders(
  context: Pick<BaseContext, 'config' | 'clock' | 'logger'>,
): PushProviders {
  const { APNS_URL, APNS_TEAM_ID, APNS_KEY_ID, APNS_KEY_FILE, APNS_BUNDLE_ID } = context.config;
  const { FCM_URL, FCM_SERVICE_ACCOUNT_FILE } = context.config;
  const providers: PushProviders = {};

  if (APNS_URL && APNS_TEAM_ID && APNS_KEY_ID && APNS_KEY_FILE && APNS_BUNDLE_ID) {
    const privateKey = createPrivateKey(readFileSync(APNS_KEY_FILE));
    const settings = { url: APNS_URL, teamId: APNS_TEAM_ID, keyId: APNS_KEY_ID, bundleId: APNS_BUNDLE_ID };
    providers.ios = createApnsProvider({ ...settings, privateKey }, context);
  }
  if (FCM_URL && FCM_SERVICE_ACCOUNT_FILE) {
    const account = serviceAccountSchema.parse(JSON.parse(readFileSync(FCM_SERVICE_ACCOUNT_FILE, 'utf8')));
    const settings = { url: FCM_URL, tokenUrl: account.token_uri, projectId: account.project_id };
    const credentials = {
      clientEmail: account.client_email,
      privateKey: createPrivateKey(account.private_key),
    };
    providers.android = createFcmProvider({ ...settings, ...credentials }, context.clock);
  }
  return providers;
}
