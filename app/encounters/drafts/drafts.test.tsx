import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeApi } from '@/dev/fake-api/server';
import type { Encounter } from '@/lib/api/types';
import { setAppState } from '@/test/appState';
import { buildSignature } from '@/test/encounterBuilders';
import { openScreen, pressControl, pressDialogButton, restartApp } from '@/test/renderApp';
import { finishNote, PATIENT, renderNoteForm, typeAnswer } from '@/test/renderNoteForm';
import { buildField } from '@/test/templateBuilders';

jest.mock('@/lib/reportError');

const FIELDS = [
  buildField('concern', { label: 'Concern', type: 'text' }),
  buildField('pain', { label: 'Pain', type: 'number' }),
];

/** "New cough" has been saved on the device and on the server. */
async function renderUploadedDraft() {
  const environment = await renderNoteForm(FIELDS);
  typeAnswer('Concern', 'New cough');
  await waitFor(() =>
    expect(environment.api.records.encounters[0]?.answers).toEqual({ concern: 'New cough' }),
  );
  return environment;
}

/** No socket event announces it, so the app learns of it from its own next write. */
function changeOnServer(api: FakeApi, changes: Partial<Encounter>) {
  for (const encounter of api.records.encounters) {
    Object.assign(encounter, changes, { revision: encounter.revision + 1, lastEditId: null });
  }
}

test('resumes from Home after a restart, with text that is no number', async () => {
  const { api, services } = await renderNoteForm(FIELDS);
  api.setFault({ type: 'disconnect' });
  typeAnswer('Pain', '6 or 7');
  await screen.findByText('Saved');

  await restartApp(services);
  await pressControl(/Alvarez, Rosa.*Draft/);

  expect(await screen.findByLabelText('Pain')).toHaveDisplayValue('6 or 7');
});

test('saves at once when the app goes to the background', async () => {
  await renderNoteForm(FIELDS);
  // Stops the autosave's delay, so that only the state change can cause the write.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  typeAnswer('Concern', 'New cough');
  jest.useRealTimers();

  await setAppState('background');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  await setAppState('active');
});

test('shows a failed device write', async () => {
  await renderNoteForm(FIELDS);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  typeAnswer('Concern', 'New cough');

  expect(await screen.findByText('Your latest changes are not saved')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).toBeNull();
});

test("lists a pending submission in the chart's notes", async () => {
  const { api } = await renderNoteForm(FIELDS);
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /encounters' });
  typeAnswer('Concern', 'New cough');
  await finishNote();
  await screen.findByText('Submitted, waiting to upload');
  await pressControl('Done');

  await openScreen('PatientChart', { patientId: PATIENT.id });
  await pressControl('Notes', 'tab');

  expect(await screen.findByRole('button', { name: /^Fall.*Waiting to upload/ })).toBeOnTheScreen();
});

test("merges another device's answer after a conflict", async () => {
  const { api } = await renderUploadedDraft();
  changeOnServer(api, { answers: { concern: 'New cough', pain: 4 } });

  typeAnswer('Concern', 'New cough and fever');

  await waitFor(() =>
    expect(api.records.encounters[0]?.answers).toEqual({ concern: 'New cough and fever', pain: 4 }),
  );
  expect(screen.getByLabelText('Pain')).toHaveDisplayValue('4');
});

test('lets the user choose between two answers to one question', async () => {
  const { api } = await renderUploadedDraft();
  changeOnServer(api, { answers: { concern: 'Wheezing' } });
  typeAnswer('Concern', 'New cough and fever');

  await pressControl('Use theirs for Concern');

  expect(screen.getByLabelText('Concern')).toHaveDisplayValue('Wheezing');
});

test('keeps the text readable when a clinician signs first', async () => {
  const { api } = await renderUploadedDraft();
  changeOnServer(api, buildSignature());

  typeAnswer('Concern', 'New cough and fever');

  expect(await screen.findByText('Your text below is not part of this note')).toBeOnTheScreen();
  expect(screen.getByText('New cough and fever')).toBeOnTheScreen();
});

describe('a rejected submission', () => {
  async function renderRejection() {
    const { api } = await renderUploadedDraft();
    const fieldErrors = { 'answers.concern': 'Invalid' };
    api.setFault({
      type: 'error',
      status: 400,
      code: 'validation_failed',
      fieldErrors,
      requestPrefix: 'POST /encounters/',
    });
    await finishNote();
    await screen.findByText(/The answer to “Concern” was not accepted/);
    api.setFault(null);
    fireEvent.press(screen.getByLabelText('Back'));
    await openScreen('Sync', undefined);
    return api;
  }

  test('is corrected and sent again from Sync', async () => {
    const api = await renderRejection();

    await pressControl(/^Open/);
    await pressControl('Edit What happened');
    typeAnswer('Concern', 'Dry cough');
    await finishNote();

    await screen.findByText('Waiting for a clinician to sign');
    expect(api.records.encounters).toMatchObject([
      { status: 'submitted', answers: { concern: 'Dry cough' } },
    ]);
  });

  test('becomes a draft again when it is removed from Sync', async () => {
    await renderRejection();

    await pressControl(/^Remove/);
    await pressDialogButton('Remove without uploading?', 'Remove');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /Alvarez, Rosa.*Draft/ })).toBeOnTheScreen();
  });
});

test('shows a draft read-only while the organization is suspended', async () => {
  const { services } = await renderUploadedDraft();

  await act(async () => services.subscriptionStatus.forceState('suspended'));

  expect(await screen.findByText('New cough')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Concern')).toBeNull();
});

test('discards a draft after a confirmation', async () => {
  const { api } = await renderUploadedDraft();

  await pressControl('Discard draft');
  await pressControl('Discard');

  await waitFor(() => expect(api.records.encounters).toEqual([]));
  await waitFor(() => expect(screen.queryAllByText('Your drafts').length).toBe(0));
});

test('removes a draft from Home once its note is signed', async () => {
  const { api } = await renderUploadedDraft();
  await pressControl('Back');
  await screen.findByText('Your drafts');

  changeOnServer(api, buildSignature());
  api.sockets.emit('patient:changed', { patientId: PATIENT.id });

  await waitFor(() => expect(screen.queryAllByText('Your drafts').length).toBe(0));
});
