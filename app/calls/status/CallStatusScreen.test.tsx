import { screen, waitFor } from '@testing-library/react-native';

import type { CallRequest } from '@/lib/api/types';
import { buildClinician, buildPatient, buildUser, FACILITY_ID } from '@/test/builders';
import {
  buildAcceptedState,
  buildCallRequest,
  buildMissedState,
  buildOffer,
  buildTelephoneState,
  FALLBACK_PHONE,
} from '@/test/callBuilders';
import { publishCallRequest, renderIdleApp, waitForRoute } from '@/test/callEvents';
import { buildEncounter, buildSignature, buildTemplate } from '@/test/encounterBuilders';
import { openScreen, pressControl, pressDialogButton } from '@/test/renderApp';

const patient = buildPatient();

async function renderStatus(overrides: Partial<CallRequest> = {}, user = buildUser()) {
  const callRequest = buildCallRequest({ requester: user, patient, ...overrides });
  const encounter = buildEncounter(patient, { id: 'encounter-1', callRequestId: callRequest.id });
  const environment = await renderIdleApp({
    user,
    patients: [patient],
    callRequests: [callRequest],
    encounters: [encounter],
    templates: [buildTemplate()],
  });
  await openScreen('CallStatus', { callRequestId: callRequest.id });
  await screen.findByText('Alvarez, Rosa · Born Mar 4, 1941');
  return { ...environment, callRequest, encounter };
}

describe('an open request', () => {
  test('names the clinician who is rung, as soon as the socket announces it', async () => {
    const { api, callRequest } = await renderStatus();

    publishCallRequest(
      api,
      callRequest,
      buildOffer(buildClinician(), { id: callRequest.id, allowedActions: ['cancel'] }),
    );

    expect(await screen.findByRole('heading', { name: 'Ringing Priya Nair, NP' })).toBeOnTheScreen();
  });

  test('does not tell a clinician to request a clinician', async () => {
    await renderStatus({ allowedActions: ['accept'] }, buildClinician());

    expect(screen.getByRole('heading', { name: 'Request' })).toBeOnTheScreen();
  });

  test('tells a colleague who can join it', async () => {
    await renderStatus({ requester: buildUser({ name: 'Tessa Brooks' }) });

    expect(screen.getByText('Only Tessa Brooks, RN can join this visit')).toBeOnTheScreen();
  });

  test('counts down to the next step', async () => {
    const at = new Date(Date.now() + 600_000).toISOString();

    await renderStatus({ nextStep: { at, queueName: 'Backup physicians', phone: null } });

    expect(screen.getByText('Next: Backup physicians')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent(/^\d+:\d\d$/);
  });

  test('is polled while the socket is down', async () => {
    const { api, callRequest } = await renderStatus();
    api.sockets.use((_socket, next) => next(new Error('unreachable')));
    api.sockets.disconnectSockets(true);

    Object.assign(callRequest, buildMissedState());

    expect(await screen.findByRole('heading', { name: 'No clinician answered' })).toBeOnTheScreen();
  });

  test('offers the telephone, and no longer promises to ring, without a connection', async () => {
    const { api, callRequest } = await renderStatus();
    expect(screen.getByText('You can keep working. We will ring you.')).toBeOnTheScreen();

    api.setFault({ type: 'disconnect' });
    publishCallRequest(api, callRequest);

    expect(await screen.findByRole('button', { name: 'Call (216) 555-0142' })).toBeOnTheScreen();
    expect(screen.queryByText('You can keep working. We will ring you.')).toBeNull();
  });

  test('is cancelled after a confirmation', async () => {
    await renderStatus();

    await pressControl('Cancel request');
    await pressDialogButton('Cancel this request?', 'Cancel request');

    expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeOnTheScreen();
  });

  test('goes straight into the visit room when it is accepted', async () => {
    const { api, callRequest } = await renderStatus();

    publishCallRequest(api, callRequest, buildAcceptedState());

    await waitForRoute('VisitRoom', { callRequestId: callRequest.id });
    expect(screen.queryByLabelText('Your visit is ready')).toBeNull();
  });
});

describe('a telephone step', () => {
  async function renderTelephoneStep() {
    const environment = await renderStatus();
    publishCallRequest(environment.api, environment.callRequest, buildTelephoneState());
    return environment;
  }

  test('dials its number', async () => {
    const { services } = await renderTelephoneStep();

    await pressControl('Call (216) 555-0199');

    await waitFor(() => expect(services.dialer.dialedNumbers).toEqual(['+12165550199']));
  });

  test.each([
    ['I reached them', 'Reached by phone'],
    ['No answer', 'No clinician answered'],
  ])('reports "%s" after a call from a desk phone', async (label, expectedHeading) => {
    const { services } = await renderTelephoneStep();
    services.dialer.hasTelephone = false;
    await pressControl('Call (216) 555-0199');

    await pressControl(label);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });
});

describe('a missed request', () => {
  test('rings even while its status is on screen', async () => {
    const { api, services, callRequest } = await renderStatus();
    const startRinging = jest.spyOn(services.ringer, 'startRinging');

    publishCallRequest(api, callRequest, buildMissedState());

    await waitFor(() => expect(startRinging).toHaveBeenCalled());
  });

  test.each([
    ['Call (216) 555-0142', FALLBACK_PHONE],
    ['Call 911', '911'],
  ])('offers "%s"', async (label, expectedNumber) => {
    const { services } = await renderStatus(buildMissedState());

    await pressControl(label);

    await waitFor(() => expect(services.dialer.dialedNumbers).toEqual([expectedNumber]));
  });

  test('is acknowledged by a retry, whose status replaces it', async () => {
    const { callRequest } = await renderStatus(buildMissedState());

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'Looking for a clinician' })).toBeOnTheScreen();
    await waitFor(() => expect(callRequest.acknowledgedAt).not.toBeNull());
  });

  test('leaves Home once it is acknowledged', async () => {
    await renderStatus(buildMissedState());

    await pressControl('Acknowledge');
    await pressControl('Done');

    expect(await screen.findByText('No open requests')).toBeOnTheScreen();
  });
});

describe('a completed visit', () => {
  const COMPLETED: Partial<CallRequest> = {
    status: 'completed',
    endReason: 'ended_by_participant',
    startedAt: '2027-01-01T02:00:00.000Z',
    endedAt: '2027-01-01T02:04:12.000Z',
    encounterId: 'encounter-1',
    allowedActions: [],
  };

  test('shows its duration', async () => {
    await renderStatus(COMPLETED);

    expect(screen.getByText(/lasted 4:12/)).toBeOnTheScreen();
  });

  test('links to its note', async () => {
    await renderStatus(COMPLETED);

    await pressControl(/Open note/);

    await waitForRoute('Encounter', { encounterId: 'encounter-1' });
  });

  test('says when its note is signed', async () => {
    const { api, encounter } = await renderStatus(COMPLETED);
    await screen.findByText('Waiting for a clinician to sign');

    Object.assign(encounter, buildSignature());
    api.sockets.emit('patient:changed', { patientId: patient.id });

    expect(await screen.findByText('Signed by Marcus Hale, MD')).toBeOnTheScreen();
  });

  test('lets a clinician call back about the patient', async () => {
    await renderStatus(COMPLETED, buildClinician());

    await pressControl('Call back');

    await waitForRoute('CallFacility', { facilityId: FACILITY_ID, patientId: patient.id });
  });
});
