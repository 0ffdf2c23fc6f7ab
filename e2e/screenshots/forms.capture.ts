import type { Page } from '@playwright/test';
import type { FormDefinition } from '@tendline/clinical-rules';

import { pressButton } from '../steps/controls';
import {
  expectDraftSaved,
  fetchEncounters,
  pickAnswer,
  publishTemplate,
  startEncounter,
  submitNote,
  tickAnswer,
  typeAnswer,
} from '../steps/forms';
import { findPatientId, openChart } from '../steps/patients';
import { getCriticalPrompt } from '../steps/vitals';
import { goOffline, goOnline } from '../support/network';
import { setOrganizationStatus } from '../support/organizations';
import { captureScreen, expect, test } from '../support/screenshots';

const BODY_SITES = [
  'Head',
  'Neck',
  'Shoulder',
  'Elbow',
  'Wrist',
  'Hand',
  'Back',
  'Sacrum',
  'Hip',
  'Thigh',
  'Knee',
  'Ankle',
  'Heel',
];
const COMMON = { sectionKey: 'skin', required: false };

const SKIN_FORM: FormDefinition = {
  sections: [{ key: 'skin', title: 'Skin' }],
  fields: [
    { ...COMMON, key: 'site', label: 'Where is it?', type: 'choice', options: BODY_SITES },
    { ...COMMON, key: 'noticedOn', label: 'First noticed', type: 'date' },
    { ...COMMON, key: 'width', label: 'Width', type: 'number', min: 0, max: 30, unit: 'cm' },
    {
      ...COMMON,
      key: 'depth',
      label: 'How deep does it go?',
      type: 'choice',
      options: [
        'Skin is intact, with redness that does not fade when pressed',
        'Shallow and open, or a blister',
        'Deeper than the skin',
      ],
    },
    { ...COMMON, key: 'remarks', label: 'Remarks', type: 'text', isMultiline: true },
  ],
};

async function startSkinCheck(page: Page): Promise<void> {
  await openChart(page, 'Alvarez, Rosa');
  await startEncounter(page, 'Skin check');
}

