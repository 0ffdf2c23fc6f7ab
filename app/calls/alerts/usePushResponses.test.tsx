import { act, screen, waitFor } from '@testing-library/react-native';

import type { CallRequest } from '@/lib/api/types';
import type { PushResponse } from '@/services/pushNotifications';
import { buildClinician } from '@/test/builders';
import { buildAcceptedState, buildCallRequest, buildMissedState, buildOffer } from '@/test/callBuilders';
import { renderIdleApp, waitForRoute } from '@/test/callEvents';
import { renderApp } from '@/test/renderApp';

const clinician = buildClinician();

function launchFromNotification(action: PushResponse['action'], callRequest: CallRequest) {
  return renderApp({
    user: clinician,
    callRequests: [callRequest],
    prepare: ({ services }) => {
      services.pushNotifications.launchResponse = { action, callRequestId: callRequest.id };
    },
  });
}

test('Accept starts the app in the visit room', async () => {
  const offer = buildOffer(clinician);

  await launchFromNotification('accept', offer);

  await waitForRoute('VisitRoom', { callRequestId: offer.id });
});

test('Decline declines the offer', async () => {
  const offer = buildOffer(clinician);

  const { api } = await launchFromNotification('decline', offer);

  await waitFor(() => expect(api.getRequests(`POST /call-requests/${offer.id}/decline`)).toHaveLength(1));
});

test('a tap on an offer starts the app on the incoming sheet', async () => {
  await launchFromNotification('open', buildOffer(clinician));

  expect(await screen.findByLabelText('Incoming call')).toBeOnTheScreen();
});

test('a tap on a request that has ended starts the app on its status', async () => {
  const callRequest = buildCallRequest(buildMissedState());

  await launchFromNotification('open', callRequest);

  await waitForRoute('CallStatus', { callRequestId: callRequest.id });
});

test('a tap on an accepted request takes a running app to the visit room', async () => {
  const { api, services } = await renderIdleApp({});
  const callRequest = buildCallRequest(buildAcceptedState());
  api.records.callRequests.push(callRequest);

  act(() => services.pushNotifications.emitResponse({ action: 'open', callRequestId: callRequest.id }));

  await waitForRoute('VisitRoom', { callRequestId: callRequest.id });
});

test('a late Accept says that the call has moved on', async () => {
  const { api, services } = await renderIdleApp({ user: clinician });
  api.setFault({ type: 'error', status: 409, code: 'offer_expired', requestPrefix: 'POST' });

  act(() => services.pushNotifications.emitResponse({ action: 'accept', callRequestId: 'request-1' }));

  expect(await screen.findByText('This call has already moved on.')).toBeOnTheScreen();
});
