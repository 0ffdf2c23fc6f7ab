import { jwtVerify } from 'jose';
import { expect, test } from 'vitest';
import { startApnsServer } from '../../test/pushServers';
import { buildCallMessage, buildUpdateMessage } from './messages';

const OFFER = buildCallMessage('call_offer', 'call-1', 1_800_000_030_000);

test('posts to the device with the headers of an alert', async () => {
  const { provider, requests } = await startApnsServer();

  expect(await provider.send('ab12', OFFER)).toEqual({ status: 'sent' });
  expect(requests[0]?.headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/ab12',
    'apns-topic': 'example.tendline',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-expiration': '1800000030',
    'apns-collapse-id': 'call-1',
  });
});

test('sends an offer as a time-sensitive ring, with its data where expo-notifications reads it', async () => {
  const { provider, requests } = await startApnsServer();

  await provider.send('ab12', OFFER);

  expect(JSON.parse(requests[0]?.body ?? '')).toEqual({
    aps: {
      alert: { title: 'Incoming call', body: 'Open Tendline to answer.' },
      sound: 'ringtone.wav',
      category: 'incoming_call',
      'interruption-level': 'time-sensitive',
    },
    body: { kind: 'call_offer', callRequestId: 'call-1' },
  });
});

test('replaces a ring that ended without a sound', async () => {
  const { provider, requests } = await startApnsServer();

  await provider.send('ab12', buildUpdateMessage('call_ended', 'call-1', 0));

  expect(JSON.parse(requests[0]?.body ?? '')).not.toHaveProperty('aps.sound');
});

test('authenticates with an ES256 token that names the team and the key', async () => {
  const { provider, requests, publicKey } = await startApnsServer();

  await provider.send('ab12', OFFER);

  const token = requests[0]?.headers.authorization?.replace('bearer ', '') ?? '';
  const { protectedHeader } = await jwtVerify(token, publicKey, { issuer: 'TEAM123456', maxTokenAge: '1h' });
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
});

test.each([
  [20, 1],
  [59, 2],
])('two pushes %i minutes apart use %i provider tokens', async (minuteCount, expectedTokenCount) => {
  const { provider, requests, clock } = await startApnsServer();

  await provider.send('ab12', OFFER);
  clock.advance(minuteCount * 60_000);
  await provider.send('ab12', OFFER);

  expect(new Set(requests.map(({ headers }) => headers.authorization)).size).toBe(expectedTokenCount);
});

test.each([
  [410, 'Unregistered', 'dead_token'],
  [400, 'BadDeviceToken', 'dead_token'],
  [400, 'BadTopic', 'rejected'],
  [403, 'InvalidProviderToken', 'rejected'],
  [403, 'ExpiredProviderToken', 'retryable'],
  [429, 'TooManyRequests', 'retryable'],
  [503, 'ServiceUnavailable', 'retryable'],
])('reads %i %s as %s', async (status, reason, expectedStatus) => {
  const { provider } = await startApnsServer({ status, body: { reason } });

  expect((await provider.send('ab12', OFFER)).status).toBe(expectedStatus);
});

test('sends concurrent pushes over one connection', async () => {
  const { provider, sessions } = await startApnsServer();

  await Promise.all([provider.send('ab12', OFFER), provider.send('cd34', OFFER)]);

  expect(sessions).toHaveLength(1);
});

test('reconnects after a dropped connection', async () => {
  const { provider } = await startApnsServer('drop_connection');
  await expect(provider.send('ab12', OFFER)).rejects.toThrow();

  expect(await provider.send('ab12', OFFER)).toEqual({ status: 'sent' });
});
