import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { actOnCall, advanceTime, createCallOrganization, getCall } from '../../test/callBuilders';
import { waitUntil } from '../../test/sockets';
import type { TestUser } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';
import { sendWithRetries } from './dispatcher';
import { buildCallMessage } from './messages';
import type { PushProvider, PushResult } from './provider';

const send = vi.fn<PushProvider['send']>(() => Promise.resolve({ status: 'sent' }));
const server = await startTestServer({ dependencies: { pushProviders: { ios: { send } } } });
afterAll(() => server.stop());

/** Returns a function that lists the messages sent to the device so far. */
async function registerDevice(
  user: TestUser,
  { platform = 'ios', token = randomUUID() }: { platform?: string; token?: string } = {},
) {
  await user.put('/push-token', { platform, token });
  return () => send.mock.calls.filter(([sentToken]) => sentToken === token).map(([, message]) => message);
}

async function createOrganizationWithDevice(device?: Parameters<typeof registerDevice>[1]) {
  const organization = await createCallOrganization(server);
  await organization.clinician.put('/users/me/availability', { availability: 'available' });
  return { ...organization, getMessages: await registerDevice(organization.clinician, device) };
}

describe('a push token', () => {
  test('makes a clinician without a socket reachable', async () => {
    const { clinician, requestClinician } = await createOrganizationWithDevice();

    expect((await requestClinician()).offeredTo).toBe(clinician.id);
  });

  test('does not count for a platform that is not configured', async () => {
    const { requestClinician } = await createOrganizationWithDevice({ platform: 'android' });

    expect((await requestClinician()).status).toBe('queued');
  });

  test('is dropped at sign-out', async () => {
    const { clinician, requestClinician } = await createOrganizationWithDevice();

    await clinician.post('/auth/logout');

    expect((await requestClinician()).status).toBe('queued');
  });

  test('passes to the next user of the device', async () => {
    const token = randomUUID();
    const { caregiver, requestClinician } = await createOrganizationWithDevice({ token });

    await registerDevice(caregiver, { token });

    expect((await requestClinician()).status).toBe('queued');
  });

  test('is dropped when the provider reports it dead', async () => {
    const { run, requestClinician } = await createOrganizationWithDevice();
    send.mockResolvedValueOnce({ status: 'dead_token' });

    await requestClinician();

    await waitUntil(async () =>
      expect(await run(({ db }) => db.selectFrom('pushTokens').selectAll().execute())).toEqual([]),
    );
  });

  test('is refused when it could change the request path', async () => {
    const { clinician } = await createCallOrganization(server);

    expect((await clinician.send('PUT', '/push-token', { platform: 'ios', token: 'a/b' })).status).toBe(400);
  });
});

describe('a push', () => {
  test('for an offer holds only the ID of the request, and expires with the offer', async () => {
    const { getMessages, requestClinician } = await createOrganizationWithDevice();

    const call = await requestClinician();

    const expectedMessage = buildCallMessage('call_offer', call.id, Date.parse(call.offerExpiresAt ?? ''));
    await waitUntil(() => expect(getMessages()).toEqual([expectedMessage]));
  });

  test('ends the ring of a cancelled offer', async () => {
    const { caregiver, getMessages, requestClinician } = await createOrganizationWithDevice();

    await actOnCall(caregiver, (await requestClinician()).id, 'cancel');

    await waitUntil(() =>
      expect(getMessages().map(({ data }) => data.kind)).toEqual(['call_offer', 'call_ended']),
    );
  });

  test('calls the requester back to an accepted request', async () => {
    const { caregiver, clinician, requestClinician } = await createOrganizationWithDevice();
    const getMessages = await registerDevice(caregiver);

    await actOnCall(clinician, (await requestClinician()).id, 'accept');

    await waitUntil(() =>
      expect(getMessages()).toMatchObject([{ data: { kind: 'call_accepted' }, isCall: true }]),
    );
  });

  test('tells an admin about a missed request', async () => {
    const { admin, requestClinician } = await createOrganizationWithDevice();
    const getMessages = await registerDevice(admin);
    await requestClinician();

    await advanceTime(server, 30_000);

    await waitUntil(() => expect(getMessages()).toMatchObject([{ data: { kind: 'notification' } }]));
  });

  test('rings the caregivers of a facility that a clinician calls', async () => {
    const { caregiver, clinician, facility } = await createOrganizationWithDevice();
    const getMessages = await registerDevice(caregiver);

    await clinician.post('/call-requests', { facilityId: facility.id, reason: 'Lab results' });

    await waitUntil(() => expect(getMessages()).toMatchObject([{ data: { kind: 'call_offer' } }]));
  });

  test('that hangs does not hold up routing', async () => {
    const { caregiver, getMessages, requestClinician } = await createOrganizationWithDevice();
    send.mockReturnValueOnce(new Promise((resolve) => onTestFinished(() => resolve({ status: 'sent' }))));
    const call = await requestClinician();
    await waitUntil(() => expect(getMessages()).toHaveLength(1));

    await advanceTime(server, 30_000);

    expect((await getCall(caregiver, call.id)).status).toBe('missed');
  });
});

describe('retries', () => {
  const RETRYABLE: PushResult = { status: 'retryable', reason: 'Shutdown' };

  async function getRetryDelays(attempt: PushProvider['send'], shouldRetry = true): Promise<number[]> {
    const waitForRetry = vi.fn((_delayMs: number) => Promise.resolve(shouldRetry));
    await sendWithRetries(
      { send: attempt },
      'token',
      buildCallMessage('call_offer', 'call-1', 0),
      waitForRetry,
    );
    return waitForRetry.mock.calls.flat();
  }

  test('stop after three, with growing delays', async () => {
    expect(await getRetryDelays(() => Promise.resolve(RETRYABLE))).toEqual([500, 2000, 8000]);
  });

  test('follow a network failure, and stop at the first success', async () => {
    const attempt = vi.fn<PushProvider['send']>().mockRejectedValueOnce(new Error('ECONNRESET'));

    expect(await getRetryDelays(attempt.mockResolvedValue({ status: 'sent' }))).toEqual([500]);
  });

  test('wait at least as long as the provider asks', async () => {
    expect(await getRetryDelays(() => Promise.resolve({ ...RETRYABLE, retryAfterMs: 3000 }))).toEqual([
      3000, 3000, 8000,
    ]);
  });

  test('do not follow a rejection', async () => {
    expect(await getRetryDelays(() => Promise.resolve({ status: 'rejected', reason: 'BadTopic' }))).toEqual(
      [],
    );
  });

  test('stop when the message is no longer current', async () => {
    expect(await getRetryDelays(() => Promise.resolve(RETRYABLE), false)).toEqual([500]);
  });
});
