import { act, screen, waitFor } from '@testing-library/react-native';

import { buildClinician, buildOrganization, buildPatient, buildReading } from '@/test/builders';
import { buildSignature, buildTemplate } from '@/test/encounterBuilders';
import { openScreen, pressControl, renderApp, restartApp } from '@/test/renderApp';
import { renderNote, typeNoteText } from '@/test/renderNote';
import { finishNote, pressSavingButton } from '@/test/renderNoteForm';
import { submitValue, typeValue } from '@/test/renderVitals';
import { buildContent, buildField } from '@/test/templateBuilders';

async function writeConclusion() {
  await pressControl('Assessment and plan', 'tab');
  await typeNoteText('Assessment', 'Hypoxia.');
  await typeNoteText('Plan', 'Oxygen at 2 L.');
}

async function signNote() {
  await pressControl('Sign note');
  await pressSavingButton('Sign');
}

test('opening a submitted note starts its review', async () => {
  const { encounter } = await renderNote();

  await waitFor(() => expect(encounter.status).toBe('in_review'));
});

test('names the colleague who has the note in review', async () => {
  await renderNote({ status: 'in_review', clinicianId: 'colleague-1', reviewerName: 'Marcus Hale' });

  expect(screen.getByText('In review with Marcus Hale')).toBeOnTheScreen();
});

test('a tablet shows answers and readings beside the plan', async () => {
  const vitals = [buildReading({ value: 82, flag: 'critical' })];
  await renderNote({ answers: { concern: 'Short of breath' }, vitals }, { device: 'tablet' });

  expect(screen.getByText('Short of breath')).toBeOnTheScreen();
  expect(screen.getByText('SpO₂ 82 %')).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan')).toBeOnTheScreen();
});

test("a call's note without answers opens on assessment and plan", async () => {
  const user = buildClinician();
  await renderNote({ status: 'draft', callRequestId: 'call-1', clinicianId: user.id }, { user });

  expect(screen.getByLabelText('Plan')).toBeOnTheScreen();
});

test('signs a corrected answer with the assessment and plan', async () => {
  const { encounter } = await renderNote({ answers: { concern: 'Cough' } });
  await pressControl('Edit At the bedside');
  await typeNoteText('What has changed?', 'Cough and fever');
  await pressControl('Done');
  await writeConclusion();

  await signNote();

  expect(await screen.findByText('Signed by Priya Nair, NP')).toBeOnTheScreen();
  expect(encounter).toMatchObject({
    answers: { concern: 'Cough and fever' },
    assessment: 'Hypoxia.',
    plan: 'Oxygen at 2 L.',
  });
});

test('signs their own new encounter', async () => {
  const patient = buildPatient();
  const template = buildTemplate();
  const { api } = await renderApp({ user: buildClinician(), patients: [patient], templates: [template] });
  await openScreen('EncounterForm', {
    encounterId: 'note-1',
    patientId: patient.id,
    templateId: template.id,
    isNew: true,
  });
  await finishNote('Assessment and plan');
  await writeConclusion();

  await signNote();

  await screen.findByText('Signed by Priya Nair, NP');
  expect(api.records.encounters).toMatchObject([{ id: 'note-1', plan: 'Oxygen at 2 L.' }]);
});

test("does not sign before the patient's reading has uploaded", async () => {
  const { api, encounter } = await renderNote();
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /vitals' });
  await openScreen('VitalsCapture', { patientId: encounter.patientId, type: 'spo2' });
  await screen.findByRole('button', { name: 'Save reading' });
  await submitValue('Oxygen saturation', '96');
  await waitFor(() => expect(api.getRequests('POST /vitals')).not.toHaveLength(0));
  await pressControl('Back');
  await writeConclusion();

  await signNote();

  await screen.findByText(/^Your signature could not be confirmed/);
  expect(encounter.signedAt).toBeNull();
});

test('asks for a missing plan', async () => {
  await renderNote();
  await pressControl('Assessment and plan', 'tab');
  await typeNoteText('Assessment', 'Hypoxia.');

  await pressControl('Sign note');

  expect(await screen.findByText('Write a plan before you sign')).toBeOnTheScreen();
});

