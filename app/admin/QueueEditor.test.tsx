import { act, screen } from '@testing-library/react-native';

import { buildOrganization } from '@/test/builders';
import { buildQueue } from '@/test/callBuilders';
import { buildDailyIntervals, buildPhoneStep, MICHIGAN_GAP } from '@/test/queueBuilders';
import { enterText, openQueueEditor, openQueueList, saveQueue } from '@/test/queueEditor';
import { pressControl } from '@/test/renderApp';

test('adds a queue', async () => {
  await openQueueList();
  await pressControl('Add queue');
  enterText('Queue name', 'Weekend coverage');

  await saveQueue();

  expect(await screen.findByText('Weekend coverage')).toBeOnTheScreen();
});

test('requires a name', async () => {
  await openQueueEditor();
  enterText('Queue name', ' ');

  await pressControl('Save queue');

  expect(await screen.findByText('Enter a name for the queue.')).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  const { api } = await openQueueEditor();
  api.setFault({ type: 'disconnect', requestPrefix: 'PUT /queues' });
  enterText('Queue name', 'Nights');

  await pressControl('Save queue');

  expect(await screen.findByText(/Tendline cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Queue name')).toHaveDisplayValue('Nights');
});

test('keeps a change that is undone after its response was lost', async () => {
  const { api } = await openQueueEditor(buildQueue({ name: 'Night coverage' }));
  api.setFault({ type: 'drop_response', requestPrefix: 'PUT /queues' });
  enterText('Queue name', 'Nights');
  await pressControl('Save queue');
  await screen.findByText(/Tendline cannot be reached/);
  api.setFault(null);

  enterText('Queue name', 'Night coverage');
  await pressControl('Save queue');

  await screen.findByText(/Save again to apply your edits/);
  expect(screen.getByLabelText('Queue name')).toHaveDisplayValue('Night coverage');
});

test('opens the step whose number the server rejects', async () => {
  const { api } = await openQueueEditor(
    buildQueue({ escalation: [buildPhoneStep(30), buildPhoneStep(60, '911')] }),
  );
  const fieldErrors = { 'escalation.1.toPhone': 'Must not be an emergency or service number' };
  api.setFault({ type: 'error', status: 400, code: 'validation_failed', fieldErrors, requestPrefix: 'PUT' });

  await pressControl('Save queue');

  expect(await screen.findByText(/Emergency numbers cannot be used/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Number to call')).toHaveDisplayValue('911');
});

describe('when someone else saved first', () => {
  async function saveIntoConflict() {
    const { queue } = await openQueueEditor();
    enterText('Queue name', 'Nights');
    Object.assign(queue, { revision: 2, fallbackPhone: '+12165550188' });
    await pressControl('Save queue');
    await screen.findByText('Someone else changed this queue');
    return queue;
  }

  test('says what they changed', async () => {
    await saveIntoConflict();

    expect(screen.getByText(/They changed: fallback number\./)).toBeOnTheScreen();
  });

  test('saves both sets of changes on the next try', async () => {
    const queue = await saveIntoConflict();

    await saveQueue();

    expect(queue).toMatchObject({ name: 'Nights', fallbackPhone: '(216) 555-0188', revision: 3 });
  });
});

test('shows a newer revision while nothing is edited', async () => {
  const { api, queue } = await openQueueEditor();
  Object.assign(queue, { revision: 2, name: 'Nights' });

  await act(async () => api.sockets.sockets.sockets.forEach((socket) => socket.conn.close()));

  expect(await screen.findByDisplayValue('Nights')).toBeOnTheScreen();
});

test('asks before leaving with changes', async () => {
  await openQueueEditor();
  enterText('Queue name', 'Nights');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('warns about a state without a licensed member', async () => {
  await openQueueEditor(buildQueue({ coverage: { unlicensedStates: [MICHIGAN_GAP], uncoveredHours: [] } }));

  expect(await screen.findByText('No member is licensed in Michigan (Harbor View).')).toBeOnTheScreen();
});

test('warns about uncovered nights', async () => {
  const uncoveredHours = [...buildDailyIntervals('00:00', '07:00'), ...buildDailyIntervals('19:00', '00:00')];

  await openQueueEditor(buildQueue({ coverage: { unlicensedStates: [], uncoveredHours } }));

  expect(await screen.findByText(/^• Every day, 7 PM to 7 AM\sExtend the hours/)).toBeOnTheScreen();
});

test('says so when coverage cannot be checked', async () => {
  await openQueueEditor(buildQueue(), {
    prepare: ({ api }) => api.setFault({ type: 'disconnect', requestPrefix: 'POST /queues/coverage' }),
  });

  expect(await screen.findByText('Could not check for gaps in coverage')).toBeOnTheScreen();
});

test('offers no edit in a suspended organization', async () => {
  const organization = buildOrganization({ status: 'suspended' });

  await openQueueEditor(buildQueue({ escalation: [buildPhoneStep(60)] }), { organization });

  expect(screen.getByText('Subscription inactive, contact your administrator')).toBeOnTheScreen();
  expect(screen.getByLabelText('Queue name')).toHaveProp('readOnly', true);
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
});
