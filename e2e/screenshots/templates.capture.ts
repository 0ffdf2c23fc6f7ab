import type { Page } from '@playwright/test';

import { buildBranchingContent, buildLargeContent } from '@/test/templateBuilders';

import { getButton, pressButton } from '../steps/controls';
import {
  chooseRowAction,
  openTemplateList,
  pressDialogButton,
  pressSheetRow,
  publishForm,
  startForm,
  startQuestion,
  startRule,
} from '../steps/templates';
import { goOffline, restartApp } from '../support/network';
import { captureScreen, expect, test } from '../support/screenshots';

test.use({ organizationOptions: {} });

const isPhone = () => test.info().project.name === 'phone';

async function openDraft(page: Page, name: string): Promise<void> {
  await openTemplateList(page);
  await chooseRowAction(page, `${name}, Draft`, 'Continue the draft');
  await expect(getButton(page, 'Save draft')).toBeVisible();
}

test('the list of forms and a published version', async ({ openApp, createApi, organization }) => {
  const api = await createApi(organization.admin);
  await api.post('/templates', { body: { ...buildBranchingContent(), name: 'Night round' } });
  const page = await openApp(organization.admin);
  await openTemplateList(page);

  await pressButton(page, 'Actions for Breathing trouble, Published');
  await captureScreen(page, 'template-actions');

  await pressSheetRow(page, 'Retire');
  await captureScreen(page, 'template-retire');

  await pressDialogButton(page, 'Retire');
  await expect(page.getByText('Retired', { exact: true })).toBeAttached();
  await captureScreen(page, 'template-list');

  await pressButton(page, /^Fall assessment/);
  await expect(page.getByText('Version 1 is published')).toBeVisible();
  await captureScreen(page, 'template-published');
});

test('the next version of a form', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await openTemplateList(page);
  await chooseRowAction(page, 'Fall assessment, Published', 'Edit');
  await expect(getButton(page, 'Save draft')).toBeVisible();
  await captureScreen(page, 'template-editor');

  if (isPhone()) {
    await pressButton(page, 'Preview');
    await captureScreen(page, 'template-preview');
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Publish');
  await captureScreen(page, 'template-publish');
  await pressDialogButton(page, 'Cancel');

  await pressButton(page, 'Reorder');
  await captureScreen(page, 'template-reorder');
  await pressButton(page, 'Move Did the patient fall? down');
  await captureScreen(page, 'template-move-warning');
  await pressDialogButton(page, 'Cancel');
  await pressButton(page, 'Done');

  await pressButton(page, /^Did anyone see the fall/);
  await page.getByRole('heading', { name: 'Questions that depend on this answer' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'template-dependents');
  await pressButton(page, 'Done');

  await pressButton(page, 'Actions for Did the patient fall?');
  await captureScreen(page, 'template-question-actions');
  await pressSheetRow(page, 'Remove');
  await captureScreen(page, 'template-remove-warning');
  await pressDialogButton(page, 'Remove');
  await captureScreen(page, 'template-marked-problems');

  await pressButton(page, 'Publish');
  await captureScreen(page, 'template-problems');
  await pressSheetRow(page, 'Did anyone see the fall');
  await captureScreen(page, 'template-problem-question');
});

test('a new form', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await openTemplateList(page);
  await pressButton(page, 'New form');
  await page.getByLabel('Form name').fill('Fever check');
  await captureScreen(page, 'template-details');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'template-empty');

  await pressButton(page, 'Add question to At the bedside');
  await captureScreen(page, 'template-types');
  await pressSheetRow(page, 'Vital sign');
  await pressButton(page, 'Done');
  await captureScreen(page, 'template-question-errors');
  await pressButton(page, /^Vital sign,/);
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await pressButton(page, 'Done');

  await startQuestion(page, 'At the bedside', 'Several choices', 'Other signs');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Chills');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Cough');
  await page.getByRole('switch', { name: /^Required/ }).click();
  await captureScreen(page, 'template-options');
  await pressButton(page, 'Done');

  await startQuestion(page, 'At the bedside', 'Number', 'Days with a fever');
  await page.getByLabel('Lowest').fill('0');
  await page.getByLabel('Highest').fill('30');
  await page.getByLabel('Unit').fill('days');
  await captureScreen(page, 'template-number');
  await page.getByRole('radio', { name: 'Only when…' }).click();
  await captureScreen(page, 'template-rule-source');
  await page.getByRole('radio', { name: 'Temperature' }).click();
  await page.getByRole('textbox', { name: 'Answer (°F)' }).fill('100.4');
  await page.getByText('Show when Temperature is above 100.4 °F').scrollIntoViewIfNeeded();
  await captureScreen(page, 'template-rule');
  await pressButton(page, 'Done');

  await pressButton(page, 'Add section');
  await captureScreen(page, 'template-section');
  await pressButton(page, 'Back');

  await publishForm(page);
  await expect(page.getByRole('alert').getByText('Version 1 is published')).toBeVisible();
  await captureScreen(page, 'template-just-published');
});

test('a save that meets another admin, and one without a connection', async ({
  openApp,
  createApi,
  organization,
}) => {
  const api = await createApi(organization.admin);
  const content = buildBranchingContent();
  const { id, revision } = await api.post('/templates', { body: content });
  const page = await openApp(organization.admin);
  await openDraft(page, content.name);
  await startQuestion(page, 'Injury', 'Text', 'Describe the injury');
  await startRule(page, 'Fall?');
  await pressButton(page, 'Done');

  await api.put('/templates/{id}', { path: { id }, body: { ...content, name: 'Fall at night', revision } });
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Someone else changed this form')).toBeVisible();
  await captureScreen(page, 'template-merged');

  await goOffline(page);
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Your changes are still here.')).toBeVisible();
  await captureScreen(page, 'template-offline');
});

test('a form that is loading', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  // The route never answers.
  await page.route(/\/templates\/[^/]+$/, () => undefined);
  await openTemplateList(page);

  await pressButton(page, /^Wound/);

  await captureScreen(page, 'template-loading');
});

test('unsaved edits after a restart', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await openTemplateList(page);
  await startForm(page, 'Night round');
  await startQuestion(page, 'At the bedside', 'Yes or no', 'Asleep?');
  await pressButton(page, 'Done');
  await expect(getButton(page, 'Actions for Asleep?')).toBeVisible();

  await restartApp(page);
  await openTemplateList(page);
  await pressButton(page, 'New form');

  await expect(getButton(page, 'Actions for Asleep?')).toBeVisible();
  await captureScreen(page, 'template-restored');
});

test('a form that cannot be loaded', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await openTemplateList(page);
  await goOffline(page);

  await pressButton(page, /^Wound/);

  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await captureScreen(page, 'template-unavailable');
});

test('a form at its limit', async ({ openApp, createApi, organization }) => {
  const api = await createApi(organization.admin);
  const { name } = await api.post('/templates', { body: buildLargeContent(300) });
  const page = await openApp(organization.admin);
  await openDraft(page, name);
  await captureScreen(page, 'template-full');

  await chooseRowAction(page, 'Survey item 1', 'Duplicate');
  await captureScreen(page, 'template-limit');
});

test.describe('suspended organization', () => {
  test.use({ organizationOptions: { status: 'suspended' } });

  test('a read-only form', async ({ openApp, organization }) => {
    const page = await openApp(organization.admin);
    await openTemplateList(page);
    await pressButton(page, /^Fall assessment/);
    await expect(page.getByRole('heading', { name: 'Injury check' })).toBeAttached();
    await captureScreen(page, 'template-read-only');
  });
});
