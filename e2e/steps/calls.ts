import { expect, type Locator, type Page } from '@playwright/test';

import type { ApiClient } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

import type { TestOrganization } from '../support/organizations';
import { openChart } from './patients';

/** Adds Rosa Alvarez, with her alerts, to the organization's facility. Returns her ID. */
export async function createPatient(
  api: ApiClient,
  organization: TestOrganization,
  overrides: Partial<Schemas['CreatePatientRequest']> = {},
): Promise<string> {
  const { id } = await api.post('/patients', {
    body: {
      facilityId: organization.facility.id,
      givenName: 'Rosa',
      familyName: 'Alvarez',
      birthDate: '1941-03-04',
      sex: 'female',
      mrn: '20418',
      unit: 'East',
      room: '214',
      codeStatus: 'dnr',
      allergies: ['Penicillin'],
      precautions: ['Anticoagulant'],
      ...overrides,
    },
  });
  return id;
}

export async function updateQueue(
  adminApi: ApiClient,
  id: string,
  changes: Partial<Schemas['UpdateQueueRequest']>,
): Promise<void> {
  const { name, memberIds, escalation, hours, fallbackPhone, revision } = await adminApi.get('/queues/{id}', {
    path: { id },
  });
  const body = { name, memberIds, escalation, hours, fallbackPhone, revision, ...changes };
  await adminApi.put('/queues/{id}', { path: { id }, body });
}

export async function getLatestCallRequest(api: ApiClient) {
  const { items } = await api.get('/call-requests', { query: { view: 'history', limit: 1 } });
  return items[0];
}

/** On a clinician's Home. Waits until the server has saved it, so that the next request can be offered. */
export async function setAvailability(page: Page, name: 'Available' | 'Busy' | 'Offline'): Promise<void> {
  const response = page.waitForResponse(
    (candidate) => candidate.request().method() === 'PUT' && candidate.url().endsWith('/availability'),
  );
  await page.getByRole('radio', { name, exact: true }).click();
  expect((await response).ok()).toBe(true);
}

/** From any tab. `listName` is "Family, Given". */
export async function openRequestForm(page: Page, listName = 'Alvarez, Rosa'): Promise<void> {
  await openChart(page, listName);
  await page.getByRole('button', { name: 'Request clinician' }).click();
}

export async function fillRequestForm(page: Page, urgency = 'Urgent'): Promise<void> {
  await page.getByRole('checkbox', { name: 'Short of breath' }).click();
  await page.getByRole('radio', { name: urgency, exact: true }).click();
}

/** From any tab. Ends on the request's status screen. */
export async function requestClinician(
  page: Page,
  urgency?: 'Routine' | 'Urgent' | 'Emergent',
): Promise<void> {
  await openRequestForm(page);
  await fillRequestForm(page, urgency);
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Request sent')).toBeVisible();
}

/** From a clinician's Home. */
export async function fillFacilityCallForm(page: Page, facilityName: string): Promise<void> {
  await page.getByRole('button', { name: 'Call a facility' }).click();
  await page.getByRole('radio', { name: facilityName }).click();
  await page.getByRole('checkbox', { name: 'Lab results' }).click();
}

export function getIncomingCall(page: Page): Locator {
  return page.getByRole('alertdialog', { name: 'Incoming call' });
}

export function getJoinPrompt(page: Page): Locator {
  return page.getByRole('alertdialog', { name: 'Your visit is ready' });
}

export function answerIncomingCall(page: Page, answer: 'Accept' | 'Decline'): Promise<void> {
  return getIncomingCall(page).getByRole('button', { name: answer }).click();
}
