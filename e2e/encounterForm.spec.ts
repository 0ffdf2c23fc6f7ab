import type { Page } from '@playwright/test';
import type { FormDefinition } from '@tendline/clinical-rules';

import type { Encounter } from '@/lib/api/types';

import { getButton, pressButton } from './steps/controls';
import {
  expectDraftSaved,
  fetchEncounters,
  pickAnswer,
  publishTemplate,
  startEncounter,
  submitNote,
  typeAnswer,
} from './steps/forms';
import { addPatient, findPatientId } from './steps/patients';
import { openVitalsCapture, saveReading } from './steps/vitals';
import { test as baseTest, expect } from './support/fixtures';
import { goOffline, goOnline, restartApp } from './support/network';

const FALL_FORM: FormDefinition = {
  sections: [
    { key: 'event', title: 'What happened' },
    { key: 'findings', title: 'Findings' },
  ],
  fields: [
    { key: 'fall', sectionKey: 'event', label: 'Fall?', type: 'yesno', required: true },
    {
      key: 'site',
      sectionKey: 'event',
      label: 'Injury site',
      type: 'text',
      required: true,
      showIf: { fieldKey: 'fall', op: 'eq', value: true },
    },
    {
      key: 'spo2',
      sectionKey: 'findings',
      label: 'Oxygen',
      type: 'vitals',
      vitalType: 'spo2',
      required: false,
    },
    { key: 'remarks', sectionKey: 'findings', label: 'Remarks', type: 'text', required: false },
  ],
};

/** A caregiver has opened the fall form for a new patient. */
const test = baseTest.extend<{ bedside: { page: Page; fetchStoredEncounters: () => Promise<Encounter[]> } }>({
  bedside: async ({ organization, openApp, createApi }, use) => {
    await publishTemplate(await createApi(organization.admin), 'Fall check', FALL_FORM);
    const [caregiver] = organization.caregivers;
    const page = await openApp(caregiver);
    await addPatient(page);
    await startEncounter(page, 'Fall check');
    const api = await createApi(caregiver);
    const patientId = await findPatientId(api, 'Alvarez');
    await use({ page, fetchStoredEncounters: () => fetchEncounters(api, patientId) });
  },
});

test(
  'neither requires nor stores the injury site without a fall',
  { tag: '@acceptance-06' },
  async ({ bedside }) => {
    const { page, fetchStoredEncounters } = bedside;
    await pickAnswer(page, 'Fall?', 'Yes');
    await pressButton(page, 'Next section');
    await expect(page.getByText('Answer this to continue')).toBeVisible();
    await typeAnswer(page, 'Injury site', 'Left hip');

    await pickAnswer(page, 'Fall?', 'No');
    await expect(page.getByRole('textbox', { name: 'Injury site' })).toBeHidden();
    await pressButton(page, 'Next section');
    await submitNote(page);

    await expect(page.getByText('Waiting for a clinician to sign')).toBeVisible();
    const [encounter] = await fetchStoredEncounters();
    expect(encounter?.status).toBe('submitted');
    expect(encounter?.answers).toEqual({ fall: false });
  },
);

test('resumes a draft at its section after a restart without a network', async ({ bedside: { page } }) => {
  await goOffline(page);
  await pickAnswer(page, 'Fall?', 'No');
  await pressButton(page, 'Next section');
  await typeAnswer(page, 'Remarks', 'Steady with her walker');
  await expectDraftSaved(page);

  await restartApp(page);
  await pressButton(page, /Alvarez, Rosa.*Fall check/);

  await expect(page.getByRole('textbox', { name: 'Remarks' })).toHaveValue('Steady with her walker');
});

test('adds a reading saved from the chart to the open draft', async ({ bedside }) => {
  const { page, fetchStoredEncounters } = bedside;
  await pickAnswer(page, 'Fall?', 'No');
  await pressButton(page, 'Back');

  await openVitalsCapture(page);
  await saveReading(page, { type: 'hr', value: '88' });
  await pressButton(page, 'Done');
  await pressButton(page, 'New encounter');
  await pressButton(page, /^Fall check.*Edited/);
  await pressButton(page, 'Next section');
  await pressButton(page, 'Review');

  await expect(page.getByText('Pulse 88 bpm')).toBeVisible();
  await expect
    .poll(fetchStoredEncounters)
    .toMatchObject([{ status: 'draft', vitals: [{ type: 'hr', value: 88 }] }]);
});

test('uploads a note submitted offline once, with its reading', async ({ bedside }) => {
  const { page, fetchStoredEncounters } = bedside;
  await goOffline(page);
  await pickAnswer(page, 'Fall?', 'No');
  await pressButton(page, 'Next section');
  await pressButton(page, 'Take a reading for Oxygen');
  await page.getByRole('textbox', { name: 'Oxygen saturation in' }).fill('95');
  await pressButton(page, 'Save reading');
  await submitNote(page);
  await expect(page.getByText('Submitted, waiting to upload')).toBeVisible();
  await restartApp(page);
  const pendingRow = getButton(page, /Alvarez, Rosa.*Waiting to upload/);
  await expect(pendingRow).toBeVisible();

  await goOnline(page);

  await expect(pendingRow).toBeHidden();
  expect(await fetchStoredEncounters()).toMatchObject([
    { status: 'submitted', answers: { fall: false, spo2: { value: 95 } }, vitals: [{ value: 95 }] },
  ]);
});
