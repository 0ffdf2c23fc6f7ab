import { getButton } from '../steps/controls';
import { openQueueList, setDailyHours } from '../steps/queues';
import { captureScreen, expect, test } from '../support/screenshots';

test('the Admin tab and a saved queue', async ({ openApp, organization }) => {
  const { admin, clinicians, queues } = organization;
  // A clinician counts as available only while their app is connected.
  await openApp(clinicians[0]);
  const page = await openApp(admin);

  await page.getByRole('tab', { name: 'Admin' }).click();
  await expect(page.getByText(/\d gaps?/)).toBeVisible();
  await captureScreen(page, 'admin');

  await openQueueList(page);
  await captureScreen(page, 'queue-list');

  await getButton(page, new RegExp(`^${queues.primary.name}`)).click();
  await expect(page.getByText(clinicians[0].name)).toBeVisible();
  await captureScreen(page, 'queue-editor');

  await getButton(page, /^Step 2/).click();
  await page.getByLabel('Fallback number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'queue-step');
});

test('a new queue', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await openQueueList(page);
  await getButton(page, 'Add queue').click();
  await captureScreen(page, 'queue-new');

  await getButton(page, 'Edit members').click();
  await page.getByRole('checkbox', { name: organization.unlicensedClinician.name }).click();
  await captureScreen(page, 'queue-members');

  await getButton(page, 'Done').click();
  await getButton(page, 'Save queue').click();
  await expect(page.getByText('Enter a name for the queue.')).toBeVisible();
  await captureScreen(page, 'queue-warnings');

  await page.getByLabel('Queue name').fill('Hospice nights');
  await setDailyHours(page, '19:00', '07:00');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByRole('heading', { name: 'Hours' }).evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'queue-hours');
});

test.describe('suspended organization', () => {
  test.use({ organizationOptions: { demo: true, status: 'suspended' } });

  test('a read-only queue', async ({ openApp, organization }) => {
    const page = await openApp(organization.admin);
    await openQueueList(page);
    await getButton(page, new RegExp(`^${organization.queues.primary.name}`)).click();
    await expect(page.getByText(organization.clinicians[0].name)).toBeVisible();
    await captureScreen(page, 'queue-read-only');
  });
});
