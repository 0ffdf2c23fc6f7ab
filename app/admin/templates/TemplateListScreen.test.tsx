import { screen, waitFor } from '@testing-library/react-native';

import { buildAdmin, buildOrganization } from '@/test/builders';
import { pressControl, pressDialogButton, renderApp } from '@/test/renderApp';
import { buildVersion, chooseRowAction, openTemplateList, saveDraft } from '@/test/templateEditor';

test('counts the forms on the Admin tab', async () => {
  await renderApp({ user: buildAdmin(), templates: [buildVersion({ status: 'published' }), buildVersion()] });

  await pressControl('Admin', 'tab');

  expect(await screen.findByText('1 published · 1 draft')).toBeOnTheScreen();
});

test('starts the next version when a published one is edited', async () => {
  await openTemplateList([buildVersion({ status: 'published' })]);
  await pressControl(/Version 1/);

  await pressControl('Edit as version 2');

  expect(await screen.findByText('Draft of version 2')).toBeOnTheScreen();
});

test('saves a duplicate as a separate form', async () => {
  const original = buildVersion({ status: 'published' });
  const { api } = await openTemplateList([original]);
  await chooseRowAction('Fall, Published', 'Duplicate');

  await saveDraft();

  expect(api.records.templates[1]).toMatchObject({
    name: 'Fall (copy)',
    version: 1,
    fields: original.fields,
  });
});

test('retires a published form', async () => {
  await openTemplateList([buildVersion({ status: 'published' })]);
  await chooseRowAction('Fall, Published', 'Retire');

  await pressDialogButton('Retire “Fall”?', 'Retire');

  expect(await screen.findByText('Retired')).toBeOnTheScreen();
});

test('does not offer to retire the form that documents calls', async () => {
  await openTemplateList([buildVersion({ status: 'published', isDefault: true })]);

  await pressControl('Actions for Fall, Published');

  await screen.findByText('Duplicate');
  expect(screen.queryByText('Retire')).not.toBeOnTheScreen();
});

test('brings a retired form back as a draft', async () => {
  await openTemplateList([buildVersion({ status: 'retired' })]);

  await chooseRowAction('Fall, Retired', 'Bring back');

  expect(await screen.findByText('Draft of version 2')).toBeOnTheScreen();
});

test('deletes a draft', async () => {
  const { api } = await openTemplateList([buildVersion()]);
  await chooseRowAction('Fall, Draft', 'Delete draft');

  await pressDialogButton('Delete this draft?', 'Delete draft');

  await waitFor(() => expect(api.records.templates).toEqual([]));
});

test('offers no change while the organization is suspended', async () => {
  await openTemplateList([buildVersion()], { organization: buildOrganization({ status: 'suspended' }) });

  await screen.findByText('Fall');

  expect(screen.queryByRole('button', { name: /^(New form|Actions for)/ })).not.toBeOnTheScreen();
});
