import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildClinician } from '@/test/builders';
import { buildCallRequest } from '@/test/callBuilders';
import { openScreen, pressControl, pressDialogButton } from '@/test/renderApp';
import { getRouteNames, renderConnectedVisit } from '@/test/renderVisit';
import { failNextStorageWrite, PATIENT, renderCapture, submitValue } from '@/test/renderVitals';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const SPO2 = 'Oxygen saturation';
const TITLE = 'SpO₂ 82 % is critical';

function queryRequestButton() {
  return screen.queryByRole('button', { name: /^Request clinician/ });
}

test('opens for a saved critical reading, with a warning haptic', async () => {
  await renderCapture();

  await submitValue(SPO2, '82');

  expect(await screen.findByText(/^Saved to Rosa Alvarez’s chart at /)).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(Haptics.NotificationFeedbackType.Warning);
});

test('opens for a very high pulse, which is not flagged critical', async () => {
  await renderCapture({ type: 'hr' });

  await submitValue('Pulse', '131');

  expect(await screen.findByText('Pulse 131 bpm is very high')).toBeOnTheScreen();
});

test('opens offline, and says that the reading is not on the chart', async () => {
  const { api } = await renderCapture();
  api.setFault({ type: 'disconnect' });

  await submitValue(SPO2, '82');

  expect(await screen.findByText(/^Saved on this device at /)).toBeOnTheScreen();
});

test('opens when only the server’s newer thresholds make the reading critical', async () => {
  const { api } = await renderCapture();
  const { organization } = api.records;
  const { spo2 } = organization.vitalThresholds;
  organization.vitalThresholds = { ...organization.vitalThresholds, spo2: { ...spo2, criticalBelow: 89 } };

  await submitValue(SPO2, '88');

  expect(await screen.findByText('SpO₂ 88 % is critical')).toBeOnTheScreen();
});

test('opens on a full disk, and says that the reading is not saved', async () => {
  await renderCapture();
  failNextStorageWrite();

  await submitValue(SPO2, '82');

  expect(await screen.findByText('Not saved to Rosa Alvarez’s chart')).toBeOnTheScreen();
  expect(screen.queryByText(/^Saved/)).toBeNull();
});

test('fills in an urgent request', async () => {
  await renderCapture();
  await pressControl('Room air', 'radio');
  await submitValue(SPO2, '82');

  await pressDialogButton(TITLE, 'Request clinician');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'RequestClinician',
    params: { patientId: PATIENT.id, reason: 'SpO₂ 82 % (critical), room air', urgency: 'urgent' },
  });
});

test('stays closed for a low reading, which has its own request button', async () => {
  await renderCapture();
  await submitValue(SPO2, '88');

  await pressControl('Request clinician for SpO₂ 88 %');

  expect(screen.queryByText(/^SpO₂ 88 % is/, { includeHiddenElements: true })).toBeNull();
  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { reason: 'SpO₂ 88 % (low)' } });
});

test('offers a clinician no request', async () => {
  await renderCapture({ user: buildClinician() });

  await submitValue(SPO2, '82');

  await screen.findByText(TITLE);
  expect(queryRequestButton()).toBeNull();
});

test('leads to the request that is already open', async () => {
  const callRequest = buildCallRequest({ patient: PATIENT });
  await renderCapture({ callRequests: [callRequest] });
  await submitValue(SPO2, '82');

  await pressDialogButton(TITLE, 'View request');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { callRequestId: callRequest.id } });
});

test('returns to the visit in progress instead of offering a request', async () => {
  const { patient } = await renderConnectedVisit({ role: 'caregiver' });
  await openScreen('VitalsCapture', { patientId: patient.id });
  await screen.findByRole('button', { name: 'Save reading' });
  await submitValue(SPO2, '82');
  await screen.findByText(/A visit is in progress/);
  expect(queryRequestButton()).toBeNull();

  await pressDialogButton(TITLE, 'Back to visit');

  expect(getRouteNames().at(-1)).toBe('VisitRoom');
});
