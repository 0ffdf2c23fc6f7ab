import { expect, type Page } from '@playwright/test';

import { getButton, pressButton } from './controls';

export async function openTemplateList(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Admin' }).click();
  await pressButton(page, /^Form builder/);
  await expect(page.getByText('Used for calls')).toBeVisible();
}

/** Presses a row of the open sheet, by the start of its text. */
export async function pressSheetRow(page: Page, label: string): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}

export async function pressDialogButton(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name, exact: true }).click();
}

/** `rowName` is a question, a section, or a listed form with its status, as in "Wound check, Published". */
export async function chooseRowAction(page: Page, rowName: string, action: string): Promise<void> {
  await pressButton(page, `Actions for ${rowName}`);
  await pressSheetRow(page, action);
}

export async function startForm(page: Page, name: string): Promise<void> {
  await pressButton(page, 'New form');
  await page.getByLabel('Form name').fill(name);
  await pressButton(page, 'Continue');
}

export async function addSection(page: Page, title: string): Promise<void> {
  await pressButton(page, 'Add section');
  await page.getByLabel('Section title').fill(title);
  await pressButton(page, 'Done');
}

/** Leaves the question's editor open. */
export async function startQuestion(
  page: Page,
  section: string,
  typeName: string,
  label: string,
): Promise<void> {
  await pressButton(page, `Add question to ${section}`);
  await pressSheetRow(page, typeName);
  await page.getByRole('textbox', { name: 'Question', exact: true }).fill(label);
}

/** Makes the open question depend on the earlier one whose text starts with `sourceLabel`. */
export async function startRule(page: Page, sourceLabel: string): Promise<void> {
  await page.getByRole('radio', { name: 'Only when…' }).click();
  await page.getByRole('radio', { name: sourceLabel }).click();
}

export async function publishForm(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await pressDialogButton(page, 'Publish');
}
