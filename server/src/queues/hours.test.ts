import { expect, test } from 'vitest';
import { isQueueOpen, type WeeklyInterval } from './hours';

function isOpenInNewYork(interval: WeeklyInterval, instant: string): boolean {
  return isQueueOpen({ timezone: 'America/New_York', intervals: [interval] }, Date.parse(instant));
}

test('a queue without hours is always open', () => {
  expect(isQueueOpen(null, 0)).toBe(true);
});

test.each([
  ['2027-01-11T08:59:59-05:00', false],
  ['2027-01-11T09:00:00-05:00', true],
  ['2027-01-11T16:59:59-05:00', true],
  ['2027-01-11T17:00:00-05:00', false],
  ['2027-01-12T12:00:00-05:00', false],
])('Monday 09:00 to 17:00 at %s is open: %s', (instant, expectedOpen) => {
  expect(isOpenInNewYork({ day: 1, start: '09:00', end: '17:00' }, instant)).toBe(expectedOpen);
});

test.each([
  ['2027-01-16T06:00:00-05:00', false],
  ['2027-01-16T19:00:00-05:00', true],
  ['2027-01-17T06:59:00-05:00', true],
  ['2027-01-17T07:00:00-05:00', false],
])('Saturday 19:00 to 07:00 runs into the next week: at %s it is open: %s', (instant, expectedOpen) => {
  expect(isOpenInNewYork({ day: 6, start: '19:00', end: '07:00' }, instant)).toBe(expectedOpen);
});

test('equal start and end mean 24 hours', () => {
  expect(isOpenInNewYork({ day: 1, start: '00:00', end: '00:00' }, '2027-01-11T23:59:00-05:00')).toBe(true);
});

test.each([
  ['2027-03-14T06:59:00-04:00', true],
  ['2027-03-14T07:00:00-04:00', false],
  ['2027-11-07T06:59:00-05:00', true],
  ['2027-11-07T07:00:00-05:00', false],
])(
  'a night shift ends by the wall clock when daylight saving changes: at %s open: %s',
  (instant, expectedOpen) => {
    expect(isOpenInNewYork({ day: 6, start: '19:00', end: '07:00' }, instant)).toBe(expectedOpen);
  },
);
