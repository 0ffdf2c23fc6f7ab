import { captureScreen, expect, test } from '../support/screenshots';

test('caregiver home, visits and settings', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await expect(page.getByText('Alvarez, Rosa').first()).toBeVisible();
  await captureScreen(page, 'home-caregiver');

  await page.getByRole('tab', { name: 'Visits' }).click();
  await expect(page.getByText('Completed').first()).toBeVisible();
  await captureScreen(page, 'visits');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Call support')).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'settings-sign-out');
});

test('clinician home', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);
  await expect(page.getByRole('heading', { name: 'Notes to sign' })).toBeVisible();
  await captureScreen(page, 'home-clinician');
});

test('admin home', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await expect(page.getByText('Find a patient')).toBeVisible();
  await captureScreen(page, 'home-admin');
});

test('home without a connection', async ({ openApp, organization }) => {
  const page = await openApp(organization.caregivers[0]);
  await expect(page.getByText('Alvarez, Rosa').first()).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline, showing data from/).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'home-offline');
});

test.describe('a suspended organization', () => {
  test.use({ organizationOptions: { status: 'suspended' } });

  test('read-only home and empty visits', async ({ openApp, organization }) => {
    const page = await openApp(organization.caregivers[0]);
    await expect(page.getByText('No open requests')).toBeVisible();
    await captureScreen(page, 'home-read-only');

    await page.getByRole('tab', { name: 'Visits' }).click();
    await expect(page.getByText('No visits yet')).toBeVisible();
    await captureScreen(page, 'visits-empty');
  });
});
