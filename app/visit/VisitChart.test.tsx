import { act, screen, waitFor } from '@testing-library/react-native';

import { MedicationsCard } from '@/app/patients/MedicationsCard';
import { buildReading } from '@/test/builders';
import { pressControl } from '@/test/renderApp';
import { getRouteNames, renderConnectedVisit } from '@/test/renderVisit';

jest.mock('@/app/patients/MedicationsCard', () => {
  const actual = jest.requireActual<typeof import('@/app/patients/MedicationsCard')>(
    '@/app/patients/MedicationsCard',
  );
  return { MedicationsCard: jest.fn(actual.MedicationsCard) };
});

test('on a phone, Chart opens the reason, medications and problems', async () => {
  await renderConnectedVisit();

  await pressControl('Chart');

  expect(await screen.findByText(/Apixaban/)).toBeOnTheScreen();
  expect(screen.getByText('Heart failure')).toBeOnTheScreen();
  expect(screen.getByText('Low oxygen')).toBeOnTheScreen();
});

test('on a tablet, the chart starts open and Chart closes it', async () => {
  await renderConnectedVisit({ device: 'tablet' });
  await screen.findByText(/Apixaban/);

  await pressControl('Chart');

  expect(screen.queryByText(/Apixaban/)).toBeNull();
});

test('a reading taken during the call appears', async () => {
  const { api, patient } = await renderConnectedVisit({ device: 'tablet' });
  await screen.findByText('No vitals yet');

  api.records.vitals.push(buildReading({ patientId: patient.id, value: 88, flag: 'low' }));
  api.sockets.emit('patient:changed', { patientId: patient.id });

  expect(await screen.findByText('SpO₂ 88 % · Low · now')).toBeOnTheScreen();
});

test('a tick of the timer does not render the chart', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await renderConnectedVisit({ device: 'tablet' });
  await screen.findByText(/Apixaban/);
  jest.mocked(MedicationsCard).mockClear();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 120_000);

  const secondTimers = setIntervalSpy.mock.calls.filter(([, intervalMs]) => intervalMs === 1000);
  act(() => secondTimers.forEach(([tick]) => tick()));
  nowSpy.mockRestore();
  setIntervalSpy.mockRestore();

  expect(screen.getByRole('timer')).toHaveTextContent(/^2:\d\d$/);
  expect(MedicationsCard).not.toHaveBeenCalled();
});

test.each([
  ['clinician', 'Write assessment and plan', 'Encounter'],
  ['caregiver', 'Take vitals', 'VitalsCapture'],
] as const)("the %s's main action opens over the call", async (role, label, routeName) => {
  const { services } = await renderConnectedVisit({ role });
  await pressControl('Chart');

  await pressControl(label);

  expect(getRouteNames()).toEqual(['Tabs', 'VisitRoom', routeName]);
  expect(services.callTransport.getLatestPeerConnection().connectionState).toBe('connected');
});

test('the bar above the note returns to the video', async () => {
  await renderConnectedVisit({ device: 'tablet' });
  await pressControl('Write assessment and plan');

  await pressControl('Return to the visit');

  await waitFor(() => expect(getRouteNames()).toEqual(['Tabs', 'VisitRoom']));
});