test('filling in a fall assessment', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, 'Alvarez, Rosa');
  await startEncounter(page, 'Fall assessment');
  await captureScreen(page, 'form-empty');

  await pickAnswer(page, 'Did the patient fall?', 'Yes');
  await pickAnswer(page, 'Did anyone see the fall?', 'No');
  await pickAnswer(page, 'How long could they have been on the floor?', 'Under 10 minutes');
  await expectDraftSaved(page);
  await captureScreen(page, 'form-branch');

  await pressButton(page, 'Next section');
  await expect(page.getByText('Answer this to continue')).toBeInViewport();
  await captureScreen(page, 'form-error');

  await typeAnswer(
    page,
    'Describe what you saw',
    'Found seated beside the bed at 1:50 AM. Alert, guarding the left hip.',
  );
  await pressButton(page, 'Next section');
  await tickAnswer(page, 'Injury site', 'Hip');
  await tickAnswer(page, 'Injury site', 'Arm or wrist');
  await expectDraftSaved(page);
  await captureScreen(page, 'form-multi');

  await pickAnswer(page, 'Did they hit their head?', 'Not known');
  await tickAnswer(page, 'Signs of a head injury', 'None seen');
  await pickAnswer(page, 'Do they take a blood thinner?', 'Yes');
  await pickAnswer(page, 'Alertness, compared with usual', 'As usual');
  await pressButton(page, 'Next section');
  await page.getByRole('radiogroup', { name: 'Blood pressure' }).getByRole('radio').first().click();
  await expectDraftSaved(page);
  await captureScreen(page, 'form-vitals');

  await pressButton(page, 'Take a reading for Oxygen saturation');
  await page.getByRole('textbox', { name: 'Oxygen saturation in' }).fill('82');
  await page.getByRole('button', { name: 'Save reading' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-reading');

  await pressButton(page, 'Save reading');
  await expect(getCriticalPrompt(page)).toBeVisible();
  await captureScreen(page, 'form-reading-critical');

  await pressButton(page, 'Not now');
  await pressButton(page, 'Next section');
  await pressButton(page, 'Review');
  await captureScreen(page, 'form-review');
  await page.getByRole('button', { name: 'Discard draft' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-review-end');

  await pressButton(page, 'Discard draft');
  await captureScreen(page, 'form-discard');

  await pressButton(page, 'Keep draft');
  await pressButton(page, 'Back');
  await pressButton(page, 'New encounter');
  await captureScreen(page, 'form-picker');

  await pressButton(page, /^Fall assessment.*Edited/);
  await goOffline(page);
  await pressButton(page, 'Submit for signing');
  await expect(page.getByText('Submitted, waiting to upload')).toBeVisible();
  await captureScreen(page, 'form-pending');

  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByText('Waiting to upload', { exact: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-chart-notes');
});

test.describe('a skin check', () => {
  test.beforeEach(async ({ organization, createApi }) => {
    await publishTemplate(await createApi(organization.admin), 'Skin check', SKIN_FORM);
  });

  test('with every kind of input, and on Home', async ({ openApp, organization }) => {
    const page = await openApp(organization.caregivers[0]);
    await startSkinCheck(page);
    await pressButton(page, /^Where is it/);
    await page.getByRole('radio', { name: 'Sacrum' }).click();
    await typeAnswer(page, 'Width', '2 x 3');
    await pickAnswer(page, 'How deep does it go?', 'Shallow and open, or a blister');
    await expectDraftSaved(page);
    await captureScreen(page, 'form-inputs');

    await page.reload();
    await page.getByRole('button', { name: /Skin check/ }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'form-home-drafts');
  });

  test('with a full disk', async ({ openApp, organization }) => {
    const page = await openApp(organization.caregivers[0]);
    await startSkinCheck(page);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
      };
    });
    await typeAnswer(page, 'Width', '2,5');
    await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
    await captureScreen(page, 'form-save-failed');
  });

  test('while the organization is suspended', async ({ openApp, organization }) => {
    const page = await openApp(organization.caregivers[0]);
    await startSkinCheck(page);
    await typeAnswer(page, 'Width', '2,5');
    await setOrganizationStatus(organization, 'suspended');
    // A return to the foreground fetches the organization again.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(page.getByText('2.5 cm')).toBeVisible();
    await captureScreen(page, 'form-read-only');
  });

  test('changed on another device', async ({ openApp, organization, createApi }) => {
    const [caregiver] = organization.caregivers;
    const page = await openApp(caregiver);
    const api = await createApi(caregiver);
    const patientId = await findPatientId(api, 'Alvarez');
    const fetchDraft = async () =>
      (await fetchEncounters(api, patientId)).find(({ templateName }) => templateName === 'Skin check');
    await startSkinCheck(page);
    await typeAnswer(page, 'Width', '2');
    await expect.poll(fetchDraft).toMatchObject({ answers: { width: 2 } });
    const { id = '', revision = 0 } = (await fetchDraft()) ?? {};

    await goOffline(page);
    await typeAnswer(page, 'Remarks', 'Dressing changed, no odor.');
    await submitNote(page);
    await api.patch('/encounters/{id}', {
      path: { id },
      body: { revision, answers: { width: 2, remarks: 'Edges are red and warm.' } },
    });
    await goOnline(page);
    await expect(page.getByText('Someone else answered this too')).toBeVisible();
    await captureScreen(page, 'form-conflict');

    await goOffline(page);
    await pressButton(page, 'Keep mine for Remarks');
    await api.post('/encounters/{id}/submit', { path: { id }, body: { revision: revision + 1 } });
    await goOnline(page);
    await expect(page.getByText('Your text below is not part of this note')).toBeVisible();
    await captureScreen(page, 'form-unsent-text');
  });
});
