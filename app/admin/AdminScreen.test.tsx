import { screen } from '@testing-library/react-native';

import { buildAdmin, buildClinician, buildFacility } from '@/test/builders';
import { buildQueue } from '@/test/callBuilders';
import { buildBackupQueue, buildDailyIntervals, MICHIGAN_GAP } from '@/test/queueBuilders';
import { pressControl, renderApp } from '@/test/renderApp';

async function openAdminTab(options: Parameters<typeof renderApp>[0]) {
  await renderApp({ user: buildAdmin(), ...options });
  await pressControl('Admin', 'tab');
}

test('hides the Admin tab from a clinician', async () => {
  await renderApp({ user: buildClinician() });

  expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
});

test('counts the queues and their gaps', async () => {
  const coverage = {
    unlicensedStates: [MICHIGAN_GAP],
    uncoveredHours: buildDailyIntervals('07:00', '19:00'),
  };

  await openAdminTab({ queues: [buildQueue({ coverage }), buildBackupQueue()] });

  expect(await screen.findByText('2 queues')).toBeOnTheScreen();
  expect(screen.getByText('2 gaps')).toBeOnTheScreen();
});

test.each([
  [{ availableCount: 2 }, '2 available'],
  [{ availableCount: 0 }, 'No one available'],
  [{ availableCount: 0, isOpen: false }, 'Closed now'],
])('shows a facility whose default queue has %j as "%s"', async (overrides, expectedText) => {
  await openAdminTab({ queues: [buildQueue(overrides)] });

  expect(await screen.findByRole('button', { name: /Maple Grove/ })).toHaveTextContent(expectedText, {
    exact: false,
  });
});

test('flags a facility without a default queue', async () => {
  await openAdminTab({ facilities: [buildFacility({ defaultQueueId: null })] });

  expect(await screen.findByText('No default queue')).toBeOnTheScreen();
});

test("opens a facility's default queue", async () => {
  await openAdminTab({ queues: [buildQueue()] });

  await pressControl(/Maple Grove/);

  expect(await screen.findByLabelText('Queue name')).toHaveDisplayValue('Night coverage');
});
