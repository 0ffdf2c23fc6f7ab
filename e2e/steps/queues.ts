import { expect, type Page } from '@playwright/test';

import { getButton } from './controls';

export async function openQueueList(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await getButton(page, /^Queues and escalation/).click();
}

export async function toggleMember(page: Page, name: string): Promise<void> {
  await getButton(page, 'Edit members').click();
  await page.getByLabel('Search by name or state').fill(name);
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

async function pickTime(page: Page, fieldName: RegExp, time: string): Promise<void> {
  await getButton(page, fieldName).click();
  await page.getByRole('dialog').locator('input').fill(time);
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Leaves the hours editor open. */
export async function setDailyHours(page: Page, start: string, end: string): Promise<void> {
  await getButton(page, 'Edit hours').click();
  await page.getByRole('radio', { name: 'Set hours' }).click();
  await pickTime(page, /^From/, start);
  await pickTime(page, /^Until/, end);
}

export async function pickOption(page: Page, fieldName: RegExp, optionName: string): Promise<void> {
  await getButton(page, fieldName).click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: new RegExp(`^${optionName}`) })
    .click();
}
