import { randomUUID } from 'node:crypto';

import { createPatient } from '../steps/calls';
import { getButton, pressButton } from '../steps/controls';
import { getNoteInput, openNotePane, signNote, writeConclusion } from '../steps/notes';
import { findPatientId, openChart } from '../steps/patients';
import { goOffline, goOnline } from '../support/network';
import { setOrganizationStatus } from '../support/organizations';
import { captureScreen, expect, test } from '../support/screenshots';

const CONCLUSION = {
  assessment: 'Mechanical fall with a bruised left hip. No head strike, and no sign of a fracture.',
  plan: 'Acetaminophen 650 mg every 6 hours as needed. Neuro checks every 4 hours for a day.',
};
const SUBMITTED_NOTE_NAME = /Fischer, Irene.*Waiting/;

test('reviewing and signing a submitted note', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await pressButton(page, SUBMITTED_NOTE_NAME);
  await openNotePane(page, 'Findings');
  await captureScreen(page, 'note-findings');

  await getButton(page, /^Edit /)
    .first()
    .click();
  await captureScreen(page, 'note-edit-answers');
  await pressButton(page, 'Done');

  await openNotePane(page, 'Assessment and plan');
  await pressButton(page, 'Sign note');
  await captureScreen(page, 'note-incomplete');

  await writeConclusion(page, CONCLUSION);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await captureScreen(page, 'note-conclusion');

  await goOffline(page);
  await expect(page.getByText(/^Signing needs a connection/)).toBeVisible();
  await captureScreen(page, 'note-offline');
  await goOnline(page);

  await page.route('**/sign', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Sign note');
  await captureScreen(page, 'note-confirm');
  await pressButton(page, 'Sign');
  await expect(page.getByText(/^Your signature could not be confirmed/)).toBeVisible();
  await captureScreen(page, 'note-unconfirmed');

  await signNote(page, CONCLUSION);
  await captureScreen(page, 'note-signed');

  await page.route('**/pdf', (route) => route.abort());
  await pressButton(page, 'Share PDF');
  await expect(page.getByText(/^Sharing a PDF needs a connection/)).toBeVisible();
  await captureScreen(page, 'note-share-offline');
});

test('a note that someone else changes', async ({ openApp, organization, createApi }) => {
  const caregiverApi = await createApi(organization.caregivers[0]);
  const colleagueApi = await createApi(organization.clinicians[1]);
  const patientId = await createPatient(caregiverApi, organization, { familyName: 'Moreno', mrn: '30077' });
  const id = randomUUID();
  await caregiverApi.post('/encounters', { body: { id, patientId } });
  await caregiverApi.post('/vitals', { body: { patientId, type: 'spo2', value: 84 } });
  const { revision } = await caregiverApi.post('/encounters/{id}/submit', {
    path: { id },
    body: { revision: 1, answers: { concern: 'New cough since supper.' } },
  });
  const caregiverPage = await openApp(organization.caregivers[0]);
  await openChart(caregiverPage, 'Moreno, Rosa');
  await caregiverPage.getByRole('tab', { name: 'Notes' }).click();
  await pressButton(caregiverPage, /General visit/);
  await expect(caregiverPage.getByText('Waiting for a clinician to sign')).toBeVisible();
  await captureScreen(caregiverPage, 'note-submitted');

  await colleagueApi.post('/encounters/{id}/review', { path: { id } });
  await expect(caregiverPage.getByText(/^In review with/)).toBeVisible();
  await captureScreen(caregiverPage, 'note-in-review');

  const page = await openApp(organization.clinicians[0]);
  await getButton(page, /Moreno, Rosa/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notes-to-sign');
  await pressButton(page, /Moreno, Rosa/);
  await writeConclusion(page, CONCLUSION);
  const answers = {
    concern: 'New cough and chest pain since supper.',
    findings: 'Crackles at the left base.',
  };
  await colleagueApi.patch('/encounters/{id}', { path: { id }, body: { revision, answers } });
  await expect(getButton(page, 'See changes')).toBeVisible();
  await captureScreen(page, 'note-changed');

  await pressButton(page, 'See changes');
  await captureScreen(page, 'note-changes');
  await pressButton(page, 'I have read them');

  await colleagueApi.post('/encounters/{id}/sign', {
    path: { id },
    body: { revision: revision + 1, assessment: 'Possible pneumonia.', plan: 'Chest film today.' },
  });
  await expect(page.getByText('Your text below is not part of this note')).toBeVisible();
  await captureScreen(page, 'note-signed-by-colleague');
  await captureScreen(caregiverPage, 'note-signed-caregiver');
});

test('amending a note', async ({ openApp, organization, createApi }) => {
  const page = await openApp(organization.clinicians[0]);
  await pressButton(page, SUBMITTED_NOTE_NAME);
  await signNote(page, CONCLUSION);
  await pressButton(page, 'Amend');
  await getNoteInput(page, 'Reason for the amendment').fill('Lower dose because of her weight.');
  await pressButton(page, 'Review amendment');
  await captureScreen(page, 'amend-unchanged');
  await pressButton(page, 'Keep editing');

  await getNoteInput(page, 'Plan').fill(CONCLUSION.plan.replace('650 mg every 6', '500 mg every 8'));
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await captureScreen(page, 'amend-form');

  await pressButton(page, 'Back');
  await captureScreen(page, 'amend-unsigned');
  await pressButton(page, 'Resume');

  const colleagueApi = await createApi(organization.clinicians[1]);
  const { items } = await colleagueApi.get('/encounters', {
    query: { patientId: await findPatientId(colleagueApi, 'Fischer') },
  });
  const path = { id: items.find(({ assessment }) => assessment === CONCLUSION.assessment)?.id ?? '' };
  const { answers } = await colleagueApi.get('/encounters/{id}', { path });
  const assessment = CONCLUSION.assessment.replace('no sign of a fracture', 'the X-ray shows no fracture');
  await colleagueApi.post('/encounters/{id}/amend', {
    path,
    body: { ...CONCLUSION, id: randomUUID(), reason: 'The X-ray result arrived.', answers, assessment },
  });
  await expect(page.getByText(/amended this note meanwhile/)).toBeVisible();
  await captureScreen(page, 'amend-superseded');

  await pressButton(page, 'Review amendment');
  await captureScreen(page, 'amend-confirm');

  await pressButton(page, 'Sign amendment');
  await expect(page.getByText('Amended by Priya Nair, NP')).toBeVisible();
  await captureScreen(page, 'note-amended');

  await pressButton(page, /Version history/);
  await expect(page.getByRole('heading', { name: 'Version 3' })).toBeVisible();
  await captureScreen(page, 'note-history');

  await pressButton(page, 'Open version 1');
  await expect(page.getByText('Superseded: this is version 1')).toBeVisible();
  await captureScreen(page, 'note-superseded');
});

test('a note in a suspended organization', async ({ openApp, organization }) => {
  await setOrganizationStatus(organization, 'suspended');
  const page = await openApp(organization.clinicians[0]);
  await pressButton(page, SUBMITTED_NOTE_NAME);
  await openNotePane(page, 'Assessment and plan');

  await captureScreen(page, 'note-suspended');
});
