import type { Page } from '@playwright/test';

import type { ApiClient } from '@/lib/api/client';

import { addPatient, findPatientId, openChart } from './steps/patients';
import { getCriticalPrompt, openVitalsCapture, saveReading } from './steps/vitals';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, restartApp } from './support/network';
import { skipPinStep, submitSignInForm } from './support/signIn';

/** From "Take vitals". Ends on the chart. */
async function saveOxygenReading(page: Page): Promise<void> {
  await saveReading(page, { type: 'spo2', value: '93' });
  await page.getByRole('button', { name: 'Done' }).click();
}

function getOxygenTile(page: Page) {
  return page.getByRole('radio', { name: 'Oxygen saturation · 93 %' });
}

async function fetchReadings(api: ApiClient) {
  const patientId = await findPatientId(api, 'Alvarez');
  return (await api.get('/vitals', { query: { patientId } })).items;
}

test(
  'shows a reading saved in airplane mode as pending, and syncs it after reconnecting',
  { tag: '@acceptance-11' },
  async ({ organization, openApp, createApi }) => {
    const [caregiver] = organization.caregivers;
    const api = await createApi(caregiver);
    const page = await openApp(caregiver);
    await addPatient(page);
    await goOffline(page);
    await openVitalsCapture(page);

    await saveOxygenReading(page);

    await expect(getOxygenTile(page)).toContainText('Pending');
    expect(await fetchReadings(api)).toEqual([]);

    await goOnline(page);

    await expect(getOxygenTile(page)).not.toContainText('Pending');
    expect(await fetchReadings(api)).toMatchObject([{ value: 93, takenBy: caregiver.id }]);
  },
);

test('keeps a pending reading through a restart while offline', async ({
  organization,
  openApp,
  createApi,
}) => {
  const [caregiver] = organization.caregivers;
  const api = await createApi(caregiver);
  const page = await openApp(caregiver);
  await addPatient(page);
  await openVitalsCapture(page);
  await goOffline(page);
  await saveOxygenReading(page);

  await restartApp(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: '1 reading waiting to upload' }).click();
  await expect(page.getByText('SpO₂ 93 %')).toBeVisible();
  await goOnline(page);
  await expect(page.getByRole('heading', { name: 'Nothing to upload' })).toBeVisible();
  expect(await fetchReadings(api)).toHaveLength(1);
});

test.describe('with the unit’s charts', () => {
  test.use({ organizationOptions: { demo: true } });

  test('prompts for an offline critical reading, and offers the telephone', async ({
    organization,
    openApp,
  }) => {
    const page = await openApp(organization.caregivers[0]);
    await openChart(page, 'Alvarez, Rosa');
    await openVitalsCapture(page);
    await goOffline(page);

    await saveReading(page, { type: 'spo2', value: '82' });
    await getCriticalPrompt(page).getByRole('button', { name: 'Request clinician' }).click();

    await expect(page.getByRole('dialog', { name: 'No connection – call by phone?' })).toBeVisible();
  });
});

test('stores the true time of a reading from a device that is three hours slow', async ({
  organization,
  openSignedOutApp,
  createApi,
}) => {
  const [caregiver] = organization.caregivers;
  const page = await openSignedOutApp();
  await page.clock.setSystemTime(Date.now() - 3 * 3_600_000);
  await submitSignInForm(page, caregiver.email, organization.password);
  await skipPinStep(page);
  await addPatient(page);
  await openVitalsCapture(page);

  await saveReading(page, { type: 'spo2', value: '93' });

  await expect(page.getByText('On the chart')).toBeVisible();
  const [reading] = await fetchReadings(await createApi(caregiver));
  expect(Math.abs(Date.now() - Date.parse(reading?.takenAt ?? ''))).toBeLessThan(60_000);
});

test('shows a pending reading as the latest after an offline start on a device that is three hours slow', async ({
  organization,
  openSignedOutApp,
}) => {
  const page = await openSignedOutApp();
  await page.clock.setSystemTime(Date.now() - 3 * 3_600_000);
  await submitSignInForm(page, organization.caregivers[0].email, organization.password);
  await skipPinStep(page);
  await addPatient(page);
  await openVitalsCapture(page);
  await saveReading(page, { type: 'spo2', value: '98' });
  await expect(page.getByText('On the chart')).toBeVisible();
  await Promise.all([page.waitForRequest(/chart-downloads/), restartApp(page)]);
  await page.waitForRequest(/ownDrafts/);
  await goOffline(page);
  await restartApp(page);
  await openChart(page, 'Alvarez, Rosa');
  await openVitalsCapture(page);

  await saveOxygenReading(page);

  await expect(getOxygenTile(page)).toContainText('Pending');
});
