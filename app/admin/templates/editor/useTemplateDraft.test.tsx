import { screen } from '@testing-library/react-native';

import { openScreen, pressControl, restartApp } from '@/test/renderApp';
import {
  buildVersion,
  confirmPublishing,
  openTemplateEditor,
  renameQuestion,
  saveDraft,
} from '@/test/templateEditor';

const EDITED_FIELDS = [{ label: 'Fall?' }, { label: 'Which side?' }];

async function openEditedDraft() {
  const environment = await openTemplateEditor();
  await renameQuestion('Where?', 'Which side?');
  return environment;
}

test('saves a later edit after a response was lost', async () => {
  const { api, draft } = await openEditedDraft();
  api.setFault({ type: 'drop_response', requestPrefix: 'PUT /templates' });
  await pressControl('Save draft');
  await screen.findByText('Your changes are still here.');
  api.setFault(null);
  await renameQuestion('Which side?', 'Which limb?');

  await saveDraft();

  expect(draft.fields).toMatchObject([{ label: 'Fall?' }, { label: 'Which limb?' }]);
});

test('publishes one version when the first response was lost', async () => {
  const { api } = await openTemplateEditor();
  api.setFault({ type: 'drop_response', requestPrefix: 'POST /templates' });
  await confirmPublishing();
  await screen.findByText('Your changes are still here.');
  api.setFault(null);

  await confirmPublishing();

  expect(await screen.findByText('Version 1 is published')).toBeOnTheScreen();
});

test("saves both admins' edits after a conflict", async () => {
  const { draft } = await openEditedDraft();
  Object.assign(draft, { name: 'Fall at night', revision: 2 });
  await pressControl('Save draft');
  await screen.findByText('Someone else changed this form');

  await saveDraft();

  expect(draft).toMatchObject({ name: 'Fall at night', fields: EDITED_FIELDS });
});

test('saves the next version when another admin published the draft', async () => {
  const { api, draft } = await openEditedDraft();
  draft.status = 'published';

  await saveDraft();

  expect(api.records.templates[1]).toMatchObject({
    familyId: draft.familyId,
    version: 2,
    fields: EDITED_FIELDS,
  });
});

test('creates the draft again when another admin deleted it', async () => {
  const { api } = await openEditedDraft();
  api.records.templates.length = 0;

  await saveDraft();

  expect(api.records.templates).toMatchObject([{ fields: EDITED_FIELDS }]);
});

test('offers to rename a form whose name is taken', async () => {
  await openTemplateEditor(buildVersion(), { templates: [buildVersion({ status: 'published' })] });
  await confirmPublishing();

  await pressControl('Rename');

  expect(await screen.findByLabelText('Form name')).toHaveDisplayValue('Fall');
});

test('restores unsaved edits after a restart', async () => {
  const { services, draft } = await openEditedDraft();

  await restartApp(services);
  await openScreen('TemplateEditor', { templateId: draft.id });

  expect(await screen.findByText('Which side?')).toBeOnTheScreen();
});

test('does not restore edits that were discarded', async () => {
  const { draft } = await openEditedDraft();
  await pressControl('Back');
  await pressControl('Discard');

  await openScreen('TemplateEditor', { templateId: draft.id });

  expect(await screen.findByText('Where?')).toBeOnTheScreen();
});
