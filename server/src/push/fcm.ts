import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';
import { getCollapseId, RINGTONE_FILE_NAME, type PushMessage } from './messages';
import { PUSH_TIMEOUT_MS, type PushProvider, type PushResult } from './provider';
import { createTokenCache } from './providerToken';

export interface FcmSettings {
  url: string;
  tokenUrl: string;
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const ASSERTION_TTL_MS = 60 * 60_000;
const TOKEN_RENEWAL_MARGIN_MS = 5 * 60_000;
// INVALID_ARGUMENT can also blame the payload, and dropping tokens for that would silence every device.
const DEAD_TOKEN_CODES = ['UNREGISTERED', 'SENDER_ID_MISMATCH'];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const errorBodySchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

/** Exchanges a JWT signed by the service account for an OAuth access token. */
async function requestAccessToken(settings: FcmSettings, now: Date) {
  const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(settings.clientEmail)
    .setAudience(settings.tokenUrl)
    .setIssuedAt(now)
    .setExpirationTime(new Date(now.getTime() + ASSERTION_TTL_MS))
    .sign(settings.privateKey);
  const response = await fetch(settings.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`The FCM token request failed with status=${response.status}: ${body}`);
  const token = accessTokenSchema.parse(JSON.parse(body));
  return {
    value: token.access_token,
    renewAtMs: now.getTime() + token.expires_in * 1000 - TOKEN_RENEWAL_MARGIN_MS,
  };
}

// A data message with the keys that expo-notifications reads. Android itself would present a `notification`
// block, without the Accept and Decline actions.
function buildMessage(deviceToken: string, message: PushMessage, now: Date) {
  const ttlSec = Math.max(0, Math.ceil((message.expiresAtMs - now.getTime()) / 1000));
  return {
    token: deviceToken,
    android: { priority: 'HIGH', ttl: `${ttlSec}s` },
    data: {
      title: message.title,
      message: message.body,
      body: JSON.stringify(message.data),
      tag: getCollapseId(message),
      channelId: message.isCall ? 'calls' : 'updates',
      sound: message.isCall ? RINGTONE_FILE_NAME : undefined,
      categoryId: message.category,
    },
  };
}

function interpretFailure({ status, headers }: Response, body: string): PushResult {
  if (status === 401 || status === 429 || status >= 500) {
    const retryAfterSec = Number(headers.get('Retry-After')) || 0;
    return { status: 'retryable', reason: `status=${status}`, retryAfterMs: retryAfterSec * 1000 };
  }
  const { error } = errorBodySchema.parse(JSON.parse(body));
  const reason = error.details.find(({ errorCode }) => errorCode)?.errorCode ?? error.status;
  return DEAD_TOKEN_CODES.includes(reason) ? { status: 'dead_token' } : { status: 'rejected', reason };
}

export function createFcmProvider(settings: FcmSettings, clock: Clock): PushProvider {
  const tokenCache = createTokenCache(clock, () => requestAccessToken(settings, clock.now()));
  return {
    async send(deviceToken, message) {
      const accessToken = await tokenCache.getToken();
      const response = await fetch(
        new URL(`/v1/projects/${settings.projectId}/messages:send`, settings.url),
        {
          method: 'POST',
          headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
          body: JSON.stringify({ message: buildMessage(deviceToken, message, clock.now()) }),
          signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
        },
      );
      const body = await response.text();
      if (response.status === 401) tokenCache.invalidateToken(accessToken);
      return response.ok ? { status: 'sent' } : interpretFailure(response, body);
    },
  };
}
