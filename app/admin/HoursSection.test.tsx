import { screen } from '@testing-library/react-native';

import { buildQueue } from '@/test/callBuilders';
import { buildDailyIntervals, buildIntervals } from '@/test/queueBuilders';
import { enterText, openQueueEditor, saveQueue } from '@/test/queueEditor';
import { pressControl } from '@/test/renderApp';

async function openHours(days: number[]) {
  const hours = { timezone: 'America/New_York', intervals: buildIntervals(days, '19:00', '07:00') };
  const { queue } = await openQueueEditor(buildQueue({ hours }));
  await pressControl('Edit hours');
  return queue;
}

async function pickTime(fieldName: RegExp, time: string) {
  await pressControl(fieldName);
  enterText('Picker value', time);
  await pressControl('Confirm picker');
}

test('saves overnight hours', async () => {
  const { queue } = await openQueueEditor();
  await pressControl('Edit hours');
  await pressControl('Set hours', 'radio');

  await pickTime(/^From/, '19:00');
  await pickTime(/^Until/, '07:00');
  await saveQueue();

  expect(queue.hours?.intervals).toEqual(buildDailyIntervals('19:00', '07:00'));
});

test('saves a time zone that is picked by its common name', async () => {
  const queue = await openHours([1]);

  await pressControl('Time zone, Eastern Time');
  await pressControl('Central Time', 'radio');
  await saveQueue();

  expect(queue.hours?.timezone).toBe('America/Chicago');
});

test('starts a new row with the days that no row has', async () => {
  await openHours([1, 2, 3, 4, 5]);

  await pressControl('Add hours');

  expect(await screen.findByText('Weekdays, 7 PM to 7 AM; Weekends, 9 AM to 5 PM')).toBeOnTheScreen();
});

test('requires a day in each row', async () => {
  await openHours([1]);
  await pressControl('Monday', 'checkbox');

  await pressControl('Save queue');

  expect(await screen.findByText('Choose at least one day.')).toBeOnTheScreen();
});

test('saves no hours for a queue that is always open', async () => {
  const queue = await openHours([1]);

  await pressControl('Always open', 'radio');
  await saveQueue();

  expect(queue.hours).toBeNull();
});
