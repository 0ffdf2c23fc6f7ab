import { expect, type Locator, type Page } from '@playwright/test';
import type { VitalType } from '@tendline/clinical-rules';

import { clinical } from '@/lib/i18n/en/clinical';

interface TypedReading {
  type: VitalType;
  /** In the user's unit. A blood pressure is "138/84". */
  value: string;
  oxygen?: 'Room air';
}

/** Types a reading on the "Take vitals" screen. */
export async function enterReading(page: Page, { type, value, oxygen }: TypedReading): Promise<void> {
  const abbreviation = clinical.vitalAbbreviations[type];
  await page.getByRole('radio', { name: new RegExp(`^${abbreviation}(,|$)`) }).click();
  const fieldNames = type === 'bp' ? ['Systolic', 'Diastolic'] : [clinical.vitalNames[type]];
  for (const [index, text] of value.split('/').entries()) {
    await page.getByRole('textbox', { name: `${fieldNames[index]} in` }).fill(text);
  }
  if (oxygen) await page.getByRole('radio', { name: oxygen, exact: true }).click();
}

/** Types and saves a reading on the "Take vitals" screen, and waits for the confirmation. */
export async function saveReading(page: Page, reading: TypedReading): Promise<void> {
  await enterReading(page, reading);
  await page.getByRole('button', { name: 'Save reading' }).click();
  await expect(page.getByText(`Saved ${reading.value}`)).toBeVisible();
}

export function getCriticalPrompt(page: Page): Locator {
  return page.getByRole('dialog', { name: / is (critical|very low|very high)$/ });
}

/** From an open chart. */
export async function openVitalsCapture(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Take vitals' }).click();
  await expect(page.getByRole('button', { name: 'Save reading' })).toBeVisible();
}
