import {
  answerIncomingCall,
  createPatient,
  fillFacilityCallForm,
  fillRequestForm,
  getIncomingCall,
  getJoinPrompt,
  getLatestCallRequest,
  openRequestForm,
  requestClinician,
  setAvailability,
  updateQueue,
} from './steps/calls';
import { expect, test as baseTest } from './support/fixtures';
import type { TestUser } from './support/organizations';
import type { ApiClient } from '@/lib/api/client';
import type { Page } from '@playwright/test';

// The server's timers run for real. These bound the wait for one; they measure nothing.
const OFFER_WAIT = { timeout: 60_000 };
const ESCALATION_WAIT = { timeout: 90_000 };

type Fixtures = {
  adminApi: ApiClient;
  /** Signed in, in an organization that has the patient Rosa Alvarez. */
  caregiverPage: Page;
  openAvailableClinician: (clinician: TestUser) => Promise<Page>;
};

const test = baseTest.extend<Fixtures>({
  adminApi: async ({ createApi, organization }, use) => use(await createApi(organization.admin)),
  caregiverPage: async ({ adminApi, openApp, organization }, use) => {
    await createPatient(adminApi, organization);
    await use(await openApp(organization.caregivers[0]));
  },
  openAvailableClinician: ({ openApp }, use) =>
    use(async (clinician) => {
      const page = await openApp(clinician);
      await setAvailability(page, 'Available');
      return page;
    }),
});

test(
  'an unanswered request moves to the second queue after 60 s',
  { tag: '@acceptance-07' },
  async ({ adminApi, caregiverPage, openAvailableClinician, organization }) => {
    test.slow();
    const { primary, backup } = organization.queues;
    await updateQueue(adminApi, primary.id, {
      memberIds: [organization.clinicians[0].id],
      escalation: [{ afterSec: 60, toQueueId: backup.id }],
    });
    const primaryPage = await openAvailableClinician(organization.clinicians[0]);
    const backupPage = await openAvailableClinician(organization.clinicians[1]);

    await requestClinician(caregiverPage);
    await expect(getIncomingCall(primaryPage)).toBeVisible();
    await expect(caregiverPage.getByText(`Next: ${backup.name}`)).toBeVisible();

    await expect(getIncomingCall(backupPage)).toBeVisible(ESCALATION_WAIT);
    await expect(getIncomingCall(primaryPage)).toBeHidden();
    await expect(caregiverPage.getByText(`Moved to ${backup.name}`)).toBeVisible();
    expect(await getLatestCallRequest(adminApi)).toMatchObject({ escalationLevel: 1, queueId: backup.id });
  },
);

test(
  'a request that nobody can take is missed, and the caregiver is notified',
  { tag: '@acceptance-08' },
  async ({ adminApi, caregiverPage }) => {
    await requestClinician(caregiverPage);
    await caregiverPage.reload();

    const alert = caregiverPage.getByRole('dialog', { name: 'No clinician answered' });
    await expect(alert).toBeVisible(OFFER_WAIT);
    expect(await getLatestCallRequest(adminApi)).toMatchObject({ status: 'missed' });

    await alert.getByRole('button', { name: 'Not now' }).click();
    await caregiverPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await expect(caregiverPage.getByRole('button', { name: /No one answered/ })).toContainText('Alvarez');
  },
);

test(
  "a clinician's call to a facility rings its caregiver",
  { tag: '@acceptance-09' },
  async ({ adminApi, caregiverPage, openApp, organization }) => {
    const [clinician] = organization.clinicians;
    const clinicianPage = await openApp(clinician);

    await fillFacilityCallForm(clinicianPage, organization.facility.name);
    await clinicianPage.getByRole('button', { name: 'Start video call' }).click();

    await expect(getIncomingCall(caregiverPage)).toContainText(clinician.name);
    expect(await getLatestCallRequest(adminApi)).toMatchObject({ direction: 'clinician_to_site' });
    await answerIncomingCall(caregiverPage, 'Accept');
    await expect(clinicianPage.getByLabel('Remote video')).toBeVisible();
  },
);

test('a declined request rings the next member', async ({
  adminApi,
  caregiverPage,
  openAvailableClinician,
  organization,
}) => {
  const [first, second] = organization.clinicians;
  await updateQueue(adminApi, organization.queues.primary.id, { memberIds: [first.id, second.id] });
  const firstPage = await openAvailableClinician(first);
  const secondPage = await openAvailableClinician(second);
  await requestClinician(caregiverPage);

  await answerIncomingCall(firstPage, 'Decline');

  await expect(getIncomingCall(secondPage)).toBeVisible();
  await expect(getIncomingCall(firstPage)).toBeHidden();
  await expect(caregiverPage.getByRole('heading', { name: `Ringing ${second.name}` })).toBeVisible();
});

test('an app that starts during an offer returns to it', async ({
  caregiverPage,
  openAvailableClinician,
  organization,
}) => {
  const clinicianPage = await openAvailableClinician(organization.clinicians[0]);
  await requestClinician(caregiverPage);
  await expect(getIncomingCall(clinicianPage)).toBeVisible();

  await clinicianPage.reload();
  await answerIncomingCall(clinicianPage, 'Accept');

  await expect(caregiverPage.getByLabel('Remote video')).toBeVisible();
});

test('a caregiver on another screen is rung when a clinician accepts', async ({
  caregiverPage,
  openAvailableClinician,
  organization,
}) => {
  const clinicianPage = await openAvailableClinician(organization.clinicians[0]);
  await requestClinician(caregiverPage);
  await caregiverPage.getByRole('button', { name: 'Back' }).click();

  await answerIncomingCall(clinicianPage, 'Accept');
  await getJoinPrompt(caregiverPage).getByRole('button', { name: 'Join' }).click();

  await expect(clinicianPage.getByLabel('Remote video')).toBeVisible();
});

test('a telephone step ends with the call that the caregiver reports', async ({
  adminApi,
  caregiverPage,
  organization,
}) => {
  await updateQueue(adminApi, organization.queues.primary.id, {
    escalation: [{ afterSec: 10, toPhone: '(216) 555-0199' }],
  });
  await requestClinician(caregiverPage, 'Emergent');

  await caregiverPage.getByRole('button', { name: 'Call (216) 555-0199' }).click(OFFER_WAIT);
  await expect(caregiverPage.locator('html')).toHaveAttribute('data-dialed-number', '+12165550199');
  await caregiverPage.getByRole('button', { name: 'I reached them' }).click();

  await expect(caregiverPage.getByRole('heading', { name: 'Reached by phone' })).toBeVisible();
});

test('a request made without a connection is not sent when it returns', async ({
  adminApi,
  caregiverPage,
}) => {
  await openRequestForm(caregiverPage);
  await fillRequestForm(caregiverPage);
  await caregiverPage.context().setOffline(true);

  await caregiverPage.getByRole('button', { name: 'Send request' }).click();
  const sheet = caregiverPage.getByRole('dialog', { name: 'No connection – call by phone?' });
  await expect(sheet).toContainText(/nobody was alerted/i);

  const refresh = caregiverPage.waitForResponse(/\/call-requests\?.*view=active/, OFFER_WAIT);
  await caregiverPage.context().setOffline(false);
  await refresh;
  expect(await getLatestCallRequest(adminApi)).toBeUndefined();
});
