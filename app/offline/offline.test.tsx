import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPatient } from '@/test/builders';
import { buildCallRequest, FALLBACK_PHONE } from '@/test/callBuilders';
import { publishCallRequest } from '@/test/callEvents';
import { openScreen, pressControl, restartApp } from '@/test/renderApp';
import {
  goOffline,
  goOnline,
  HAROLD,
  renderDownloadedApp,
  renderOfflineApp,
  ROSA,
} from '@/test/renderOffline';
import { fillRequiredFields, findChart, renderEditForm, typeText } from '@/test/renderPatientForm';
import { renderCapture, submitValue } from '@/test/renderVitals';

const OFFLINE_BANNER = /^Offline, showing data from \d/;
const AUDIT_LINE = 'POST /audit-events';

// The background download leaves out a discharged patient's chart.
const UNSAVED = buildPatient({
  givenName: 'Edith',
  familyName: 'Clarke',
  mrn: '20501',
  status: 'discharged',
});

async function openChart(patientId: string) {
  await openScreen('PatientChart', { patientId });
  await findChart();
}

/** The server's five recent patients would include `UNSAVED` without the others. */
async function openUnsavedChartOffline() {
  const environment = await renderOfflineApp({
    patients: [UNSAVED, ...Array.from({ length: 5 }, () => buildPatient())],
  });
  await openScreen('PatientChart', { patientId: UNSAVED.id });
  await screen.findByText('This chart is not on this device');
  return environment;
}

test('a tablet says once how old its list and its chart are', async () => {
  await renderOfflineApp({ device: 'tablet' });
  await pressControl('Patients', 'tab');

  await pressControl(/^Alvarez, Rosa/);

  await screen.findByText('Heart failure');
  await waitFor(() => expect(screen.getAllByText(OFFLINE_BANNER)).toHaveLength(1));
});

test('on dead Wi-Fi, a search finds the saved patient and marks the list as old', async () => {
  const { api } = await renderDownloadedApp();
  api.setFault({ type: 'delay', delayMs: 60_000 });
  await pressControl('Patients', 'tab');

  fireEvent.changeText(await screen.findByLabelText('Search patients'), 'bren');

  await waitFor(() => expect(screen.queryByText('Alvarez, Rosa')).not.toBeOnTheScreen());
  expect(screen.getByText('Brennan, Harold')).toBeOnTheScreen();
  expect(await screen.findByText(/^Connecting, showing data from/)).toBeOnTheScreen();
});

test('an open request is not shown from the device', async () => {
  await renderOfflineApp({ callRequests: [buildCallRequest({ patient: ROSA })] });

  expect(await screen.findByText('Unknown while offline')).toBeOnTheScreen();
});

test('a patient without a saved chart can have vitals taken, which the banner counts', async () => {
  await openUnsavedChartOffline();
  await pressControl('Take vitals');
  await screen.findByRole('button', { name: 'Save reading' });

  await submitValue('Oxygen saturation', '96');
  await pressControl('Done');

  expect(await screen.findByText('1 reading will upload when you reconnect')).toBeOnTheScreen();
});

test.each(['Request clinician', 'Call'])("the chart's %s offers the queue's number", async (action) => {
  const { services } = await renderOfflineApp();
  await openChart(ROSA.id);

  await pressControl(action);
  await screen.findByText('Nobody was alerted');
  await pressControl('Call by phone');

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual([FALLBACK_PHONE]));
});

test('a chart viewed offline is audited once, with the time of the view', async () => {
  const environment = await renderOfflineApp();
  await openChart(HAROLD.id);
  const viewedBy = new Date().toISOString();
  await screen.findByText(OFFLINE_BANNER);
  await pressControl('Back');

  await goOnline(environment);

  await waitFor(() => expect(environment.api.getRequests(AUDIT_LINE).at(-1)).toBeDefined());
  const bodies = environment.api
    .getRequests(AUDIT_LINE)
    .map(({ body }) => body as { id: string; at: string });
  expect(new Set(bodies.map(({ id }) => id)).size).toBe(1);
  expect(bodies[0]).toMatchObject({ action: 'chart.view', entityId: HAROLD.id });
  expect(bodies.every(({ at }) => at <= viewedBy)).toBe(true);
});

test('the view of a patient without a saved chart is audited', async () => {
  const environment = await openUnsavedChartOffline();
  await pressControl('Back');

  await goOnline(environment);

  await waitFor(() =>
    expect(environment.api.getRequests(AUDIT_LINE).at(-1)?.body).toMatchObject({ entityId: UNSAVED.id }),
  );
});

test('a view that the server audited is not reported when the connection drops', async () => {
  const environment = await renderDownloadedApp();
  const { api } = environment;
  api.records.patients[0] = { ...ROSA, givenName: 'Rosalind' };
  await openChart(ROSA.id);
  await screen.findByText('Alvarez, Rosalind');

  await goOffline(environment);
  await screen.findByText(OFFLINE_BANNER);
  await pressControl('Back');
  await goOnline(environment);
  await restartApp(environment.services);

  await waitFor(() => expect(api.sockets.sockets.sockets.size).toBe(1));
  expect(api.getRequests(AUDIT_LINE)).toEqual([]);
});

test('the banner leaves by itself when the connection returns', async () => {
  const environment = await renderOfflineApp();
  await openChart(ROSA.id);
  await screen.findByText(OFFLINE_BANNER);

  await goOnline(environment);

  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).not.toBeOnTheScreen());
});

test('the patient form says that it needs a connection, and keeps its input', async () => {
  const environment = await renderDownloadedApp();
  await openScreen('PatientForm', {});
  fireEvent.changeText(await screen.findByLabelText('First name'), 'Edith');

  await goOffline(environment);

  expect(screen.getByText('Saving a patient needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Edith');
});

test('a patient who was added just before the connection failed is in the list', async () => {
  const environment = await renderDownloadedApp();
  await openScreen('PatientForm', {});
  await fillRequiredFields();
  await pressControl('Save patient');
  await findChart();

  await goOffline(environment);
  await restartApp(environment.services);
  await pressControl('Patients', 'tab');

  await screen.findByText('Brennan, Harold');
  expect(screen.getByText('Chen, Mei')).toBeOnTheScreen();
});

test('the chart shows an edit that was saved just before the connection failed', async () => {
  const { api } = await renderEditForm({ room: '12' });
  await typeText('Room', '407');
  api.setFault({ type: 'disconnect', requestPrefix: 'GET' });

  await pressControl('Save patient');

  await pressControl('Profile', 'tab');
  expect(await screen.findByText(/407/)).toBeOnTheScreen();
});

test('a patient whose chart the server has refused is gone from the saved list', async () => {
  const environment = await renderDownloadedApp();
  environment.api.records.patients = [HAROLD];
  await openScreen('PatientChart', { patientId: ROSA.id });
  await screen.findByText('Could not load this');

  await goOffline(environment);
  await restartApp(environment.services);
  await pressControl('Patients', 'tab');

  await screen.findByText('Brennan, Harold');
  expect(screen.queryByText('Alvarez, Rosa')).not.toBeOnTheScreen();
});

test('a change of a call uploads a pending reading without waiting for the backoff', async () => {
  const { api } = await renderCapture();
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /vitals' });
  await submitValue('Oxygen saturation', '96');
  // After the second failure, the backoff is at least 3 s.
  await waitFor(() => expect(api.getRequests('POST /vitals')).toHaveLength(2));
  api.setFault(null);

  publishCallRequest(api, buildCallRequest());

  await waitFor(() => expect(api.records.vitals).toHaveLength(1), { timeout: 2_500 });
});
