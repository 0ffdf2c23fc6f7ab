import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, pressDialogButton } from '@/test/renderApp';
import { buildLargeContent } from '@/test/templateBuilders';
import { buildVersion, chooseRowAction, openTemplateEditor, renameQuestion } from '@/test/templateEditor';

test('asks before a move puts a question above the one that it depends on', async () => {
  await openTemplateEditor();
  await pressControl('Reorder');

  await pressControl('Move Injury up');

  expect(await screen.findByText(/The rule that shows “Where\?” will stop working/)).toBeOnTheScreen();
});

test('opens the question of a problem that prevents publishing', async () => {
  await openTemplateEditor(buildVersion({ fields: buildVersion().fields.slice(1) }));
  await pressControl('Publish');

  await pressDialogButton('Fix 2 problems to publish', 'Where?');

  expect(await screen.findByLabelText('Question')).toHaveDisplayValue('Where?');
});

test('shows an unapplied edit in the preview beside the editor', async () => {
  await openTemplateEditor(buildVersion(), { device: 'tablet' });
  await chooseRowAction('Fall?', 'Edit');

  fireEvent.changeText(await screen.findByLabelText('Help text'), 'A near fall does not count.');

  expect(await screen.findByText('A near fall does not count.')).toBeOnTheScreen();
});

test('explains the limit in place of adding a question to a full form', async () => {
  await openTemplateEditor(buildVersion(buildLargeContent(300)));

  await chooseRowAction('Survey item 1', 'Duplicate');

  expect(await screen.findByLabelText('A form holds up to 300 questions')).toBeOnTheScreen();
});

test('asks before leaving with unsaved changes', async () => {
  await openTemplateEditor();
  await renameQuestion('Where?', 'Which side?');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
