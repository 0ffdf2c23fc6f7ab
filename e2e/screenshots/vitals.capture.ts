import { openChart } from '../steps/patients';
import { enterReading, getCriticalPrompt, openVitalsCapture, saveReading } from '../steps/vitals';
import { captureScreen, expect, test } from '../support/screenshots';

const PATIENT_NAME = 'Alvarez, Rosa';

test('taking a set of vitals', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await captureScreen(page, 'vitals-capture-empty');

  await enterReading(page, { type: 'spo2', value: '82', oxygen: 'Room air' });
  await captureScreen(page, 'vitals-capture-critical');
  await page.getByRole('button', { name: 'Save reading' }).click();
  await expect(getCriticalPrompt(page)).toBeVisible();
  await captureScreen(page, 'vitals-critical-prompt');
  await page.getByRole('button', { name: 'Not now' }).click();

  await saveReading(page, { type: 'hr', value: '124' });
  await captureScreen(page, 'vitals-capture-saved');
  await enterReading(page, { type: 'bp', value: '152/94' });
  await captureScreen(page, 'vitals-capture-blood-pressure');
  await enterReading(page, { type: 'temp', value: '95.04' });
  await captureScreen(page, 'vitals-capture-rounded');
  await enterReading(page, { type: 'temp', value: '130.5' });
  await captureScreen(page, 'vitals-capture-out-of-range');
});

test('a full disk', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  await openVitalsCapture(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });

  await enterReading(page, { type: 'temp', value: '103.1' });
  await page.getByRole('button', { name: 'Save reading' }).click();
  await expect(getCriticalPrompt(page)).toBeVisible();
  await captureScreen(page, 'vitals-critical-prompt-not-saved');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'vitals-capture-not-saved');
});

test('trends', async ({ organization, openApp }) => {
  const page = await openApp(organization.caregivers[0]);
  await openChart(page, PATIENT_NAME);
  const trends = [
    { name: 'Oxygen saturation', range: '7 days', fileName: 'vitals-trend-oxygen' },
    { name: 'Blood pressure', range: '30 days', fileName: 'vitals-trend-blood-pressure' },
    { name: 'Temperature', range: '24 h', fileName: 'vitals-trend-temperature' },
    { name: 'Weight', range: '7 days', fileName: 'vitals-trend-weight' },
  ];

  for (const { name, range, fileName } of trends) {
    await page.getByRole('radio', { name }).click();
    await page.getByRole('radio', { name: range, exact: true }).click();
    await page.getByRole('button', { name: 'Earlier reading' }).scrollIntoViewIfNeeded();
    await captureScreen(page, fileName);
  }
});
