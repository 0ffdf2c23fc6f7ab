import { expect, type Page } from '@playwright/test';

import type { TestUser } from '../support/organizations';
import { submitSignInForm } from '../support/signIn';
import { pressButton } from './controls';

export const PIN = '274906';

export async function enterPin(page: Page, pin = PIN): Promise<void> {
  await expect(page.getByRole('img', { name: '0 of 6 digits entered' })).toBeVisible();
  for (const digit of pin) await pressButton(page, digit);
}

/** From the sign-in screen, on a device where `user` has no PIN. Ends on Home. */
export async function signInWithNewPin(
  page: Page,
  user: TestUser,
  password: string,
  pin = PIN,
): Promise<void> {
  await submitSignInForm(page, user.email, password);
  await enterPin(page, pin);
  await enterPin(page, pin);
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
}

/** From a screen with the tab bar. */
export async function lockApp(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Home' }).click();
  await pressButton(page, 'Lock now');
}

/** From the lock screen. `name` starts a row of the list, such as a user's name or "Someone else". */
export async function selectAccount(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Switch user');
  await page.getByRole('button', { name }).click();
}
