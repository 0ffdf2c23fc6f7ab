import { buildIntervals } from '@/test/queueBuilders';

import { groupIntervals, isOvernight, joinOvernightIntervals } from './weeklyHours';

test('keeps a day that two intervals repeat', () => {
  expect(groupIntervals(buildIntervals([1, 1], '09:00', '17:00'))).toEqual([
    { days: [1], start: '09:00', end: '17:00' },
  ]);
});

test.each([
  ['19:00', '07:00', true],
  ['07:00', '07:00', true],
  ['07:00', '07:01', false],
  ['19:00', '00:00', false],
])('reports %s to %s as overnight=%s', (start, end, expectedResult) => {
  expect(isOvernight({ start, end })).toBe(expectedResult);
});

test('joins Saturday evening with Sunday morning', () => {
  const intervals = [...buildIntervals([0], '00:00', '07:00'), ...buildIntervals([6], '19:00', '00:00')];

  expect(joinOvernightIntervals(intervals)).toEqual([{ day: 6, start: '19:00', end: '07:00' }]);
});

test.each([
  ['a whole day', '00:00'],
  ['a part that makes it longer than 24 hours', '20:00'],
])('does not join an evening with %s', (_, end) => {
  const intervals = [...buildIntervals([5], '19:00', '00:00'), ...buildIntervals([6], '00:00', end)];

  expect(joinOvernightIntervals(intervals)).toEqual(intervals);
});
