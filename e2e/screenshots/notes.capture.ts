import { openChart } from '../steps/patients';
import { captureScreen, expect, test } from '../support/screenshots';

test('signing a note', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await page.getByRole('button', { name: /Dubois, Henri.*note to sign/ }).click();
  await page
    .getByRole('textbox', { name: 'Assessment' })
    .fill('Fever and crackles. Likely aspiration pneumonia.');
  await page.getByRole('textbox', { name: 'Plan' }).fill('Chest film today. Vitals every 4 hours.');
  await captureScreen(page, 'note-form');

  await page.getByRole('button', { name: 'Sign note' }).click();
  await captureScreen(page, 'note-confirm');

  await page.getByRole('button', { name: 'Sign', exact: true }).click();
  await expect(page.getByText('Signed by Priya Nair, NP')).toBeVisible();
  await captureScreen(page, 'note-signed');
});

test('submitting a new encounter', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, 'Alvarez, Rosa');
  await page.getByRole('button', { name: 'New encounter' }).click();
  await page
    .getByRole('textbox', { name: 'What has changed?' })
    .fill('Short of breath since 1:40 AM, new cough.');
  await captureScreen(page, 'note-new');

  await page.getByRole('button', { name: 'Submit for signing' }).click();
  await expect(page.getByText('Waiting for a clinician to sign')).toBeVisible();
  await captureScreen(page, 'note-submitted');
});
