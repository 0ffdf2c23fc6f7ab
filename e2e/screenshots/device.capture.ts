import { pressButton } from '../steps/controls';
import { captureScreen, expect, test } from '../support/screenshots';

test('captures denied notifications', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await page.reload();
  await expect(page.getByText('Notifications are off')).toBeVisible();

  await captureScreen(page, 'home-notifications-denied');
});

test('captures a screen that fails to render', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.route('**/template-families*', (route) =>
    route.fulfill({ json: { items: [{}], nextCursor: null } }),
  );
  await pressButton(page, /^Form builder/);
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();

  await captureScreen(page, 'recovery-screen');
});

test('captures an app that fails to render', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await page.route('**/call-requests?*', (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await page.reload();
  await expect(page.getByText('Tendline ran into a problem')).toBeVisible();

  await captureScreen(page, 'recovery-app');
});
