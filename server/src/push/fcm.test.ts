import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { startFcmServer, type Reply } from '../../test/pushServers';
import { buildCallMessage } from './messages';

const EXPIRED_OFFER = buildCallMessage('call_offer', 'call-1', 0);

function buildErrorReply(code: number, status: string, errorCode?: string): Reply {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  return { status: code, body: { error: { code, message: 'Failed', status, details } } };
}

test('sends an offer as a high-priority data message with the keys that expo-notifications reads', async () => {
  const { provider, requests } = await startFcmServer();

  expect(await provider.send('device:1', EXPIRED_OFFER)).toEqual({ status: 'sent' });
  expect(requests).toMatchObject([
    { url: '/v1/projects/tendline/messages:send', headers: { authorization: 'Bearer access-1' } },
  ]);
  expect(JSON.parse(requests[0]?.body ?? '')).toEqual({
    message: {
      token: 'device:1',
      android: { priority: 'HIGH', ttl: '0s' },
      data: {
        title: 'Incoming call',
        message: 'Open Tendline to answer.',
        body: '{"kind":"call_offer","callRequestId":"call-1"}',
        tag: 'call-1',
        channelId: 'calls',
        sound: 'ringtone.wav',
        categoryId: 'incoming_call',
      },
    },
  });
});

test("gets its access token with the service account's signed assertion", async () => {
  const { provider, tokenRequests, account, publicKey } = await startFcmServer();

  await provider.send('device:1', EXPIRED_OFFER);

  const form = new URLSearchParams(tokenRequests[0]?.body);
  const claims = { issuer: account.client_email, audience: account.token_uri, algorithms: ['RS256'] };
  const { payload } = await jwtVerify(form.get('assertion') ?? '', publicKey, claims);
  expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
  expect(payload.scope).toBe('https://www.googleapis.com/auth/firebase.messaging');
});

test.each([
  [30, 1],
  [59, 2],
])('two pushes %i minutes apart request %i access tokens', async (minuteCount, expectedTokenCount) => {
  const { provider, tokenRequests, clock } = await startFcmServer();

  await provider.send('device:1', EXPIRED_OFFER);
  clock.advance(minuteCount * 60_000);
  await provider.send('device:1', EXPIRED_OFFER);

  expect(tokenRequests).toHaveLength(expectedTokenCount);
});

test('replaces an access token that was refused', async () => {
  const { provider, requests } = await startFcmServer(buildErrorReply(401, 'UNAUTHENTICATED'));

  await provider.send('device:1', EXPIRED_OFFER);
  await provider.send('device:1', EXPIRED_OFFER);

  expect(requests.map(({ headers }) => headers.authorization)).toEqual([
    'Bearer access-1',
    'Bearer access-2',
  ]);
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'dead_token'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'dead_token'],
  [404, 'NOT_FOUND', undefined, 'rejected'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'rejected'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'retryable'],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', 'retryable'],
])('reads %i %s with errorCode %s as %s', async (code, status, errorCode, expectedStatus) => {
  const { provider } = await startFcmServer(buildErrorReply(code, status, errorCode));

  expect((await provider.send('device:1', EXPIRED_OFFER)).status).toBe(expectedStatus);
});

test('reports the delay that Retry-After asks for', async () => {
  const { provider } = await startFcmServer({
    ...buildErrorReply(503, 'UNAVAILABLE'),
    headers: { 'Retry-After': '7' },
  });

  expect(await provider.send('device:1', EXPIRED_OFFER)).toMatchObject({ retryAfterMs: 7000 });
});
