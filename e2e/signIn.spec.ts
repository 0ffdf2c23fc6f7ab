import { expect, test } from './support/fixtures';
import { skipPinStep, submitSignInForm } from './support/signIn';

test('signs a caregiver in to a Home without the Admin tab', async ({ page, organization }) => {
  await submitSignInForm(page, organization.caregivers[0].email, organization.password);
  await skipPinStep(page);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Admin' })).toBeHidden();
});

test('shows the Admin tab to an admin', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);

  await expect(page.getByRole('tab', { name: 'Admin' })).toBeVisible();
});

test('rejects an incorrect password', async ({ page, organization }) => {
  await submitSignInForm(page, organization.admin.email, 'incorrect-password');

  await expect(page.getByText('That email and password do not match.')).toBeVisible();
});

test('restores the session after a restart', async ({ openApp, organization }) => {
  const page = await openApp(organization.clinicians[0]);

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
