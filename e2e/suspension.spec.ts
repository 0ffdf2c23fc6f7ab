import type { Page } from '@playwright/test';

import { addPatient, fillRequiredFields, openPatientsTab, savePatientForm } from './steps/patients';
import { expect, test } from './support/fixtures';
import { setOrganizationStatus } from './support/organizations';

const READ_ONLY_MESSAGE = 'Subscription inactive, contact your administrator';

/** The app then fetches the organization again. */
async function returnToForeground(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('keeps a form that a suspension refused, and saves it after reactivation', async ({
  organization,
  openApp,
}) => {
  const page = await openApp(organization.caregivers[0]);
  await openPatientsTab(page);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  const patient = { givenName: 'Mei', familyName: 'Chen', birthDate: '1948-09-02', mrn: '21003' };
  await fillRequiredFields(page, { ...patient, sex: 'Female' });

  await setOrganizationStatus(organization, 'suspended');
  await savePatientForm(page);

  await expect(page.getByRole('alert').filter({ hasText: READ_ONLY_MESSAGE })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save patient' })).toBeDisabled();

  await setOrganizationStatus(organization, 'active');
  await returnToForeground(page);
  await savePatientForm(page);

  await expect(page.getByRole('heading', { name: 'Chen, Mei', exact: true })).toBeVisible();
});

test('shows a chart without its write actions while suspended', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await addPatient(page);

  await setOrganizationStatus(organization, 'suspended');
  await returnToForeground(page);

  await expect(page.getByRole('alert').filter({ hasText: READ_ONLY_MESSAGE })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Alvarez, Rosa', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take vitals', disabled: false })).toHaveCount(0);
});
