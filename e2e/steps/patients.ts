import { expect, type Page } from '@playwright/test';

import type { ApiClient } from '@/lib/api/client';

export interface PatientInput {
  givenName: string;
  familyName: string;
  /** YYYY-MM-DD */
  birthDate: string;
  sex: 'Female' | 'Male' | 'Other' | 'Unknown';
  mrn: string;
}

const DEFAULT_PATIENT: PatientInput = {
  givenName: 'Rosa',
  familyName: 'Alvarez',
  birthDate: '1941-03-04',
  sex: 'Female',
  mrn: '20418',
};

export async function openPatientsTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Patients' }).click();
}

/** `listName` is "Family, Given". */
export function getPatientRow(page: Page, listName: string) {
  return page.getByRole('button', { name: listName });
}

export async function fillRequiredFields(page: Page, patient: PatientInput): Promise<void> {
  await page.getByLabel('First name').fill(patient.givenName);
  await page.getByLabel('Last name').fill(patient.familyName);
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await page.getByRole('dialog').locator('input').fill(patient.birthDate);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('radio', { name: patient.sex, exact: true }).click();
  await page.getByLabel('Record number', { exact: true }).fill(patient.mrn);
}

export async function savePatientForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save patient' }).click();
}

export async function expectChart(page: Page, listName: string): Promise<void> {
  await expect(page.getByRole('heading', { name: listName, exact: true })).toBeVisible();
}

/** From any tab, for a user with one facility. Ends on the new patient's chart. */
export async function addPatient(page: Page, overrides: Partial<PatientInput> = {}): Promise<void> {
  const patient = { ...DEFAULT_PATIENT, ...overrides };
  await openPatientsTab(page);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await fillRequiredFields(page, patient);
  await savePatientForm(page);
  await expectChart(page, `${patient.familyName}, ${patient.givenName}`);
}

/** From any tab. `listName` is "Family, Given". */
export async function openChart(page: Page, listName: string): Promise<void> {
  await openPatientsTab(page);
  await page.getByRole('searchbox', { name: 'Search patients' }).fill(listName);
  await getPatientRow(page, listName).click();
  await expectChart(page, listName);
}

export async function findPatientId(api: ApiClient, search: string): Promise<string> {
  const [patient] = (await api.get('/patients', { query: { search } })).items;
  if (!patient) throw new Error(`No patient matches search=${search}`);
  return patient.id;
}
