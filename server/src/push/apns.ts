import type { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import {
  connect,
  type ClientHttp2Session,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
} from 'node:http2';
import { text } from 'node:stream/consumers';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { BaseContext } from '../context';
import { getCollapseId, RINGTONE_FILE_NAME, type PushMessage } from './messages';
import { PUSH_TIMEOUT_MS, type PushProvider, type PushResult } from './provider';
import { createTokenCache } from './providerToken';

export interface ApnsSettings {
  url: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
}

// APNs rejects a token that is older than 60 minutes, and one renewed more often than every 20.
const TOKEN_RENEWAL_INTERVAL_MS = 40 * 60_000;
const DEAD_TOKEN_REASONS = ['BadDeviceToken', 'DeviceTokenNotForTopic', 'ExpiredToken', 'Unregistered'];

const errorBodySchema = z.object({ reason: z.string() });

function buildPayload({ title, body, isCall, category, data }: PushMessage) {
  // A ring is replaced when it ends, and that should not alert again.
  const isSilent = data.kind === 'call_ended';
  const updateSound = isSilent ? undefined : 'default';
  return {
    aps: {
      alert: { title, body },
      sound: isCall ? RINGTONE_FILE_NAME : updateSound,
      category,
      'interruption-level': isSilent ? 'passive' : 'time-sensitive',
    },
    // expo-notifications reads a remote notification's data from this key.
    body: data,
  };
}

function interpretFailure(status: number, reason: string): PushResult {
  if (DEAD_TOKEN_REASONS.includes(reason)) return { status: 'dead_token' };
  const isRetryable = status === 429 || status >= 500 || reason === 'ExpiredProviderToken';
  return { status: isRetryable ? 'retryable' : 'rejected', reason };
}

export function createApnsProvider(
  settings: ApnsSettings,
  { clock, logger }: Pick<BaseContext, 'clock' | 'logger'>,
): PushProvider {
  let session: ClientHttp2Session | null = null;
  const tokenCache = createTokenCache(clock, async () => ({
    value: await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuer(settings.teamId)
      .setIssuedAt(clock.now())
      .sign(settings.privateKey),
    renewAtMs: clock.now().getTime() + TOKEN_RENEWAL_INTERVAL_MS,
  }));

  function getSession(): ClientHttp2Session {
    if (session === null || session.closed || session.destroyed) {
      session = connect(settings.url).on('error', (error) =>
        logger.warn({ error }, 'APNs connection failed'),
      );
    }
    return session;
  }

  async function post(headers: OutgoingHttpHeaders, payload: object) {
    const usedSession = getSession();
    try {
      const stream = usedSession.request(headers, { signal: AbortSignal.timeout(PUSH_TIMEOUT_MS) });
      stream.end(JSON.stringify(payload));
      const response = once(stream, 'response') as Promise<[IncomingHttpHeaders]>;
      const closed = once(stream, 'close').then(() => Promise.reject(new Error('APNs closed the stream')));
      const [responseHeaders] = await Promise.race([response, closed]);
      return { status: Number(responseHeaders[':status']), body: await text(stream) };
    } catch (error) {
      // A connection that died silently would time out every later request too.
      usedSession.destroy();
      throw error;
    }
  }

  return {
    async send(deviceToken, message) {
      const providerToken = await tokenCache.getToken();
      const headers = {
        ':method': 'POST',
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${providerToken}`,
        'apns-topic': settings.bundleId,
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': String(Math.ceil(message.expiresAtMs / 1000)),
        'apns-collapse-id': getCollapseId(message),
      };
      const { status, body } = await post(headers, buildPayload(message));
      if (status === 200) return { status: 'sent' };

      const { reason } = errorBodySchema.parse(JSON.parse(body));
      if (reason === 'ExpiredProviderToken') tokenCache.invalidateToken(providerToken);
      return interpretFailure(status, reason);
    },
    close: () => session?.destroy(),
  };
}
