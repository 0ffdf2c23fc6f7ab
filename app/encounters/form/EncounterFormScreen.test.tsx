import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockAndroidBack } from '@/test/androidBack';
import { buildReading, buildUser } from '@/test/builders';
import { pressControl } from '@/test/renderApp';
import { advanceClock } from '@/test/renderLock';
import {
  ENCOUNTER_ID,
  finishNote,
  PATIENT,
  pickAnswer,
  pressSavingButton,
  renderNoteForm,
  typeAnswer,
} from '@/test/renderNoteForm';
import { typeValue } from '@/test/renderVitals';
import { buildBranchingContent, buildField } from '@/test/templateBuilders';

const BRANCHING_FIELDS = buildBranchingContent().fields;
const SPO2_FIELDS = [buildField('spo2', { label: 'Oxygen', type: 'vitals', vitalType: 'spo2' })];

async function submitNote() {
  await finishNote();
  await screen.findByText('Waiting for a clinician to sign');
}

test('submits an answer of each typed and picked kind', async () => {
  const options = ['Head', 'Hip'];
  const { api } = await renderNoteForm([
    buildField('text', { type: 'text' }),
    buildField('number', { type: 'number' }),
    buildField('choice', { type: 'choice', options }),
    buildField('multi', { type: 'multi', options }),
    buildField('date', { type: 'date' }),
    buildField('yesno'),
  ]);

  typeAnswer('text', 'Found on the floor');
  typeAnswer('number', '2,5');
  pickAnswer('choice', 'Hip');
  await pressControl('Hip', 'checkbox');
  await pressControl('Head', 'checkbox');
  await pressControl('date, Select');
  typeAnswer('Picker value', '2026-03-04');
  await pressControl('Confirm picker');
  pickAnswer('yesno', 'No');
  await submitNote();

  expect(api.records.encounters[0]?.answers).toEqual({
    text: 'Found on the floor',
    number: 2.5,
    choice: 'Hip',
    multi: ['Head', 'Hip'],
    date: '2026-03-04',
    yesno: false,
  });
});

test('counts a section only while it has a visible field', async () => {
  await renderNoteForm(BRANCHING_FIELDS);
  expect(screen.getByText('Section 1 of 1')).toBeOnTheScreen();

  pickAnswer('Fall?', 'Yes');

  expect(screen.getByText('Section 1 of 2')).toBeOnTheScreen();
});

test('shows an error beside the field until it is corrected', async () => {
  await renderNoteForm([buildField('pain', { type: 'number' })]);
  typeAnswer('pain', 'bad');
  await pressControl('Review');
  await screen.findByText('Enter a number, such as 6 or 6.5');

  typeAnswer('pain', '6');

  await waitFor(() => expect(screen.queryByText('Enter a number, such as 6 or 6.5')).toBeNull());
});

test('clears an optional answer', async () => {
  await renderNoteForm(BRANCHING_FIELDS);
  pickAnswer('Fall?', 'No');

  await pressControl('Clear Fall?');

  expect(screen.getByRole('radio', { name: 'No' })).not.toBeChecked();
});

test('does not submit a note without an answer', async () => {
  await renderNoteForm(BRANCHING_FIELDS);

  await pressControl('Review');

  expect(await screen.findByRole('button', { name: 'Submit for signing' })).toBeDisabled();
});

test('opens the section of a required field that a correction revealed', async () => {
  await renderNoteForm(BRANCHING_FIELDS.map((field) => ({ ...field, required: true })));
  pickAnswer('Fall?', 'No');
  await pressControl('Review');
  await pressControl('Edit What happened');
  pickAnswer('Fall?', 'Yes');
  await pressControl('Review');

  await pressControl('Submit for signing');

  expect(await screen.findByText('Answer this to continue')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Injury' })).toBeOnTheScreen();
});

test("returns to the previous section on Android's back button", async () => {
  const pressAndroidBack = mockAndroidBack();
  await renderNoteForm(BRANCHING_FIELDS);
  pickAnswer('Fall?', 'Yes');
  await pressControl('Next section');
  await screen.findByText('Section 2 of 2');

  await pressAndroidBack();

  expect(screen.getByText('Section 1 of 2')).toBeOnTheScreen();
});

test("closes an open dialog on Android's back button, after an unlock too", async () => {
  const pressAndroidBack = mockAndroidBack();
  const { api } = await renderNoteForm(BRANCHING_FIELDS);
  pickAnswer('Fall?', 'No');
  await pressControl('Review');
  await pressControl('Discard draft');
  await screen.findByRole('button', { name: 'Discard' });
  advanceClock(5);
  fireEvent.changeText(await screen.findByLabelText('Password'), api.records.password);
  await pressControl('Unlock');
  await screen.findByRole('button', { name: 'Discard' });

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Check your answers' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});

test('requests a clinician in one tap', async () => {
  await renderNoteForm(BRANCHING_FIELDS);

  await pressControl('Request clinician');

  expect(await screen.findByRole('heading', { name: 'Request clinician' })).toBeOnTheScreen();
});

test('takes a clinician on to the assessment and plan', async () => {
  await renderNoteForm(BRANCHING_FIELDS, { user: buildUser({ role: 'clinician' }) });

  await finishNote('Assessment and plan');

  expect(await screen.findByRole('button', { name: /^Sign/ })).toBeOnTheScreen();
});

describe('a vitals field', () => {
  test('submits a recent reading that the user picked', async () => {
    const takenAt = new Date(Date.now() - 25 * 60_000).toISOString();
    const reading = buildReading({ patientId: PATIENT.id, type: 'spo2', value: 94, takenAt });
    const { api } = await renderNoteForm(SPO2_FIELDS, { vitals: [reading] });

    await pressControl(/^94 %.*25 min ago/, 'radio');
    await submitNote();

    expect(api.records.encounters[0]?.answers).toEqual({ spo2: { readingId: reading.id, value: 94 } });
  });

  test('prompts for a critical reading taken without a network', async () => {
    const { api } = await renderNoteForm(SPO2_FIELDS);
    api.setFault({ type: 'disconnect' });
    await pressControl('Take a reading for Oxygen');

    typeValue('Oxygen saturation', '82');
    await pressSavingButton('Save reading');

    expect(await screen.findByText('SpO₂ 82 % is critical')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^82 %/, includeHiddenElements: true })).toBeChecked();
  });

  test('names its draft in the reading that it takes', async () => {
    const { api } = await renderNoteForm(SPO2_FIELDS);
    await pressControl('Take a reading for Oxygen');

    typeValue('Oxygen saturation', '95');
    await pressSavingButton('Save reading');

    await waitFor(() =>
      expect(api.getRequests('POST /vitals')).toMatchObject([{ body: { draftId: ENCOUNTER_ID } }]),
    );
  });

  test('keeps its section open while a typed reading is not saved', async () => {
    await renderNoteForm(SPO2_FIELDS);
    await pressControl('Take a reading for Oxygen');
    typeValue('Oxygen saturation', '95');

    fireEvent.press(screen.getByRole('button', { name: 'Review' }));

    expect(await screen.findByText('Save or cancel this reading first')).toBeOnTheScreen();
  });
});
