import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { Notification } from '@/lib/api/types';
import { buildPatient } from '@/test/builders';
import { buildCallRequest, buildMissedState } from '@/test/callBuilders';
import { buildEncounter, buildSignature, buildTemplate } from '@/test/encounterBuilders';
import { pressControl, renderApp } from '@/test/renderApp';

function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: randomUUID(),
    type: 'request_missed',
    callRequestId: randomUUID(),
    encounterId: null,
    facilityName: 'Maple Grove',
    patientName: 'Rosa Alvarez',
    urgency: 'urgent',
    createdAt: new Date().toISOString(),
    readAt: null,
    ...overrides,
  };
}

async function openNotifications(options: Parameters<typeof renderApp>[0]) {
  const environment = await renderApp(options);
  await pressControl(/^Notifications/);
  return environment;
}

test('counts a new notification on the bell', async () => {
  const { api } = await renderApp({ notifications: [buildNotification()] });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });

  api.records.notifications.unshift(buildNotification());
  await act(async () => void api.sockets.emit('notification:created'));

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

test('explains an empty list', async () => {
  await openNotifications({});

  expect(await screen.findByText('No notifications')).toBeOnTheScreen();
});

test('opens the note of a signature', async () => {
  const encounter = buildEncounter(buildPatient(), buildSignature());
  const notifications = [
    buildNotification({
      type: 'encounter_signed',
      encounterId: encounter.id,
      callRequestId: null,
      urgency: null,
    }),
  ];
  await openNotifications({ notifications, encounters: [encounter], templates: [buildTemplate()] });

  await pressControl(/^Unread · Note signed/);

  expect(await screen.findByText('Chest film today.')).toBeOnTheScreen();
});

test('opens the request of a tapped notification', async () => {
  const callRequest = buildCallRequest(buildMissedState());
  const notifications = [buildNotification({ callRequestId: callRequest.id })];
  await openNotifications({ notifications, callRequests: [callRequest] });

  await pressControl(/^Unread · No one answered/);

  expect(await screen.findByRole('heading', { name: 'No clinician answered' })).toBeOnTheScreen();
});

test('marks only the tapped notification as read', async () => {
  const notifications = [buildNotification(), buildNotification({ type: 'request_escalated' })];
  await openNotifications({ notifications });

  await pressControl(/Request escalated/);

  await waitFor(() => expect(notifications.map(({ readAt }) => readAt)).toEqual([null, expect.any(String)]));
});

test('marks all notifications as read', async () => {
  await openNotifications({ notifications: [buildNotification(), buildNotification()] });
  await screen.findAllByRole('button', { name: /^Unread/ });

  await pressControl('Mark all read');

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /^Unread/ }).length).toBe(0));
});

test('shows a failure to mark notifications as read', async () => {
  const { api } = await openNotifications({ notifications: [buildNotification()] });
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /notifications/read' });

  await pressControl('Mark all read');

  expect(await screen.findByText(/Tendline cannot be reached/)).toBeOnTheScreen();
});
