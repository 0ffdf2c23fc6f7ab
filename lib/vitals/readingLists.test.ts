import { buildReading } from '@/test/builders';

import { coversRange, findMostSevere } from './readingLists';

const storedReading = buildReading({ takenAt: '2026-03-04T08:00:00Z' });

test('does not rank an old alert above the current readings', () => {
  const oldAlert = buildReading({ type: 'glucose', flag: 'critical', takenAt: '2026-02-20T08:00:00Z' });

  expect(findMostSevere([oldAlert, storedReading])).toBe(storedReading);
});

test.each([
  [49, '2026-03-01T00:00:00Z', true],
  [50, '2026-03-01T00:00:00Z', false],
  [50, '2026-03-05T00:00:00Z', true],
])('a chart with %i readings of March 4 covers the range from %s: %s', (readingCount, start, expected) => {
  const readings = Array.from({ length: readingCount }, () => storedReading);

  expect(coversRange(readings, Date.parse(start))).toBe(expected);
});
