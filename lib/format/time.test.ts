import {
  formatDate,
  formatDateOnly,
  formatDateTime,
  formatDuration,
  formatElapsedTime,
  parseDateOnly,
} from './time';

const NOW = new Date(2027, 0, 11, 2, 6);

test('shows a date-only string as the same calendar date', () => {
  expect(formatDate('1941-03-04')).toBe('Mar 4, 1941');
});

test('keeps a date-only string through a date picker', () => {
  expect(formatDateOnly(parseDateOnly('1941-03-04'))).toBe('1941-03-04');
});

test.each([
  [new Date(2027, 0, 11, 0, 5), '12:05 AM'],
  [new Date(2027, 0, 10, 22, 15), 'Yesterday, 10:15 PM'],
  [new Date(2027, 0, 2, 9, 0), 'Jan 2, 9:00 AM'],
  [new Date(2026, 11, 30, 9, 0), 'Dec 30, 2026, 9:00 AM'],
])('formats %p as %s', (time, expectedText) => {
  expect(formatDateTime(time, NOW)).toBe(expectedText);
});

test.each([
  [-5, 'now'],
  [0, 'now'],
  [1, '1 min'],
  [59, '59 min'],
  [60, '1 h'],
  [1439, '23 h'],
  [1440, '1 d'],
])('formats %i elapsed minutes as %s', (minuteCount, expectedText) => {
  expect(formatElapsedTime(NOW.getTime() - minuteCount * 60_000, NOW)).toBe(expectedText);
});

test.each([
  [-1000, '0:00'],
  [42_900, '0:42'],
  [725_000, '12:05'],
])('formats a duration of %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
