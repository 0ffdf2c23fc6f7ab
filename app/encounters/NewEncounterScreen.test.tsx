import { fireEvent, screen } from '@testing-library/react-native';

import { buildPatient } from '@/test/builders';
import { buildTemplate } from '@/test/encounterBuilders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';

async function renderNewEncounter() {
  const patient = buildPatient();
  const otherPatient = buildPatient({ givenName: 'Walter', familyName: 'Bennett' });
  const environment = await renderApp({ patients: [patient, otherPatient], templates: [buildTemplate()] });
  await openScreen('NewEncounter', { patientId: patient.id });
  fireEvent.changeText(await screen.findByLabelText('What has changed?'), 'New cough');
  return { ...environment, patient, otherPatient };
}

test('submits the answers for a clinician to sign', async () => {
  const { api } = await renderNewEncounter();

  await pressControl('Submit for signing');

  expect(await screen.findByText('Waiting for a clinician to sign')).toBeOnTheScreen();
  expect(api.records.encounters).toMatchObject([{ status: 'submitted', answers: { concern: 'New cough' } }]);
});

test('refuses a note without an answer', async () => {
  await renderNewEncounter();
  fireEvent.changeText(screen.getByLabelText('What has changed?'), ' ');

  await pressControl('Submit for signing');

  expect(await screen.findByText('Write at least one answer before you submit.')).toBeOnTheScreen();
});

test('creates one encounter when a failed submission is retried', async () => {
  const { api } = await renderNewEncounter();
  api.setFault({ type: 'disconnect', requestPrefix: 'POST /encounters/' });
  await pressControl('Submit for signing');
  await screen.findByText(/Tendline cannot be reached/);
  api.setFault(null);

  await pressControl('Submit for signing');

  await screen.findByText('Waiting for a clinician to sign');
  expect(api.records.encounters).toHaveLength(1);
});

describe('after a submission whose response was lost', () => {
  async function renderLostResponse() {
    const environment = await renderNewEncounter();
    const { api, patient } = environment;
    api.setFault({ type: 'disconnect', requestPrefix: 'POST /encounters/' });
    await pressControl('Submit for signing');
    await screen.findByText(/Tendline cannot be reached/);

    function announceSubmission() {
      for (const encounter of api.records.encounters) {
        Object.assign(encounter, { status: 'submitted', answers: { concern: 'New cough' } });
      }
      api.sockets.emit('patient:changed', { patientId: patient.id });
    }
    return { ...environment, announceSubmission };
  }

  test('shows the note as submitted once the chart has it', async () => {
    const { announceSubmission } = await renderLostResponse();

    announceSubmission();

    expect(await screen.findByText('Waiting for a clinician to sign')).toBeOnTheScreen();
    expect(screen.queryByText('Your text below is not part of this note')).toBeNull();
  });

  test('keeps a later edit readable beside the note', async () => {
    const { announceSubmission } = await renderLostResponse();
    fireEvent.changeText(screen.getByLabelText('What has changed?'), 'New cough and fever');

    announceSubmission();

    expect(await screen.findByText('Your text below is not part of this note')).toBeOnTheScreen();
    expect(screen.getByText('New cough and fever')).toBeOnTheScreen();
  });

  test("starts the patient's next note empty", async () => {
    const { announceSubmission, patient } = await renderLostResponse();
    await pressControl('Back');
    announceSubmission();
    await openScreen('PatientChart', { patientId: patient.id });
    await pressControl('Notes', 'tab');
    await screen.findByText('To be signed');

    await pressControl('New encounter');

    expect(await screen.findByLabelText('What has changed?')).toHaveDisplayValue('');
  });
});

test("resumes an unsent draft from the chart's notes", async () => {
  const { patient } = await renderNewEncounter();
  await pressControl('Back');

  await openScreen('PatientChart', { patientId: patient.id });
  await pressControl('Notes', 'tab');
  await pressControl(/Unsent draft/);

  expect(await screen.findByLabelText('What has changed?')).toHaveDisplayValue('New cough');
});

test("does not carry a draft into another patient's note", async () => {
  const { otherPatient } = await renderNewEncounter();

  await openScreen('NewEncounter', { patientId: otherPatient.id });

  await screen.findByText(/Bennett, Walter/);
  expect(screen.getByLabelText('What has changed?')).toHaveDisplayValue('');
});
