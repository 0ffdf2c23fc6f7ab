import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import type { FormDefinition } from '@tendline/clinical-rules';

import type { ApiClient } from '@/lib/api/client';
import type { Encounter } from '@/lib/api/types';

import { pressButton } from './controls';

/** `api` is an admin's. */
export async function publishTemplate(api: ApiClient, name: string, form: FormDefinition): Promise<void> {
  const { id, revision } = await api.post('/templates', { body: { ...form, id: randomUUID(), name } });
  await api.post('/templates/{id}/publish', { path: { id }, body: { revision } });
}

/** From an open chart. */
export async function startEncounter(page: Page, templateName: string): Promise<void> {
  await pressButton(page, 'New encounter');
  await pressButton(page, new RegExp(`^${templateName}(?!.*Edited)`));
  await expect(page.getByText(/^Section 1 of/)).toBeVisible();
}

/** Answers a yes/no or a choice question. */
export async function pickAnswer(page: Page, question: string, option: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: question, exact: true });
  await group.getByRole('radio', { name: option, exact: true }).click();
}

export async function tickAnswer(page: Page, question: string, option: string): Promise<void> {
  const group = page.getByRole('group', { name: question, exact: true });
  await group.getByRole('checkbox', { name: option, exact: true }).click();
}

export async function typeAnswer(page: Page, question: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: question }).fill(text);
}

export async function expectDraftSaved(page: Page): Promise<void> {
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

/** From the last section. */
export async function submitNote(page: Page): Promise<void> {
  await pressButton(page, 'Review');
  await pressButton(page, 'Submit for signing');
}

/** Newest first. */
export async function fetchEncounters(api: ApiClient, patientId: string): Promise<Encounter[]> {
  const { items } = await api.get('/encounters', { query: { patientId } });
  return Promise.all(items.map(({ id }) => api.get('/encounters/{id}', { path: { id } })));
}
