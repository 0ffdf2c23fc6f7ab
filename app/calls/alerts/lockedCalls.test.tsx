import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildClinician, buildReading, buildUser } from '@/test/builders';
import { buildAcceptedState, buildCallRequest, buildMissedState, buildOffer } from '@/test/callBuilders';
import { publishCallRequest, waitForRoute } from '@/test/callEvents';
import { openScreen, pressControl } from '@/test/renderApp';
import {
  advanceClock,
  enterPin,
  lockApp,
  renderLockedAppWithBiometrics,
  renderAppWithPin,
} from '@/test/renderLock';

const PATIENT_DATA = /Alvarez|Low oxygen|82/;

async function renderLockedOffer() {
  const user = buildClinician();
  const environment = await renderAppWithPin({ user });
  await lockApp();
  const offer = buildOffer(user, { latestVitals: [buildReading({ value: 82, flag: 'critical' })] });
  publishCallRequest(environment.api, offer);
  await screen.findByLabelText('Incoming call');
  return { ...environment, offer };
}

describe('an offer to a locked device', () => {
  test('rings without patient data', async () => {
    const { services } = await renderLockedOffer();

    expect(services.ringer.isRinging).toBe(true);
    expect(screen.queryByText(PATIENT_DATA)).toBeNull();
    expect(screen.queryByLabelText(PATIENT_DATA)).toBeNull();
  });

  test('is accepted only after the PIN', async () => {
    const { api, offer } = await renderLockedOffer();
    await pressControl('Accept');
    await screen.findByText('Enter your PIN to answer');
    expect(api.getRequests(`POST /call-requests/${offer.id}/accept`)).toEqual([]);

    await enterPin();

    await waitForRoute('VisitRoom', { callRequestId: offer.id });
  });

  test('rings again when it is repeated after an Accept without a PIN', async () => {
    const { api, services, offer } = await renderLockedOffer();
    await pressControl('Accept');

    publishCallRequest(api, offer, { offerStartedAt: new Date(Date.now() + 1_000).toISOString() });

    await waitFor(() => expect(services.ringer.isRinging).toBe(true));
  });

  test('lets a colleague switch user after Accept', async () => {
    await renderLockedOffer();
    await pressControl('Accept');

    await pressControl('Switch user');

    expect(await screen.findByText('Who is using this device?')).toBeOnTheScreen();
  });

  test('is declined without the PIN', async () => {
    const { api, offer } = await renderLockedOffer();

    await pressControl('Decline');

    await waitFor(() => expect(api.getRequests(`POST /call-requests/${offer.id}/decline`)).toHaveLength(1));
  });
});

test('Accept opens the biometric prompt without another tap', async () => {
  const user = buildClinician();
  const { api } = await renderLockedAppWithBiometrics({ user });
  const offer = buildOffer(user);
  publishCallRequest(api, offer);

  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));

  await waitForRoute('VisitRoom', { callRequestId: offer.id });
});

test("a notification's Accept asks for the PIN, although it arrives before the idle check", async () => {
  const { services } = await renderAppWithPin({ user: buildClinician() });
  advanceClock(5);

  act(() => services.pushNotifications.emitResponse({ action: 'accept', callRequestId: 'request-1' }));

  expect(screen.getByText('Enter your PIN to answer')).toBeOnTheScreen();
});

describe("a nurse whose tablet locked on her request's status", () => {
  async function renderLockedRequest() {
    const user = buildUser();
    const callRequest = buildCallRequest({ requester: user });
    const environment = await renderAppWithPin({ user, callRequests: [callRequest] });
    await lockApp();
    await openScreen('CallStatus', { callRequestId: callRequest.id });
    return { ...environment, callRequest };
  }

  test('is rung when it is accepted, and the room stays closed', async () => {
    const { api, callRequest } = await renderLockedRequest();

    publishCallRequest(api, callRequest, buildAcceptedState());

    expect(await screen.findByLabelText('Your visit is ready')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute()?.name).toBe('CallStatus');
  });

  test('is told of a miss without patient data', async () => {
    const { api, callRequest } = await renderLockedRequest();

    publishCallRequest(api, callRequest, buildMissedState());

    expect(await screen.findByLabelText('No clinician answered')).toBeOnTheScreen();
    expect(screen.queryByText(PATIENT_DATA)).toBeNull();
  });
});
