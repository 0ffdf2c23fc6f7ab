import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildClinician, buildOrganization, buildPatient } from '@/test/builders';
import { buildCallRequest, buildQueue, FALLBACK_PHONE } from '@/test/callBuilders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';

const patient = buildPatient({
  medications: [{ name: 'Apixaban', dose: '5 mg', ndc: null }],
  representative: { name: 'Elena Alvarez', relationship: 'Daughter', phone: '+12165550188' },
});
const suspendedOrganization = buildOrganization({ status: 'suspended' });

async function renderChart(options: Parameters<typeof renderApp>[0] = {}) {
  const environment = await renderApp({ patients: [patient], queues: [buildQueue()], ...options });
  await openScreen('PatientChart', { patientId: patient.id });
  await screen.findByRole('heading', { name: 'Alvarez, Rosa' });
  return environment;
}

test.each(['phone', 'tablet'] as const)('identifies the patient on a %s', async (device) => {
  await renderChart({ device });

  expect(screen.getByText(/Born Mar 4, 1941 · MRN 20418/)).toBeOnTheScreen();
});

test.each([
  ['Take vitals', 'VitalsCapture'],
  ['New encounter', 'NewEncounter'],
  ['Request clinician', 'RequestClinician'],
])('%s opens %s for the patient', async (label, name) => {
  await renderChart();

  await pressControl(label);

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params: { patientId: patient.id } }),
  );
});

test("dials the default queue's fallback number for a caregiver", async () => {
  const { services } = await renderChart();

  await pressControl('Call');

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual([FALLBACK_PHONE]));
});

test('offers no Call when only another queue has a fallback number', async () => {
  await renderChart({ queues: [buildQueue({ id: randomUUID() }), buildQueue({ fallbackPhone: null })] });
  // This screen loads the same queues, so it shows when they have arrived.
  await pressControl('Request clinician');
  await screen.findByText(/Night coverage/);

  await pressControl('Back');

  await screen.findByRole('button', { name: 'Take vitals' });
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('calls the facility about the patient for a clinician', async () => {
  await renderChart({ user: buildClinician() });

  await pressControl('Call');

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'CallFacility',
      params: { patientId: patient.id },
    }),
  );
});

test('offers a clinician no Request clinician', async () => {
  await renderChart({ user: buildClinician() });

  expect(screen.queryByRole('button', { name: 'Request clinician' })).toBeNull();
});

test("shows only this patient's open request", async () => {
  const otherRequest = buildCallRequest({ patient: buildPatient({ familyName: 'Bennett' }) });

  await renderChart({ callRequests: [otherRequest, buildCallRequest({ patient })] });

  expect(await screen.findByText('Alvarez, Rosa · East 214')).toBeOnTheScreen();
  expect(screen.queryByText(/Bennett/)).toBeNull();
});

test('disables writes for a suspended organization', async () => {
  await renderChart({ organization: suspendedOrganization });

  await screen.findByText('Subscription inactive, contact your administrator');

  expect(screen.getByRole('button', { name: 'Take vitals' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'New encounter' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Edit patient' })).toBeNull();
});

test('keeps Request clinician enabled for a suspended organization', async () => {
  await renderChart({ organization: suspendedOrganization });

  await screen.findByText('Subscription inactive, contact your administrator');

  expect(screen.getByRole('button', { name: 'Request clinician' })).toBeEnabled();
});

test('lists the medications in the profile', async () => {
  await renderChart();

  await pressControl('Profile', 'tab');

  expect(screen.getByText('Apixaban 5 mg')).toBeOnTheScreen();
});

test('dials the representative', async () => {
  const { services } = await renderChart();
  await pressControl('Profile', 'tab');

  await pressControl('Call Elena Alvarez');

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual(['+12165550188']));
});

test('hides a cached chart once access has ended', async () => {
  const { api } = await renderChart();
  api.records.patients = [];

  act(() => void api.sockets.emit('patient:changed', { patientId: patient.id }));

  expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
  expect(screen.queryByText(/Alvarez/)).toBeNull();
});
