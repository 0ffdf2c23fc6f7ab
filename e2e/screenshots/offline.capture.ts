import type { Page } from '@playwright/test';

import { pressButton } from '../steps/controls';
import { getOfflineBanner, getPhoneSheet, waitForDownload } from '../steps/offline';
import { getPatientRow, openChart, openPatientsTab } from '../steps/patients';
import { openVitalsCapture, saveReading } from '../steps/vitals';
import { goOffline, restartApp } from '../support/network';
import { captureScreen, expect, test } from '../support/screenshots';
import { API_URL } from '../support/servers';

const PATIENT_NAME = 'Alvarez, Rosa';

async function restartOffline(page: Page): Promise<void> {
  await waitForDownload(page);
  await goOffline(page);
  await restartApp(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Calls cannot ring' })).toBeVisible();
}

test('offline start', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await restartOffline(page);
  await captureScreen(page, 'offline-home');

  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await saveReading(page, { type: 'spo2', value: '88' });
  await pressButton(page, 'Done');
  await expect(getOfflineBanner(page)).toContainText('1 reading will upload');
  await captureScreen(page, 'offline-chart');

  await pressButton(page, 'Request clinician');
  await expect(getPhoneSheet(page)).toBeVisible();
  await captureScreen(page, 'offline-call-by-phone');

  await restartApp(page);
  await openPatientsTab(page);
  await expect(getPatientRow(page, PATIENT_NAME)).toBeVisible();
  await captureScreen(page, 'offline-patients');

  await page.getByRole('searchbox').fill('Xavier');
  await expect(page.getByRole('heading', { name: 'No matching patients' })).toBeVisible();
  await captureScreen(page, 'offline-no-match');

  await pressButton(page, 'Add');
  await page.getByLabel('First name').fill('Edith');
  await captureScreen(page, 'offline-patient-form');
});

test('a chart that is not on the device', async ({ organization, openApp, createApi }) => {
  const api = await createApi(organization.admin);
  const facilityId = organization.facility.id;
  await api.post('/patients', {
    body: {
      facilityId,
      givenName: 'Edith',
      familyName: 'Abbott',
      birthDate: '1938-07-21',
      sex: 'female',
      mrn: '30112',
      allergies: ['Sulfa'],
      codeStatus: 'full_code',
      // The background download leaves out a discharged patient's chart.
      status: 'discharged',
    },
  });
  const page = await openApp(organization.caregivers[0]);
  await restartOffline(page);

  await openChart(page, 'Abbott, Edith');
  await expect(page.getByText('This chart is not on this device')).toBeVisible();
  await captureScreen(page, 'offline-chart-not-saved');
});

test('dead Wi-Fi', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await waitForDownload(page);
  // A request that the handler does not continue hangs.
  await page.route(`${API_URL}/**`, () => undefined);

  await openChart(page, PATIENT_NAME);
  await expect(page.getByRole('alert').filter({ hasText: 'Connecting' })).toBeVisible();
  await captureScreen(page, 'slow-chart');

  await pressButton(page, 'Request clinician');
  await page.getByLabel('Reason', { exact: true }).fill('Short of breath');
  await pressButton(page, 'Send request');
  await expect(getPhoneSheet(page)).toBeVisible();
  await captureScreen(page, 'slow-call-by-phone');
});

test('offline start of a clinician', async ({ organization, openApp }) => {
  const page = await openApp(organization.clinicians[0]);
  await restartOffline(page);
  await captureScreen(page, 'offline-home-clinician');
});

test.describe('a suspended organization', () => {
  test.use({ organizationOptions: { demo: true, status: 'suspended' } });

  test('offline patient list', async ({ organization, openApp }) => {
    const page = await openApp(organization.caregivers[0]);
    await restartOffline(page);
    await openPatientsTab(page);
    await expect(getPatientRow(page, PATIENT_NAME)).toBeVisible();
    await captureScreen(page, 'offline-patients-suspended');
  });
});
