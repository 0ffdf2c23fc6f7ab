import { screen } from '@testing-library/react-native';
import { INPUT_LIMITS } from '@tendline/clinical-rules';

import { buildQueue } from '@/test/callBuilders';
import { buildBackupQueue, buildPhoneStep } from '@/test/queueBuilders';
import { enterText, openQueueEditor, saveQueue } from '@/test/queueEditor';
import { pressControl } from '@/test/renderApp';

const backupQueue = buildBackupQueue();

async function openSteps(waitTimesSec: number[]) {
  const escalation = waitTimesSec.map((afterSec) => buildPhoneStep(afterSec));
  return (await openQueueEditor(buildQueue({ escalation }), { queues: [backupQueue] })).queue;
}

test('adds a step to another queue', async () => {
  const queue = await openSteps([]);

  await pressControl('Add step');
  await pressControl('Wait time, 60 s');
  await pressControl('2 min', 'radio');
  await pressControl('Queue, Select');
  await pressControl(/Backup physicians/, 'radio');
  await saveQueue();

  expect(queue.escalation).toEqual([{ afterSec: 120, toQueueId: backupQueue.id, toPhone: null }]);
});

test('adds a step to a telephone number', async () => {
  const queue = await openSteps([]);

  await pressControl('Add step');
  await pressControl('Phone number', 'radio');
  enterText('Number to call', '216 555 0177');
  await saveQueue();

  expect(queue.escalation).toEqual([{ afterSec: 60, toQueueId: null, toPhone: '216 555 0177' }]);
});

test('does not offer the queue itself as a target', async () => {
  await openSteps([]);
  await pressControl('Add step');

  await pressControl('Queue, Select');

  expect(await screen.findByRole('radio', { name: /Backup physicians/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Night coverage/ })).toBeNull();
});

test('requires a target', async () => {
  await openSteps([]);
  await pressControl('Add step');

  await pressControl('Save queue');

  expect(await screen.findByText('Choose another queue.')).toBeOnTheScreen();
});

test('reorders steps', async () => {
  const queue = await openSteps([30, 60, 90]);

  await pressControl(/^Step 3/);
  await pressControl('Move up');
  await saveQueue();

  expect(queue.escalation.map(({ afterSec }) => afterSec)).toEqual([30, 90, 60]);
});

test('removes a step', async () => {
  const queue = await openSteps([30, 60, 90]);

  await pressControl(/^Step 2/);
  await pressControl('Remove step');
  await saveQueue();

  expect(queue.escalation.map(({ afterSec }) => afterSec)).toEqual([30, 90]);
});

test('offers no step past the limit', async () => {
  await openSteps(Array<number>(INPUT_LIMITS.escalationStepCount - 1).fill(60));

  await pressControl('Add step');

  expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
  expect(screen.getByText('A queue can have up to 10 steps.')).toBeOnTheScreen();
});
