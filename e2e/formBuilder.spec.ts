import { buildLargeContent } from '@/test/templateBuilders';

import { getButton, pressButton } from './steps/controls';
import { fetchEncounters, pickAnswer, startEncounter, submitNote, tickAnswer } from './steps/forms';
import { signNote } from './steps/notes';
import { addPatient, findPatientId } from './steps/patients';
import {
  addSection,
  chooseRowAction,
  openTemplateList,
  pressSheetRow,
  publishForm,
  startForm,
  startQuestion,
  startRule,
} from './steps/templates';
import { expect, test } from './support/fixtures';

test('an admin builds a branching form, which a caregiver fills in and a clinician signs', async ({
  openApp,
  createApi,
  organization,
}) => {
  const { admin, caregivers, clinicians } = organization;

  await test.step('the admin builds and publishes it', async () => {
    const page = await openApp(admin);
    await openTemplateList(page);
    await startForm(page, 'Night round');
    await startQuestion(page, 'At the bedside', 'Yes or no', 'Fall?');
    await pressButton(page, 'Done');

    await addSection(page, 'Injury');
    await startQuestion(page, 'Injury', 'Several choices', 'Injury site');
    await page.getByRole('textbox', { name: 'Option 1' }).fill('Head');
    await page.getByRole('textbox', { name: 'Option 2' }).fill('Hip');
    await page.getByRole('switch', { name: /^Required/ }).click();
    await startRule(page, 'Fall?');
    await pressButton(page, 'Done');
    await expect(getButton(page, /^Injury site/)).toContainText('Show when Fall? is Yes');

    await publishForm(page);
    await expect(page.getByText('Version 1 is published')).toBeVisible();
  });

  await test.step('the caregiver is asked for the injury only after a fall', async () => {
    const page = await openApp(caregivers[0]);
    await addPatient(page);
    await startEncounter(page, 'Night round');
    await pickAnswer(page, 'Fall?', 'No');
    await expect(page.getByText('Section 1 of 1')).toBeVisible();

    await pickAnswer(page, 'Fall?', 'Yes');
    await pressButton(page, 'Next section');
    await tickAnswer(page, 'Injury site', 'Hip');
    await submitNote(page);
  });

  await test.step('the clinician signs the note', async () => {
    const page = await openApp(clinicians[0]);
    await pressButton(page, /Night round/);
    await expect(page.getByText('Hip', { exact: true })).toBeVisible();
    await signNote(page, { assessment: 'Bruised left hip.', plan: 'Hip film today.' });
  });

  const api = await createApi(admin);
  const [encounter] = await fetchEncounters(api, await findPatientId(api, 'Alvarez'));
  expect(encounter).toMatchObject({ templateName: 'Night round', status: 'signed' });
  expect(Object.values(encounter?.answers ?? {})).toEqual(expect.arrayContaining([true, ['Hip']]));
});

test('the outline scrolls to a question that was opened from the list of problems', async ({
  openApp,
  createApi,
  organization,
}) => {
  const content = buildLargeContent(300);
  const fields = content.fields.map((field, index) =>
    index === 249 ? { ...field, min: 2, max: 1, type: 'number' as const } : field,
  );
  const api = await createApi(organization.admin);
  await api.post('/templates', { body: { ...content, fields } });
  const page = await openApp(organization.admin);
  await openTemplateList(page);
  await chooseRowAction(page, 'Yearly survey, Draft', 'Continue the draft');
  await pressButton(page, 'Publish');

  await pressSheetRow(page, 'Survey item 250');
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Actions for Survey item 250')).toBeInViewport();
});
