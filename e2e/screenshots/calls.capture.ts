import type { Page } from '@playwright/test';

import {
  answerIncomingCall,
  createPatient,
  fillFacilityCallForm,
  fillRequestForm,
  getIncomingCall,
  getJoinPrompt,
  openRequestForm,
  requestClinician,
  setAvailability,
  updateQueue,
} from '../steps/calls';
import { pressButton } from '../steps/controls';
import { captureScreen, expect, test } from '../support/screenshots';

const TIMER_WAIT = { timeout: 45_000 };

async function captureHeading(page: Page, heading: string | RegExp, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible(TIMER_WAIT);
  await captureScreen(page, name);
}

test('a request that is accepted', async ({ openApp, organization }) => {
  const clinicianPage = await openApp(organization.clinicians[0]);
  const page = await openApp(organization.caregivers[0]);
  await openRequestForm(page);
  await fillRequestForm(page);
  await captureScreen(page, 'request-clinician');

  await pressButton(page, 'Send request');
  await captureHeading(page, /^Ringing/, 'request-ringing');
  await captureHeading(clinicianPage, 'Rosa Alvarez', 'incoming-call');

  await page.reload();
  await expect(page.getByText(/^Ringing/)).toBeVisible();
  await captureScreen(page, 'home-open-request');

  await answerIncomingCall(clinicianPage, 'Accept');
  await expect(getJoinPrompt(page)).toBeVisible();
  await captureScreen(page, 'incoming-join');
});

test('a call to a facility', async ({ openApp, organization }) => {
  const caregiverPage = await openApp(organization.caregivers[0]);
  const page = await openApp(organization.clinicians[0]);
  await fillFacilityCallForm(page, organization.facility.name);
  await captureScreen(page, 'call-facility');

  await pressButton(page, 'Start video call');
  await captureHeading(page, /^Ringing/, 'call-facility-ringing');
  await expect(getIncomingCall(caregiverPage)).toBeVisible();
  await captureScreen(caregiverPage, 'incoming-call-from-clinician');

  await pressButton(page, 'Cancel call');
  await captureHeading(page, 'Cancelled', 'call-facility-cancelled');
});

test('a completed visit', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await page.getByRole('tab', { name: 'Visits' }).click();
  await page
    .getByRole('button', { name: /Completed/ })
    .first()
    .click();
  await captureHeading(page, 'Visit completed', 'request-completed');
});

test('a request without a connection', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await openRequestForm(page);
  await fillRequestForm(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Send request');
  await captureHeading(page, /^No connection/, 'request-offline');
});

test.describe('with no clinician available', () => {
  test.use({ organizationOptions: {} });

  test('a telephone step, then a miss', async ({ createApi, openApp, organization }) => {
    const adminApi = await createApi(organization.admin);
    await createPatient(adminApi, organization);
    await updateQueue(adminApi, organization.queues.primary.id, {
      escalation: [{ afterSec: 10, toPhone: '(216) 555-0199' }],
    });
    const page = await openApp(organization.caregivers[0]);
    await requestClinician(page);
    await captureScreen(page, 'request-waiting');
    await captureHeading(page, /^Call \(216\)/, 'request-telephone');

    await page.reload();
    await captureHeading(page, /^Call \(216\)/, 'request-telephone-alert');
    await page.getByRole('dialog').getByRole('button', { name: 'Call (216) 555-0199' }).click();
    await captureHeading(page, /answer\?$/, 'request-dialed');

    await pressButton(page, 'No answer');
    await captureHeading(page, 'No clinician answered', 'request-missed');
    await pressButton(page, 'Back');
    await captureScreen(page, 'home-missed-request');

    const adminPage = await openApp(organization.admin);
    await adminPage.getByRole('button', { name: /No clinician answered/ }).click();
    await adminPage.getByText(/not licensed/).scrollIntoViewIfNeeded();
    await captureScreen(adminPage, 'request-admin-timeline');
  });

  test("a waiting request on a clinician's Home", async ({ createApi, openApp, organization }) => {
    const page = await openApp(organization.clinicians[0]);
    await setAvailability(page, 'Busy');
    const api = await createApi(organization.caregivers[0]);
    const patientId = await createPatient(api, organization);
    await api.post('/call-requests', { body: { patientId, reason: 'Chest pain', urgency: 'emergent' } });
    await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
    await captureScreen(page, 'home-incoming-queue');
  });
});
