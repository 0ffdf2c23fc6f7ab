import { captureScreen, expect, test } from '../support/screenshots';
import { submitSignInForm } from '../support/signIn';

test('captures the empty sign-in screen', async ({ page }) => {
  await expect(page.getByText('Welcome back')).toBeVisible();

  await captureScreen(page, 'sign-in');
});

test('captures the missing-field errors', async ({ page }) => {
  await submitSignInForm(page, '', '');
  await expect(page.getByText('Enter your password')).toBeVisible();

  await captureScreen(page, 'sign-in-field-errors');
});

test('captures a rejected sign-in', async ({ page, organization }) => {
  await submitSignInForm(page, organization.caregivers[0].email, 'incorrect-password');
  await expect(page.getByText('That email and password do not match.')).toBeVisible();

  await captureScreen(page, 'sign-in-rejected');
});