describe('with a required question that has no answer', () => {
  async function renderIncompleteNote() {
    const fields = buildTemplate().fields.map((field) => ({ ...field, required: true }));
    const environment = await renderNote({}, { template: buildTemplate({ fields }) });
    await writeConclusion();
    return environment;
  }

  test('signing opens the question', async () => {
    await renderIncompleteNote();

    await pressControl('Sign note');

    expect(await screen.findByText('Answer this to continue')).toBeOnTheScreen();
  });

  test("someone else's answer removes the error", async () => {
    const { changeNote } = await renderIncompleteNote();
    await pressControl('Sign note');
    await screen.findByText('Answer this to continue');

    await changeNote({ revision: 2, answers: { concern: 'Cough' } });

    await screen.findByDisplayValue('Cough');
    await waitFor(() => expect(screen.queryByText('Answer this to continue')).not.toBeOnTheScreen());
  });
});

test('a change that arrives during the confirmation takes its place', async () => {
  const { changeNote } = await renderNote();
  await writeConclusion();
  await pressControl('Sign note');
  await screen.findByText('Sign this note?');

  await changeNote({ revision: 2, answers: { concern: 'Now has chest pain' } });

  expect(await screen.findByText('Now has chest pain')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign' })).toBeNull();
});

test('still reports an unread change after a restart', async () => {
  const { services, encounter, changeNote } = await renderNote();
  await writeConclusion();
  await changeNote({ revision: 2, answers: { concern: 'Now has chest pain' } });
  await screen.findByText(/^1 change by someone else/);
  await screen.findByText('Saved');

  await restartApp(services);
  await openScreen('Encounter', { encounterId: encounter.id });

  expect(await screen.findByText(/^1 change by someone else/)).toBeOnTheScreen();
});

test('goes from the changes straight to the confirmation', async () => {
  const { changeNote } = await renderNote();
  await writeConclusion();
  await changeNote({ revision: 2, answers: { concern: 'Now has chest pain' } });
  await screen.findByText(/^1 change by someone else/);
  await pressControl('Sign note');

  await pressControl('I have read them');

  expect(await screen.findByText('Sign this note?')).toBeOnTheScreen();
});

test('keeps a section open on Back while a typed reading is not saved', async () => {
  const fields = [buildField('spo2', { label: 'Oxygen', type: 'vitals', vitalType: 'spo2' })];
  await renderNote({}, { template: buildTemplate(buildContent(fields)) });
  await pressControl('Edit What happened');
  await pressControl('Take a reading for Oxygen');
  typeValue('Oxygen saturation', '95');

  await pressControl('Back');

  expect(await screen.findByText('Save or cancel this reading first')).toBeOnTheScreen();
});

test('keeps the text after a revision conflict', async () => {
  const { encounter } = await renderNote({ status: 'in_review' });
  await writeConclusion();
  encounter.revision = 2;

  await signNote();

  expect(await screen.findByText(/^Not signed: the note changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Oxygen at 2 L.');
});

test('shows the signed note when only the response was lost', async () => {
  const { api, encounter } = await renderNote({ status: 'in_review' });
  await writeConclusion();
  api.setFault({ type: 'drop_response', requestPrefix: 'POST' });

  await signNote();

  expect(await screen.findByText('Signed by Priya Nair, NP')).toBeOnTheScreen();
  expect(api.getRequests(`POST /encounters/${encounter.id}/sign`)).toHaveLength(1);
});

test('says that signing needs a connection', async () => {
  const { services } = await renderNote();
  await writeConclusion();

  await act(async () => services.connectivity.setIsConnected(false));

  expect(await screen.findByText(/^Signing needs a connection/)).toBeOnTheScreen();
});

test('keeps the text across a restart', async () => {
  const { services, encounter } = await renderNote();
  await writeConclusion();
  await screen.findByText('Saved');

  await restartApp(services);
  await openScreen('Encounter', { encounterId: encounter.id });

  expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Oxygen at 2 L.');
});

test('keeps the text readable when a colleague signs first', async () => {
  const { changeNote } = await renderNote();
  await writeConclusion();

  await changeNote({ ...buildSignature(), revision: 2 });

  expect(await screen.findByText('Your text below is not part of this note')).toBeOnTheScreen();
  expect(screen.getByText('Oxygen at 2 L.')).toBeOnTheScreen();
});

test('cannot sign while the organization is suspended', async () => {
  await renderNote({}, { organization: buildOrganization({ status: 'suspended' }) });

  await pressControl('Assessment and plan', 'tab');

  expect(await screen.findByRole('button', { name: 'Sign note', disabled: true })).toBeOnTheScreen();
});
