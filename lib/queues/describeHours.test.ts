import { buildDailyIntervals, buildIntervals } from '@/test/queueBuilders';

import { describeHours, describeIntervals } from './describeHours';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[5, 6, 0], 'Fri to Sun'],
  [[1, 2], 'Mon, Tue'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
])('describes days %j as "%s"', (days, expectedText) => {
  expect(describeIntervals(buildIntervals(days, '19:00', '07:00'))).toEqual([
    `${expectedText}, 7 PM to 7 AM`,
  ]);
});

test.each([
  ['08:30', '12:00', '8:30 AM to noon'],
  ['18:00', '00:00', '6 PM to midnight'],
  ['00:00', '00:00', 'all day'],
  ['07:00', '07:00', '24 hours from 7 AM'],
])('describes %s to %s as "%s"', (start, end, expectedText) => {
  expect(describeIntervals(buildDailyIntervals(start, end))).toEqual([`Every day, ${expectedText}`]);
});

test('lists days with different times separately', () => {
  const intervals = [...buildIntervals([1], '09:00', '17:00'), ...buildIntervals([6, 0], '00:00', '00:00')];

  expect(describeIntervals(intervals)).toEqual(['Mon, 9 AM to 5 PM', 'Weekends, all day']);
});

test('describes a queue without hours as always open', () => {
  expect(describeHours(null)).toBe('Always open');
});

test('describes hours without an interval as never open', () => {
  expect(describeHours({ timezone: 'America/New_York', intervals: [] })).toBe('Never open');
});
