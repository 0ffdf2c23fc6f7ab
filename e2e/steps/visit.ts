import type { Page } from '@playwright/test';

import type { ApiClient } from '@/lib/api/client';

import { test as baseTest } from '../support/fixtures';
import type { TestOrganization, TestUser } from '../support/organizations';
import { submitSignInForm } from '../support/signIn';
import { createPatient } from './calls';

const READINGS = [
  { type: 'spo2', value: 82 },
  { type: 'hr', value: 124 },
  { type: 'bp', value: 138, value2: 84 },
  { type: 'temp', value: 37.4 },
  { type: 'resp', value: 20 },
  { type: 'weight', value: 64.4 },
] as const;

async function createAcceptedVisit(
  organization: TestOrganization,
  createApi: (user: TestUser) => Promise<ApiClient>,
) {
  const [caregiver] = organization.caregivers;
  const [clinician] = organization.clinicians;
  const [caregiverApi, clinicianApi] = await Promise.all([createApi(caregiver), createApi(clinician)]);

  const patientId = await createPatient(caregiverApi, organization, {
    medications: [
      { name: 'Apixaban', dose: '5 mg twice daily' },
      { name: 'Furosemide', dose: '40 mg daily' },
      { name: 'Metoprolol', dose: '25 mg twice daily' },
    ],
    problems: ['Heart failure', 'Atrial fibrillation'],
  });
  for (const reading of READINGS) await caregiverApi.post('/vitals', { body: { patientId, ...reading } });

  const reason = 'Short of breath since 1:40 AM, new cough. Started on 2 L oxygen.';
  const { id } = await caregiverApi.post('/call-requests', {
    body: { patientId, reason, urgency: 'urgent' },
  });
  await clinicianApi.post('/call-requests/{id}/accept', { path: { id } });
  return { caregiver, clinician };
}

type JoinVisit = (
  role: 'caregiver' | 'clinician',
  deniedPermission?: 'camera' | 'microphone',
) => Promise<Page>;

/** Adds `joinVisit`, which signs a participant of an accepted request in. The app then opens the room. */
export const test = baseTest.extend<{ joinVisit: JoinVisit }>({
  joinVisit: async ({ organization, createApi, openSignedOutApp }, use) => {
    const participants = await createAcceptedVisit(organization, createApi);
    await use(async (role, deniedPermission) => {
      const page = await openSignedOutApp();
      if (deniedPermission) await denyPermission(page, deniedPermission);
      await submitSignInForm(page, participants[role].email, organization.password);
      return page;
    });
  },
});

// Playwright can only grant a permission.
async function denyPermission(page: Page, deniedName: 'camera' | 'microphone'): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: deniedName },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}
