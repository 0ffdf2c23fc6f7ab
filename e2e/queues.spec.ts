import { getButton } from './steps/controls';
import { openQueueList, pickOption, setDailyHours, toggleMember } from './steps/queues';
import { expect, test } from './support/fixtures';

test('an admin adds a night queue, clears its gaps in coverage and reopens it', async ({
  openApp,
  organization,
}) => {
  const { admin, clinicians, unlicensedClinician, queues } = organization;
  const page = await openApp(admin);
  const stateWarning = page.getByText(/^No member is licensed in Ohio/);
  const hoursWarning = page.getByText('• Every day, 7 AM to 7 PM');
  await openQueueList(page);
  await getButton(page, 'Add queue').click();
  await page.getByLabel('Queue name').fill('Night coverage');

  await test.step('a licensed member clears the state warning', async () => {
    await toggleMember(page, unlicensedClinician.name);
    await expect(stateWarning).toBeVisible();
    await toggleMember(page, clinicians[0].name);
    await expect(stateWarning).toBeHidden();
  });

  await test.step('a step to an open queue clears the hours warning', async () => {
    await setDailyHours(page, '19:00', '07:00');
    await pickOption(page, /^Time zone/, 'Central Time');
    await expect(hoursWarning).toBeVisible();
    await getButton(page, 'Add step').click();
    await pickOption(page, /^Queue,/, queues.backup.name);
    await expect(hoursWarning).toBeHidden();
    await getButton(page, /^Step 1/).click();
  });

  await getButton(page, 'Add step').click();
  await pickOption(page, /^Wait time/, '2 min');
  await page.getByRole('radio', { name: 'Phone number' }).click();
  await page.getByLabel('Number to call').fill('216.555.0142');
  await page.getByLabel('Fallback number').fill('6145550100');
  await getButton(page, 'Save queue').click();

  const listRow = getButton(page, /^Night coverage/);
  await expect(listRow).toContainText('Every day, 7 PM to 7 AM · 2 members');
  await listRow.click();
  await expect(page.getByText(clinicians[0].name)).toBeVisible();
  await expect(getButton(page, /^Every day, 7 PM to 7 AM/)).toContainText('Central Time');
  await expect(getButton(page, `Step 1, After 60 s, Move to ${queues.backup.name}`)).toBeVisible();
  await expect(getButton(page, 'Step 2, After 2 min, Call (216) 555-0142')).toBeVisible();
  await expect(page.getByLabel('Fallback number')).toHaveValue('(614) 555-0100');
});

test("a number that the server rejects is explained beside the step's field", async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.admin);
  await openQueueList(page);
  await getButton(page, new RegExp(`^${organization.queues.primary.name}`)).click();
  await getButton(page, 'Add step').click();
  await page.getByRole('radio', { name: 'Phone number' }).click();
  await page.getByLabel('Number to call').fill('911');

  await getButton(page, 'Save queue').click();

  await expect(page.getByText(/Emergency numbers cannot be used/)).toBeVisible();
  await expect(page.getByLabel('Number to call')).toBeFocused();
});
