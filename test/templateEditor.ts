import { randomUUID } from 'node:crypto';

import { fireEvent, screen } from '@testing-library/react-native';

import type { FormTemplate } from '@/lib/api/types';

import { buildAdmin } from './builders';
import { buildTemplate } from './encounterBuilders';
import { openScreen, pressControl, pressDialogButton, renderApp } from './renderApp';
import { buildBranchingContent } from './templateBuilders';

type RenderOptions = Parameters<typeof renderApp>[0];

/** A draft of `buildBranchingContent` in a family of its own, unless `overrides` says otherwise. */
export function buildVersion(overrides: Partial<FormTemplate> = {}): FormTemplate {
  return buildTemplate({ ...buildBranchingContent(), id: randomUUID(), status: 'draft', ...overrides });
}

export async function openTemplateList(templates: FormTemplate[], options: RenderOptions = {}) {
  const environment = await renderApp({ user: buildAdmin(), templates, ...options });
  await openScreen('TemplateList', undefined);
  return environment;
}

/** Opens the editor of `draft`, which is also the fake API's record. `options.templates` are the other versions. */
export async function openTemplateEditor(draft = buildVersion(), options: RenderOptions = {}) {
  const templates = [draft, ...(options.templates ?? [])];
  const environment = await renderApp({ user: buildAdmin(), ...options, templates });
  await openScreen('TemplateEditor', { templateId: draft.id });
  await screen.findByText('Save draft');
  return { ...environment, draft };
}

/** `rowName` is a question, a section, an option, or a listed form with its status, as in "Fall, Draft". */
export async function chooseRowAction(rowName: string, action: string): Promise<void> {
  await pressControl(`Actions for ${rowName}`);
  fireEvent.press(await screen.findByText(action));
}

export async function renameQuestion(label: string, newLabel: string): Promise<void> {
  fireEvent.press(await screen.findByText(label));
  fireEvent.changeText(await screen.findByLabelText('Question'), newLabel);
  await pressControl('Done');
  await screen.findByRole('button', { name: 'Save draft' });
}

export async function saveDraft(): Promise<void> {
  await pressControl('Save draft');
  await screen.findByText('Draft saved');
}

export async function confirmPublishing(): Promise<void> {
  await pressControl('Publish');
  await pressDialogButton(/^Publish version/, 'Publish');
}
