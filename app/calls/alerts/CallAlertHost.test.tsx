import { screen, waitFor, within } from '@testing-library/react-native';

import type { CallRequest } from '@/lib/api/types';
import { buildClinician, buildPatient, buildReading, buildUser } from '@/test/builders';
import {
  buildAcceptedState,
  buildCallRequest,
  buildMissedState,
  buildOffer,
  buildTelephoneState,
} from '@/test/callBuilders';
import { publishCallRequest, renderIdleApp, renderOffer, waitForRoute } from '@/test/callEvents';
import { pressControl, renderApp } from '@/test/renderApp';
import { renderVisit } from '@/test/renderVisit';

async function waitForSheetToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Incoming call')).not.toBeOnTheScreen());
}

describe('an offer', () => {
  test('shows who, why and how sick', async () => {
    const { sheet } = await renderOffer({
      patient: buildPatient({ codeStatus: 'dnr', allergies: ['Penicillin'] }),
      latestVitals: [buildReading({ value: 82, flag: 'critical' })],
    });

    for (const text of [
      'Rosa Alvarez',
      /Born Mar 4, 1941/,
      'Low oxygen',
      /^Urgent/,
      /Maple Grove, OH/,
      /From Dana Ruiz, RN/,
      'DNR',
      'Allergy: Penicillin',
      '82 Critical',
      /Moves on in \d+ s/,
    ]) {
      expect(within(sheet).getByText(text)).toBeOnTheScreen();
    }
  });

  test('rings until it is withdrawn', async () => {
    const { api, services, offer } = await renderOffer();
    await waitFor(() => expect(services.ringer.isRinging).toBe(true));

    publishCallRequest(api, offer, { allowedActions: [] });

    await waitForSheetToClose();
    expect(services.ringer.isRinging).toBe(false);
  });

  test('takes its notifications away when it rings in the foreground', async () => {
    const { services, offer } = await renderOffer();

    expect(services.pushNotifications.dismissedCallRequestIds).toEqual([offer.id]);
  });

  test('takes its notifications away when it stops ringing', async () => {
    const { api, services, offer } = await renderOffer();
    services.pushNotifications.dismissedCallRequestIds.length = 0;

    publishCallRequest(api, offer, { allowedActions: [] });

    await waitFor(() => expect(services.pushNotifications.dismissedCallRequestIds).toEqual([offer.id]));
  });

  test('closes at its deadline although the server still reports it', async () => {
    const { api, offer } = await renderOffer();

    publishCallRequest(api, offer, { offerExpiresAt: new Date(Date.now() + 200).toISOString() });

    await waitForSheetToClose();
    expect(offer.allowedActions).toContain('decline');
  });

  test('opens the visit room when it is accepted', async () => {
    const { offer } = await renderOffer();

    await pressControl('Accept');

    await waitForRoute('VisitRoom', { callRequestId: offer.id });
  });

  test('is declined on the server', async () => {
    const { api, offer } = await renderOffer();

    await pressControl('Decline');

    await waitFor(() => expect(api.getRequests(`POST /call-requests/${offer.id}/decline`)).toHaveLength(1));
  });

  test('rings although a dead socket announced nothing', async () => {
    const user = buildClinician();
    const { api } = await renderIdleApp({ user });

    api.records.callRequests.push(buildOffer(user));

    expect(await screen.findByLabelText('Incoming call')).toBeOnTheScreen();
  });

  test('names the clinician to a caregiver, in a call without a patient', async () => {
    const call = { direction: 'clinician_to_site', patient: null, requester: buildClinician() } as const;

    const { sheet } = await renderOffer(call, buildUser());

    expect(within(sheet).getByRole('heading', { name: 'Priya Nair, NP' })).toBeOnTheScreen();
  });
});

describe('a requester on another screen', () => {
  async function renderChange(changes: Partial<CallRequest>) {
    const user = buildUser();
    const callRequest = buildCallRequest({ requester: user });
    const environment = await renderIdleApp({ user, callRequests: [callRequest] });
    await pressControl('Settings', 'tab');
    publishCallRequest(environment.api, callRequest, changes);
    return { ...environment, callRequest };
  }

  test.each([
    ['Your visit is ready', buildAcceptedState()],
    ['No clinician answered', buildMissedState()],
    ['Call (216) 555-0199 now', buildTelephoneState()],
  ])('is rung with "%s"', async (title, changes) => {
    const { services } = await renderChange(changes);

    expect(await screen.findByLabelText(title)).toBeOnTheScreen();
    await waitFor(() => expect(services.ringer.isRinging).toBe(true));
  });

  test('joins from the sheet, which stops ringing', async () => {
    const { services, callRequest } = await renderChange(buildAcceptedState());

    await pressControl('Join');

    await waitForRoute('VisitRoom', { callRequestId: callRequest.id });
    await waitFor(() => expect(services.ringer.isRinging).toBe(false));
  });

  test('opens a missed request from its alert', async () => {
    const { callRequest } = await renderChange(buildMissedState());

    await pressControl('View request');

    await waitForRoute('CallStatus', { callRequestId: callRequest.id });
  });
});

test('a requester who put off a second clinician is rung again when their visit ends', async () => {
  const { api, callRequest, endRemotely } = await renderVisit({ role: 'caregiver' });
  const secondRequest = buildCallRequest({ requester: callRequest.requester, ...buildAcceptedState() });
  publishCallRequest(api, secondRequest);
  await pressControl('Not now');
  expect(screen.queryByLabelText('Your visit is ready')).toBeNull();

  endRemotely();

  expect(await screen.findByLabelText('Your visit is ready')).toBeOnTheScreen();
});

describe('an app that starts', () => {
  test('during a call returns to its room', async () => {
    const callRequest = buildCallRequest({ ...buildAcceptedState(), status: 'in_call' });

    await renderApp({ callRequests: [callRequest] });

    await waitForRoute('VisitRoom', { callRequestId: callRequest.id });
  });

  test('after a miss shows it on Home without ringing', async () => {
    const user = buildUser();

    const { services } = await renderApp({
      user,
      callRequests: [buildCallRequest({ requester: user, ...buildMissedState() })],
    });

    expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
    expect(services.ringer.isRinging).toBe(false);
  });
});

test('a clinician picks up a waiting request from its card on Home', async () => {
  const callRequest = buildCallRequest({ allowedActions: ['accept'] });
  await renderApp({ user: buildClinician(), callRequests: [callRequest] });

  await pressControl('Accept');

  await waitForRoute('VisitRoom', { callRequestId: callRequest.id });
});
