import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildClinician } from '@/test/builders';
import { buildQueue } from '@/test/callBuilders';
import { buildBackupQueue, buildDailyIntervals, buildStaffedQueue, MICHIGAN_GAP } from '@/test/queueBuilders';
import { enterText, openQueueEditor, openQueueList } from '@/test/queueEditor';
import { pressControl } from '@/test/renderApp';

test("summarizes a queue's hours, members and gaps", async () => {
  const hours = { timezone: 'America/New_York', intervals: buildDailyIntervals('19:00', '07:00') };
  const coverage = { unlicensedStates: [MICHIGAN_GAP], uncoveredHours: [] };

  await openQueueList({ queues: [buildStaffedQueue([buildClinician()], { hours, coverage })] });

  expect(await screen.findByText('Every day, 7 PM to 7 AM · 1 member')).toBeOnTheScreen();
  expect(screen.getByText('No license in Michigan')).toBeOnTheScreen();
});

test('explains queues when there is none', async () => {
  await openQueueList();

  expect(await screen.findByText(/A queue is the group of clinicians/)).toBeOnTheScreen();
});

test('loads the queues on Retry after a failure', async () => {
  const { api } = await openQueueList({
    queues: [buildQueue()],
    prepare: ({ api }) => api.setFault({ type: 'disconnect', requestPrefix: 'GET /queues' }),
  });
  await screen.findByText('No connection');
  api.setFault(null);

  await pressControl('Retry');

  expect(await screen.findByText('Night coverage')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  const openBesideBackup = () =>
    openQueueEditor(buildQueue(), { device: 'tablet', queues: [buildBackupQueue()] });

  test('asks before switching from an edited queue', async () => {
    await openBesideBackup();
    enterText('Queue name', 'Nights');

    await pressControl(/Backup physicians/);
    await pressControl('Discard');

    expect(screen.getByLabelText('Queue name')).toHaveDisplayValue('Backup physicians');
  });

  test('updates a queue that it has just created', async () => {
    const { api } = await openBesideBackup();
    await pressControl('Add queue');
    enterText('Queue name', 'Weekend');
    await pressControl('Save queue');
    await screen.findByText('Queue saved');

    enterText('Queue name', 'Weekend coverage');
    await pressControl('Save queue');

    await waitFor(() =>
      expect(api.records.queues[2]).toMatchObject({ name: 'Weekend coverage', revision: 2 }),
    );
  });

  test('keeps unsaved input when the window narrows to the phone layout', async () => {
    await openBesideBackup();
    enterText('Queue name', 'Nights');

    await act(async () => Dimensions.set({ window: { width: 600, height: 960, scale: 2, fontScale: 1 } }));

    expect(screen.getByLabelText('Queue name')).toHaveDisplayValue('Nights');
  });
});
