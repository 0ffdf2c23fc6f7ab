import { screen, waitFor } from '@testing-library/react-native';

import { buildAdmin, buildClinician, buildPatient } from '@/test/builders';
import { buildCallRequest, buildMissedState, buildQueue } from '@/test/callBuilders';
import { publishCallRequest } from '@/test/callEvents';
import { buildEncounter, buildTemplate } from '@/test/encounterBuilders';
import { pressControl, renderApp } from '@/test/renderApp';

describe('for a caregiver', () => {
  test("says how many clinicians can answer the facility's queue", async () => {
    await renderApp({ queues: [buildQueue({ availableCount: 3 })] });

    expect(await screen.findByText('Maple Grove · 3 clinicians available')).toBeOnTheScreen();
  });

  test('says when no clinician can answer', async () => {
    await renderApp({ queues: [buildQueue({ availableCount: 0 })] });

    expect(await screen.findByText('Maple Grove · No clinician available now')).toBeOnTheScreen();
  });

  test('shows a request as soon as the socket announces it', async () => {
    const { api } = await renderApp();
    await screen.findByText('No open requests');

    publishCallRequest(api, buildCallRequest());

    expect(await screen.findByText(/Alvarez, Rosa/)).toBeOnTheScreen();
  });

  test('keeps a missed request on screen', async () => {
    await renderApp({ callRequests: [buildCallRequest(buildMissedState())] });

    expect(await screen.findByText('No clinician answered')).toBeOnTheScreen();
  });

  test('does not show a failed load as having no requests', async () => {
    await renderApp({
      prepare: ({ api }) =>
        api.setFault({
          type: 'error',
          status: 503,
          code: 'service_unavailable',
          requestPrefix: 'GET /call-requests',
        }),
    });

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText('No open requests')).toBeNull();
  });

  test('opens the chart of a recent patient', async () => {
    await renderApp({ patients: [buildPatient()] });

    await pressControl(/Alvarez, Rosa/);

    expect(await screen.findByText(/Born Mar 4, 1941/)).toBeOnTheScreen();
  });

  test('has no Admin tab', async () => {
    await renderApp();

    expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  });
});

describe('for a clinician', () => {
  test('saves their availability', async () => {
    const { user } = await renderApp({ user: buildClinician() });

    await pressControl('Busy', 'radio');

    await waitFor(() => expect(user.availability).toBe('busy'));
  });

  test('shows the previous availability again when saving fails', async () => {
    const { api } = await renderApp({ user: buildClinician({ availability: 'offline' }) });
    api.setFault({ type: 'disconnect', requestPrefix: 'PUT /users/me' });

    await pressControl('Available', 'radio');

    await screen.findByText(/Tendline cannot be reached/);
    expect(screen.getByRole('radio', { name: 'Offline' })).toBeChecked();
  });

  test('counts waiting requests but not their own call', async () => {
    await renderApp({
      user: buildClinician(),
      callRequests: [
        buildCallRequest({ allowedActions: ['accept'] }),
        buildCallRequest({ direction: 'clinician_to_site', status: 'ringing' }),
      ],
    });

    expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
  });

  test("opens their visit's unsigned note", async () => {
    const user = buildClinician();
    const encounter = buildEncounter(buildPatient(), {
      reason: 'Fever',
      callRequestId: 'call-1',
      clinicianId: user.id,
    });
    await renderApp({ user, encounters: [encounter], templates: [buildTemplate()] });

    await pressControl(/Fever · note to sign/);

    expect(await screen.findByRole('button', { name: 'Sign note' })).toBeOnTheScreen();
  });

  test("sees a submitted note's flag, wait and reviewer", async () => {
    const encounter = buildEncounter(buildPatient(), {
      status: 'in_review',
      worstFlag: 'critical',
      submittedAt: new Date(Date.now() - 2.5 * 3_600_000).toISOString(),
      reviewerName: 'Marcus Hale',
    });

    await renderApp({ user: buildClinician(), encounters: [encounter] });

    expect(await screen.findByText(/Waiting 2 h · In review with Marcus Hale/)).toBeOnTheScreen();
    expect(screen.getByText('Critical')).toBeOnTheScreen();
  });

  test('warns that calls cannot ring while the server is unreachable', async () => {
    const { api } = await renderApp({ user: buildClinician() });

    await api.stop();

    expect(await screen.findByText('Calls cannot ring here until Tendline reconnects.')).toBeOnTheScreen();
  });
});

test('gives an admin the Admin tab', async () => {
  await renderApp({ user: buildAdmin() });

  expect(screen.getByRole('tab', { name: 'Admin' })).toBeOnTheScreen();
});
