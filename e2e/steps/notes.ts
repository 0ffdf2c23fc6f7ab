import { expect, type Page } from '@playwright/test';

import type { ApiClient } from '@/lib/api/client';
import type { Encounter } from '@/lib/api/types';

import { pressButton } from './controls';

export interface Conclusion {
  assessment: string;
  plan: string;
}

export function getNoteInput(page: Page, name: 'Assessment' | 'Plan' | 'Reason for the amendment') {
  return page.getByRole('textbox', { name, exact: true });
}

/** A phone shows the two parts of a note as tabs, and a tablet side by side. */
export async function openNotePane(page: Page, name: 'Findings' | 'Assessment and plan'): Promise<void> {
  const tab = page.getByRole('tab', { name });
  await expect(tab.or(page.getByRole('heading', { name: 'Assessment and plan' }))).toBeVisible();
  if (await tab.isVisible()) await tab.click();
}

export async function writeConclusion(page: Page, { assessment, plan }: Conclusion): Promise<void> {
  await openNotePane(page, 'Assessment and plan');
  await getNoteInput(page, 'Assessment').fill(assessment);
  await getNoteInput(page, 'Plan').fill(plan);
}

export async function confirmSignature(page: Page): Promise<void> {
  await pressButton(page, 'Sign note');
  await pressButton(page, 'Sign');
}

/** Completes and signs the note that is open. */
export async function signNote(page: Page, conclusion: Conclusion): Promise<void> {
  await writeConclusion(page, conclusion);
  await confirmSignature(page);
  await expect(page.getByText(/^Signed by /).filter({ visible: true })).toBeVisible();
}

/** Submits a note on the default form through the API. */
export async function createSubmittedNote(api: ApiClient, patientId: string): Promise<Encounter> {
  const { id, revision } = await api.post('/encounters', { body: { patientId } });
  return api.post('/encounters/{id}/submit', {
    path: { id },
    body: { revision, answers: { concern: 'New cough since supper.' } },
  });
}
