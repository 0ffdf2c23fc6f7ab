import { captureScreen, expect, test } from '../support/screenshots';

test('the notification list', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await page.getByRole('button', { name: /^Notifications, \d+ unread/ }).click();
  await expect(page.getByRole('button', { name: /^Unread/ }).first()).toBeVisible();
  await captureScreen(page, 'notifications');
});

test('no notifications', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[1]);
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('No notifications')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
