import type { Page } from '@playwright/test';

export async function submitSignInForm(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Work email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function skipPinStep(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Not now, continue without a PIN' }).click();
}
