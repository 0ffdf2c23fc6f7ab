import type { Page } from '@playwright/test';

import { pressButton } from '../steps/controls';
import { pickAnswer, publishTemplate, startEncounter, submitNote } from '../steps/forms';
import { openChart } from '../steps/patients';
import { getCriticalPrompt, openVitalsCapture, saveReading } from '../steps/vitals';
import { goOffline, restartApp } from '../support/network';
import { captureScreen, expect, test } from '../support/screenshots';

const PATIENT_NAME = 'Alvarez, Rosa';

async function refuseReadings(page: Page, status: number, code: string): Promise<void> {
  await page.route('**/vitals', (route) => route.fulfill({ status, json: { code } }));
}

async function openSync(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Sync/ }).click();
}

test('readings taken offline', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await goOffline(page);

  await saveReading(page, { type: 'spo2', value: '82', oxygen: 'Room air' });
  await expect(getCriticalPrompt(page)).toContainText('Nobody else can see this reading');
  await captureScreen(page, 'vitals-critical-prompt-offline');
  await pressButton(page, 'Not now');
  await saveReading(page, { type: 'bp', value: '138/84' });
  await captureScreen(page, 'vitals-capture-pending');
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Earlier reading' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vitals-trend-pending');

  await restartApp(page);
  await openSync(page);
  await captureScreen(page, 'sync-offline');
});

test('rejected and delayed readings', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await refuseReadings(page, 404, 'not_found');
  await saveReading(page, { type: 'temp', value: '100.6' });
  await expect(page.getByText('Not sent', { exact: true }).last()).toBeVisible();
  await refuseReadings(page, 503, 'service_unavailable');
  await saveReading(page, { type: 'hr', value: '88' });
  await pressButton(page, 'Done');
  await page.getByRole('button', { name: 'Earlier reading' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'vitals-trend-rejected');

  await restartApp(page);
  await expect(page.getByText('1 item was not uploaded')).toBeVisible();
  await captureScreen(page, 'sync-home-banner');
  await pressButton(page, 'Review');
  await pressButton(page, 'Upload now');
  await captureScreen(page, 'sync-rejected');
  await page.getByRole('button', { name: /^Remove: / }).click();
  await captureScreen(page, 'sync-remove');
  await pressButton(page, 'Remove');

  await refuseReadings(page, 403, 'organization_suspended');
  await pressButton(page, 'Upload now');
  await captureScreen(page, 'sync-suspended');
});

test('a rejected note', async ({ organization, openApp, createApi }) => {
  await publishTemplate(await createApi(organization.admin), 'Night round', {
    sections: [{ key: 'round', title: 'Round' }],
    fields: [{ key: 'isAsleep', sectionKey: 'round', label: 'Asleep', type: 'yesno', required: true }],
  });
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await page.route('**/submit', (route) =>
    route.fulfill({ status: 400, json: { code: 'validation_failed' } }),
  );
  await startEncounter(page, 'Night round');
  await pickAnswer(page, 'Asleep', 'Yes');
  await Promise.all([page.waitForResponse('**/submit'), submitNote(page)]);

  await restartApp(page);
  await openSync(page);
  await captureScreen(page, 'sync-rejected-note');
  await pressButton(page, /^Open note/);
  await captureScreen(page, 'sync-rejected-note-opened');
});

test('a slow upload and a damaged entry', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await page.route('**/vitals', () => undefined);
  await saveReading(page, { type: 'hr', value: '88' });
  await saveReading(page, { type: 'resp', value: '18' });
  await page.evaluate(() => {
    const entryKey = Object.keys(localStorage).find((key) => key.includes('outbox/entries/'));
    localStorage.setItem(entryKey ?? '', 'damaged');
  });

  await restartApp(page);
  await openSync(page);
  await captureScreen(page, 'sync-unreadable');
});

test('nothing to upload', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openSync(page);
  await captureScreen(page, 'sync-empty');
});
