import { act, screen, waitFor } from '@testing-library/react-native';
import moment from 'moment';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { VitalReading } from '@/lib/api/types';
import { buildPatient, buildReading } from '@/test/builders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';
import { PATIENT, renderCapture, submitValue } from '@/test/renderVitals';

function buildPastReading(hoursAgo: number, overrides: Partial<VitalReading> = {}): VitalReading {
  const takenAt = moment().subtract(hoursAgo, 'hours').toISOString();
  return buildReading({ patientId: PATIENT.id, takenAt, ...overrides });
}

async function renderOverview(vitals: VitalReading[], options: Parameters<typeof renderApp>[0] = {}) {
  const environment = await renderApp({ patients: [PATIENT], vitals, ...options });
  await openScreen('PatientChart', { patientId: PATIENT.id });
  return environment;
}

const FEVER = { type: 'temp', value: 38, unit: '°C', flag: 'high' } as const;

test('leads from an empty chart to taking vitals', async () => {
  await renderOverview([]);

  await pressControl('Take a reading');

  expect(await screen.findByRole('button', { name: 'Save reading' })).toBeOnTheScreen();
});

test('does not refetch a trend while another screen covers it', async () => {
  const { api } = await renderOverview([buildPastReading(1)]);
  await screen.findByRole('img', { name: /^Oxygen saturation/ });
  await pressControl('Take vitals');
  await screen.findByRole('button', { name: 'Save reading' });
  await waitFor(() => expect(api.getRequests('GET /vitals')).not.toEqual([]));
  const requestCount = api.getRequests('GET /vitals').length;

  await submitValue('Oxygen saturation', '96');
  await screen.findByText('Saved 96 %');
  await submitValue('Oxygen saturation', '97');
  await screen.findByText('Saved 97 %');

  expect(api.getRequests('GET /vitals')).toHaveLength(requestCount);
});

test('shows the latest reading with its age, in the user’s unit', async () => {
  await renderOverview([buildPastReading(3, FEVER)]);

  const tile = await screen.findByRole('radio', { name: /^Temperature · 100.4 °F · High/ });

  expect(tile).toHaveTextContent(/Temp · 3\sh/);
});

test('starts on the trend of the worst latest reading', async () => {
  await renderOverview([buildPastReading(1), buildPastReading(1, FEVER)]);

  expect(await screen.findByRole('img', { name: /^Temperature, last 7 days/ })).toBeOnTheScreen();
});

test('shows the trend of a pressed tile', async () => {
  await renderOverview([buildPastReading(1), buildPastReading(1, FEVER)]);

  await pressControl(/^Oxygen saturation/, 'radio');

  expect(screen.getByRole('img', { name: /^Oxygen saturation, last 7 days/ })).toBeOnTheScreen();
});

test('loads every page of the range', async () => {
  await renderOverview(Array.from({ length: 450 }, (_, index) => buildPastReading(index)));

  await pressControl('30 days', 'radio');

  expect(await screen.findByRole('img', { name: /last 30 days: 450 readings/ })).toBeOnTheScreen();
});

describe('when the range fails to load', () => {
  const renderWithoutRange = (readingCount: number) =>
    renderOverview(
      Array.from({ length: readingCount }, (_, index) => buildPastReading(index)),
      { prepare: ({ api }) => api.setFault({ type: 'disconnect', requestPrefix: 'GET /vitals' }) },
    );

  test('draws the chart’s own readings', async () => {
    await renderWithoutRange(2);

    expect(await screen.findByRole('img', { name: /2 readings/ })).toBeOnTheScreen();
  });

  test('warns if the chart does not hold the whole range', async () => {
    await renderWithoutRange(60);

    expect(await screen.findByText('Some readings may be missing')).toBeOnTheScreen();
  });
});

test('marks a pending reading in its tile and in the trend', async () => {
  const { api } = await renderOverview([buildPastReading(1)]);
  await pressControl('Take vitals');
  await screen.findByRole('button', { name: 'Save reading' });
  api.setFault({ type: 'disconnect' });
  await submitValue('Oxygen saturation', '93');

  await pressControl('Done');

  expect(await screen.findByRole('radio', { name: /93 % · No alert · Pending/ })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /2 readings .* 1 only on this device$/ })).toBeOnTheScreen();
});

test('does not show a pending reading on another patient’s chart', async () => {
  const otherPatient = buildPatient({ givenName: 'Walter', familyName: 'Brooks' });
  const { api } = await renderCapture({ patients: [PATIENT, otherPatient] });
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /vitals' });
  await submitValue('Oxygen saturation', '93');
  await pressControl('Done');

  await openScreen('PatientChart', { patientId: otherPatient.id });

  expect(await screen.findByText('No vitals yet')).toBeOnTheScreen();
});

describe('reading a point', () => {
  const readings = [
    buildPastReading(160, { value: 88, flag: 'low', takenByName: 'Sam Ito', oxygenFlowLpm: 2 }),
    buildPastReading(1),
  ];
  const EARLIER_READOUT = /^88 % · Low · .* · Sam Ito · oxygen at 2 L\/min$/;

  test('a tap shows the nearest reading’s value, author and oxygen', async () => {
    await renderOverview(readings);
    await screen.findByRole('img', { name: /2 readings/ });

    act(() => fireGestureHandler(getByGestureTestId('trend-tap'), [{ x: 50, y: 100 }]));

    expect(screen.getByLabelText(EARLIER_READOUT)).toBeOnTheScreen();
  });

  test('the arrows reach it without a gesture', async () => {
    await renderOverview(readings);

    await pressControl('Earlier reading');

    expect(screen.getByLabelText(EARLIER_READOUT)).toBeOnTheScreen();
  });
});

test('offers the range that holds the last reading when the current one is empty', async () => {
  await renderOverview([buildPastReading(10 * 24)]);
  await screen.findByText('No readings in the last 7 days');

  await pressControl('Show 30 days');

  expect(screen.getByRole('img', { name: /last 30 days: 1 reading/ })).toBeOnTheScreen();
});
