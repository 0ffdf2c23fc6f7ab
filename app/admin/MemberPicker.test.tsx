import { screen } from '@testing-library/react-native';
import { INPUT_LIMITS } from '@tendline/clinical-rules';

import type { User } from '@/lib/api/types';
import { buildClinician } from '@/test/builders';
import { buildStaffedQueue } from '@/test/queueBuilders';
import { enterText, openQueueEditor, saveQueue } from '@/test/queueEditor';
import { pressControl } from '@/test/renderApp';

const nair = buildClinician();
const hale = buildClinician({ name: 'Marcus Hale', licensedStates: ['MI'] });

async function openPicker(members: User[], otherUsers: User[]) {
  const { queue } = await openQueueEditor(buildStaffedQueue(members), { users: [...members, ...otherUsers] });
  await pressControl('Edit members');
  await screen.findAllByRole('checkbox');
  return queue;
}

test('saves the checked clinicians as members', async () => {
  const queue = await openPicker([nair], [hale]);

  await pressControl(/Priya Nair/, 'checkbox');
  await pressControl(/Marcus Hale/, 'checkbox');
  await pressControl('Done');
  await saveQueue();

  expect(queue.memberIds).toEqual([hale.id]);
});

test('narrows the list to the search', async () => {
  await openPicker([], [nair, hale]);

  enterText('Search by name or state', 'michigan');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Marcus Hale/);
});

test('does not offer a deactivated clinician', async () => {
  await openPicker([], [nair, { ...hale, active: false }]);

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Priya Nair/);
});

test('adds no member past the limit', async () => {
  const members = Array.from({ length: INPUT_LIMITS.queueMemberCount }, () => buildClinician());
  await openPicker(members, [hale]);
  enterText('Search by name or state', 'hale');

  await pressControl(/Marcus Hale/, 'checkbox');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByText('A queue can have up to 500 members.')).toBeOnTheScreen();
});
