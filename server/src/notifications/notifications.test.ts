import { afterAll, expect, test } from 'vitest';
import type { ApiClient } from '../../test/apiClient';
import { advanceTime, createCallOrganization, createRingingCall } from '../../test/callBuilders';
import { connectSocket, waitUntil } from '../../test/sockets';
import { startTestServer } from '../../test/testServer';
import type { NotificationPage } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const PHONE_STEP = { afterSec: 100, toPhone: '614-555-0142' };

function getNotifications(user: ApiClient): Promise<NotificationPage> {
  return user.get('/notifications');
}

async function missCall() {
  const organization = await createRingingCall(server);
  await advanceTime(server, 30_000);
  return organization;
}

test.each(['caregiver', 'admin'] as const)('a missed request notifies the %s', async (role) => {
  const { call, ...users } = await missCall();

  expect(await getNotifications(users[role])).toMatchObject({
    items: [{ type: 'request_missed', callRequestId: call.id, patientName: 'Rosa Alvarez', readAt: null }],
    unreadCount: 1,
  });
});

test('a clinician who let an offer ring out is told so, without the name of the patient', async () => {
  const { clinician } = await missCall();

  expect((await getNotifications(clinician)).items).toMatchObject([
    { type: 'offer_missed', patientName: null },
  ]);
});

test('a clinician whom the request rings again has not missed it', async () => {
  const { clinician } = await createRingingCall(server, { escalation: [PHONE_STEP] });

  await advanceTime(server, 30_000);

  expect((await getNotifications(clinician)).items).toEqual([]);
});

test("a second escalation renews the requester's notification", async () => {
  const { caregiver } = await createRingingCall(server, { escalation: [PHONE_STEP, PHONE_STEP] });
  await advanceTime(server, 100_000);
  await caregiver.post('/notifications/read', {});

  await advanceTime(server, 100_000);

  expect((await getNotifications(caregiver)).items).toMatchObject([
    { type: 'request_escalated', readAt: null },
  ]);
});

test("a missed call to a facility notifies the facility's caregivers", async () => {
  const { caregiver, clinician, facility } = await createCallOrganization(server);
  await clinician.post('/call-requests', { facilityId: facility.id, reason: 'Lab results' });

  await advanceTime(server, 30_000);

  expect((await getNotifications(caregiver)).items).toMatchObject([{ type: 'site_call_missed' }]);
});

test("a new notification reaches the user's socket", async () => {
  const { caregiver } = await createRingingCall(server);
  const socket = await connectSocket(server.url, caregiver.token);

  await advanceTime(server, 30_000);

  await waitUntil(() => expect(socket.getEvents('notification:created')).toHaveLength(1));
});

test("marking as read changes only the user's own notifications", async () => {
  const { caregiver, admin } = await missCall();
  const pages = await Promise.all([caregiver, admin].map(getNotifications));

  await caregiver.post('/notifications/read', {
    ids: pages.flatMap(({ items }) => items.map(({ id }) => id)),
  });

  expect(await Promise.all([caregiver, admin].map(getNotifications))).toMatchObject([
    { unreadCount: 0 },
    { unreadCount: 1 },
  ]);
});
