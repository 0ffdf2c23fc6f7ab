import { fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization, buildReading } from '@/test/builders';
import { pressControl } from '@/test/renderApp';
import {
  failNextStorageWrite,
  getValueInput,
  PATIENT,
  renderCapture,
  submitValue,
  typeValue,
} from '@/test/renderVitals';

const SPO2 = 'Oxygen saturation';
const SAVE_FAULT = { type: 'disconnect', requestPrefix: 'POST /vitals' } as const;

describe('typing', () => {
  test('flags the value with its reason', async () => {
    await renderCapture();

    typeValue(SPO2, '82');

    expect(screen.getByText('Critical · below 85')).toBeOnTheScreen();
  });

  test('names the rounded value that sets the flag', async () => {
    await renderCapture();

    typeValue(SPO2, '84.6');

    expect(screen.getByText('Rounds to 85 · Low · below 90')).toBeOnTheScreen();
  });

  test('shows no range error for the first digit of a value', async () => {
    await renderCapture();

    typeValue(SPO2, '8');

    expect(screen.queryByText(/must be between/)).toBeNull();
  });

  test('holds back an alert that the next digit can change until typing pauses', async () => {
    await renderCapture({ type: 'resp' });

    typeValue('Respirations', '8');

    expect(screen.queryByText(/Critical/)).toBeNull();
    expect(await screen.findByText('Critical · below 10')).toBeOnTheScreen();
  });

  test('reports an unfinished value when its field is left', async () => {
    await renderCapture();
    typeValue(SPO2, '8');

    fireEvent(getValueInput(SPO2), 'blur');

    expect(screen.getByText('Oxygen saturation must be between 50 and 100 %.')).toBeOnTheScreen();
  });

  test('blocks Save for an out-of-range temperature, with the limits in °F', async () => {
    await renderCapture({ type: 'temp' });

    typeValue('Temperature', '50');

    expect(screen.getByText('Temperature must be between 86 and 113 °F.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save reading' })).toBeDisabled();
  });

  test('shows the previous reading of the type', async () => {
    await renderCapture({ vitals: [buildReading({ patientId: PATIENT.id, value: 89, oxygenFlowLpm: 0 })] });

    expect(screen.getByText(/^Previous 89 % · .* · room air$/)).toBeOnTheScreen();
  });

  test('keeps a typed value while another type is selected', async () => {
    await renderCapture();
    typeValue(SPO2, '95');
    await pressControl('Pulse', 'radio');

    await pressControl('SpO₂, not saved', 'radio');

    expect(getValueInput(SPO2)).toHaveDisplayValue('95');
  });

  test('asks before leaving with a value typed for another type', async () => {
    await renderCapture();
    typeValue(SPO2, '95');
    await pressControl('Pulse', 'radio');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('sends a value with a decimal comma in the unit in which it was typed', async () => {
    const { api } = await renderCapture({ type: 'temp' });

    await submitValue('Temperature', '100,4');

    await screen.findByText(/On the chart$/);
    expect(screen.getByText('Saved 100.4 °F')).toBeOnTheScreen();
    expect(api.records.vitals).toMatchObject([{ value: 38, enteredValue: 100.4, enteredUnit: '°F' }]);
  });

  test('lists each reading of a set', async () => {
    await renderCapture();
    await submitValue(SPO2, '96');
    await screen.findByText('Saved 96 %');
    await pressControl('BP', 'radio');
    typeValue('Systolic', '138');

    await submitValue('Diastolic', '84');

    expect(await screen.findByText('BP 138/84 mmHg')).toBeOnTheScreen();
    expect(screen.getByText('SpO₂ 96 %')).toBeOnTheScreen();
  });

  test('stores the oxygen flow', async () => {
    const { api } = await renderCapture();
    await pressControl('On oxygen', 'radio');
    fireEvent.changeText(screen.getByLabelText('Flow in L/min'), '2,5');

    await submitValue(SPO2, '94');

    await screen.findByText(/On the chart$/);
    expect(api.records.vitals).toMatchObject([{ oxygenFlowLpm: 2.5 }]);
  });

  test('asks for a missing diastolic pressure instead of saving', async () => {
    const { api } = await renderCapture({ type: 'bp' });

    await submitValue('Systolic', '138');

    expect(screen.getByText('Enter the diastolic pressure.')).toBeOnTheScreen();
    expect(api.getRequests('POST /vitals')).toEqual([]);
  });

  test('shows the reading on the chart before the chart is fetched again', async () => {
    const { api } = await renderCapture();
    api.setFault({ type: 'disconnect', requestPrefix: 'GET /patients' });

    await submitValue(SPO2, '96');

    await screen.findByText(/On the chart$/);
    expect(screen.getByText(/^Previous 96 %/)).toBeOnTheScreen();
  });

  test('says Saved before the server answers, without naming the chart or the device', async () => {
    const { api } = await renderCapture();
    api.setFault({ type: 'delay', delayMs: 60_000, requestPrefix: 'POST /vitals' });

    await submitValue(SPO2, '96');

    expect(await screen.findByText('Saved 96 %')).toBeOnTheScreen();
    expect(screen.queryByText(/On the chart|this device|Pending/)).toBeNull();
  });

  test('says that a reading is only on this device when its upload fails', async () => {
    const { api } = await renderCapture();
    api.setFault(SAVE_FAULT);

    await submitValue(SPO2, '96');

    expect(await screen.findByText('Saved 96 % on this device')).toBeOnTheScreen();
  });

  test('leaves without a question once everything is saved', async () => {
    await renderCapture();
    await submitValue(SPO2, '96');

    await pressControl('Done');

    expect(screen.queryByText('Take vitals')).toBeNull();
  });

  test('is unavailable in a suspended organization', async () => {
    await renderCapture({ organization: buildOrganization({ status: 'suspended' }) });

    expect(await screen.findByText('Subscription inactive, contact your administrator')).toBeOnTheScreen();
    expect(getValueInput(SPO2)).toHaveProp('readOnly', true);
  });
});

describe('on a full disk', () => {
  async function renderFailedSave() {
    const { api } = await renderCapture();
    failNextStorageWrite();
    await submitValue(SPO2, '96');
    await screen.findByText(/storage is full or failing/);
    return api;
  }

  test('keeps the value and claims no success', async () => {
    await renderFailedSave();

    expect(getValueInput(SPO2)).toHaveDisplayValue('96');
    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  test('still reports the failure while another type is selected', async () => {
    await renderFailedSave();

    await pressControl('Pulse', 'radio');

    expect(screen.getByText('SpO₂ is not saved')).toBeOnTheScreen();
  });

  test('saves again with the first capture time', async () => {
    const api = await renderFailedSave();
    const failedAtMs = Date.now();

    await pressControl('Save again');

    await screen.findByText(/On the chart$/);
    expect(api.records.vitals.map(({ takenAt }) => Date.parse(takenAt) < failedAtMs)).toEqual([true]);
  });
});
