import type { Page } from '@playwright/test';

import {
  answerIncomingCall,
  getIncomingCall,
  getJoinPrompt,
  requestClinician,
  createPatient,
} from '../steps/calls';
import { pressButton } from '../steps/controls';
import { enterPin, lockApp, selectAccount, signInWithNewPin } from '../steps/lock';
import { openChart } from '../steps/patients';
import { openVitalsCapture, saveReading } from '../steps/vitals';
import { goOffline, restartApp } from '../support/network';
import { captureScreen, expect, test } from '../support/screenshots';
import { skipPinStep, submitSignInForm } from '../support/signIn';

const WRONG_PIN = '583017';

async function captureText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: 45_000 });
  await captureScreen(page, name);
}

test('the PIN step, and wrong PINs', async ({ page, organization }) => {
  await submitSignInForm(page, organization.caregivers[0].email, organization.password);
  await captureText(page, 'Choose a 6-digit PIN', 'pin-offer');
  await enterPin(page, '123456');
  await captureText(page, /too easy/, 'pin-offer-guessable');
  await enterPin(page);
  await enterPin(page);

  await lockApp(page);
  await enterPin(page, WRONG_PIN.slice(0, 3));
  await captureScreen(page, 'lock');
  for (const digit of WRONG_PIN.slice(3)) await pressButton(page, digit);
  await captureText(page, /4 tries left/, 'lock-wrong-pin');
  for (let attempt = 0; attempt < 4; attempt += 1) await enterPin(page, WRONG_PIN);
  await captureText(page, 'Too many wrong PINs', 'lock-pin-blocked');
});

test('the lock screen in small windows', async ({ page, organization }) => {
  await signInWithNewPin(page, organization.caregivers[0], organization.password);
  await lockApp(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await captureScreen(page, 'lock-small-window');
  await page.setViewportSize({ width: 844, height: 390 });
  await captureScreen(page, 'lock-short-window');
});

test('two nurses with an unsent reading', async ({ page, organization }) => {
  const { caregivers, password } = organization;
  await submitSignInForm(page, caregivers[1].email, password);
  await skipPinStep(page);
  await lockApp(page);
  await captureText(page, 'Enter your password', 'lock-password');
  await selectAccount(page, 'Someone else');
  await signInWithNewPin(page, caregivers[0], password);
  await openChart(page, 'Alvarez, Rosa');
  await openVitalsCapture(page);
  await goOffline(page);
  await saveReading(page, { type: 'glucose', value: '137' });
  await restartApp(page);

  await lockApp(page);
  await captureText(page, '1 unsent item on this device', 'lock-unsent');
  await pressButton(page, 'Switch user');
  await captureText(page, 'Someone else', 'lock-accounts');
  await pressButton(page, 'Back');
  await enterPin(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Sign out');
  await captureText(page, /has not been sent/, 'settings-sign-out-unsent');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await captureText(page, 'Signed out', 'sign-in-accounts');
  await page.getByRole('button', { name: 'Someone else' }).click();
  await captureText(page, 'Welcome back', 'sign-in-unsent');
});

test('a change of PIN, and biometrics', async ({ page, organization }) => {
  await page.evaluate(() => localStorage.setItem('biometricType', 'fingerprint'));
  page.on('dialog', (dialog) => dialog.accept());
  await signInWithNewPin(page, organization.clinicians[0], organization.password);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Unlock with a fingerprint' }).click();
  await captureScreen(page, 'settings-device');

  await page.getByRole('button', { name: 'Change PIN' }).click();
  await captureText(page, 'Enter your current PIN', 'pin-change');
  await enterPin(page);
  await enterPin(page, WRONG_PIN);
  await enterPin(page, WRONG_PIN);
  await captureText(page, 'Your PIN is saved', 'pin-saved');
  await pressButton(page, 'Done');

  await lockApp(page);
  await captureScreen(page, 'lock-biometrics');
});

test('calls to locked devices', async ({ page, openSignedOutApp, organization }) => {
  const { caregivers, clinicians, password } = organization;
  const clinicianPage = await openSignedOutApp();
  await signInWithNewPin(clinicianPage, clinicians[0], password);
  await lockApp(clinicianPage);
  await signInWithNewPin(page, caregivers[0], password);
  await requestClinician(page);
  await restartApp(page);
  await lockApp(page);

  await expect(getIncomingCall(clinicianPage)).toBeVisible();
  await captureScreen(clinicianPage, 'lock-incoming-call');
  await answerIncomingCall(clinicianPage, 'Accept');
  await captureText(clinicianPage, 'Enter your PIN to answer', 'lock-answer');
  await enterPin(clinicianPage);
  await expect(getJoinPrompt(page)).toBeVisible();
  await captureScreen(page, 'lock-incoming-join');

  await pressButton(page, 'Not now');
  await selectAccount(page, 'Someone else');
  await captureText(page, 'A request is still open', 'lock-open-request');
});

test.describe('an organization without an available clinician', () => {
  test.use({ organizationOptions: {} });

  test('a missed request on a locked device', async ({ page, organization, createApi }) => {
    await createPatient(await createApi(organization.admin), organization);
    await signInWithNewPin(page, organization.caregivers[0], organization.password);
    await requestClinician(page, 'Emergent');
    await restartApp(page);
    await lockApp(page);

    await captureText(page, 'Unlock to see which patient.', 'lock-missed-request');
  });
});

test('the idle time setting', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Automatic lock' }).click();
  await captureText(page, 'Default', 'lock-settings');

  await goOffline(page);
  await page.getByRole('radio', { name: '10 minutes' }).click();
  await captureText(page, /cannot be reached/, 'lock-settings-failed');
});
