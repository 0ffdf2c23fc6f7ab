import { fireEvent, screen } from '@testing-library/react-native';

import type { Encounter, User } from '@/lib/api/types';
import { buildClinician, buildOrganization, buildPatient, buildReading, buildUser } from '@/test/builders';
import { buildEncounter, buildSignature, buildTemplate } from '@/test/encounterBuilders';
import { openScreen, pressControl, renderApp, restartApp } from '@/test/renderApp';

async function renderNote(user: User, overrides?: Partial<Encounter>, organization = buildOrganization()) {
  const patient = buildPatient();
  const encounter = buildEncounter(patient, overrides);
  const records = {
    organization,
    patients: [patient],
    encounters: [encounter],
    templates: [buildTemplate()],
  };
  const environment = await renderApp({ user, ...records });
  await openScreen('Encounter', { encounterId: encounter.id });
  await screen.findByText('Alvarez, Rosa · Born Mar 4, 1941');
  return { ...environment, encounter };
}

function writeAssessmentAndPlan() {
  fireEvent.changeText(screen.getByLabelText('Assessment'), 'Hypoxia.');
  fireEvent.changeText(screen.getByLabelText('Plan'), 'Oxygen at 2 L.');
}

async function signNote() {
  await pressControl('Sign note');
  await pressControl('Sign');
}

describe('a clinician', () => {
  test('reads the bedside answers and readings beside the form', async () => {
    await renderNote(buildClinician(), {
      answers: { concern: 'Short of breath' },
      vitals: [buildReading({ value: 82, flag: 'critical' })],
    });

    expect(screen.getByText('Short of breath')).toBeOnTheScreen();
    expect(screen.getByText('SpO₂ 82 %')).toBeOnTheScreen();
  });

  test('signs the assessment and plan', async () => {
    const { encounter } = await renderNote(buildClinician());
    writeAssessmentAndPlan();

    await signNote();

    expect(await screen.findByText('Signed by Priya Nair, NP')).toBeOnTheScreen();
    expect(encounter).toMatchObject({ assessment: 'Hypoxia.', plan: 'Oxygen at 2 L.' });
  });

  test('cannot sign without a plan', async () => {
    await renderNote(buildClinician());
    fireEvent.changeText(screen.getByLabelText('Assessment'), 'Hypoxia.');

    await pressControl('Sign note');

    expect(await screen.findByText('Write a plan before you sign')).toBeOnTheScreen();
  });

  test('signs the revision that was on screen when they pressed Sign note', async () => {
    const { api, encounter } = await renderNote(buildClinician());
    writeAssessmentAndPlan();
    await pressControl('Sign note');
    await screen.findByText('Sign this note?');
    Object.assign(encounter, { revision: 2, answers: { concern: 'Now has chest pain' } });
    api.sockets.emit('patient:changed', { patientId: encounter.patientId });
    await screen.findByText('Now has chest pain', { includeHiddenElements: true });

    await pressControl('Sign');
    await screen.findByText('Signed by Priya Nair, NP');

    expect(api.getRequests(`POST /encounters/${encounter.id}/sign`)).toMatchObject([
      { body: { revision: 1 } },
    ]);
  });

  test('keeps their text after a revision conflict', async () => {
    const { api } = await renderNote(buildClinician());
    api.setFault({ type: 'error', status: 409, code: 'revision_conflict', requestPrefix: 'POST' });
    writeAssessmentAndPlan();

    await signNote();

    expect(await screen.findByText(/This note changed while you were writing/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Plan')).toHaveDisplayValue('Oxygen at 2 L.');
  });

  test('finds their text again after a restart', async () => {
    const { services, encounter } = await renderNote(buildClinician());
    writeAssessmentAndPlan();
    await pressControl('Back');

    await restartApp(services);
    await openScreen('Encounter', { encounterId: encounter.id });

    expect(await screen.findByLabelText('Plan')).toHaveDisplayValue('Oxygen at 2 L.');
  });

  test('cannot sign while the organization is suspended', async () => {
    await renderNote(buildClinician(), {}, buildOrganization({ status: 'suspended' }));

    expect(await screen.findByRole('button', { name: 'Sign note', disabled: true })).toBeOnTheScreen();
  });

  test('cannot edit a signed note', async () => {
    await renderNote(buildClinician(), buildSignature());

    expect(screen.getByText('Chest film today.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign note' })).toBeNull();
  });
});

describe('a caregiver', () => {
  test('is not offered assessment and plan', async () => {
    await renderNote(buildUser());

    expect(screen.getByLabelText('What has changed?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Plan')).toBeNull();
  });

  test("is told that a visit's plan follows the signature", async () => {
    await renderNote(buildUser(), { callRequestId: 'call-1' });

    expect(screen.getByText(/The plan shows here once it is signed/)).toBeOnTheScreen();
  });

  test('does not see an unsigned plan', async () => {
    await renderNote(buildUser(), { status: 'in_review', plan: 'Undecided.' });

    expect(screen.getByText('Waiting for a clinician to sign')).toBeOnTheScreen();
    expect(screen.queryByText('Undecided.')).toBeNull();
  });

  test('keeps their text when the clinician signs first', async () => {
    const { api, encounter } = await renderNote(buildUser());
    fireEvent.changeText(screen.getByLabelText('What has changed?'), 'New cough');

    Object.assign(encounter, buildSignature());
    api.sockets.emit('patient:changed', { patientId: encounter.patientId });

    expect(await screen.findByText('Your text below is not part of this note')).toBeOnTheScreen();
    expect(screen.getByText('New cough')).toBeOnTheScreen();
  });
});
