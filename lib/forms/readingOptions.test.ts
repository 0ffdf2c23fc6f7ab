import type { DisplayedReading } from '@/lib/vitals/localReadings';
import { buildReading } from '@/test/builders';

import { getReadingOptions } from './readingOptions';

const NOW_MS = Date.parse('2026-03-04T12:00:00Z');

function buildOldReading(ageHours: number): DisplayedReading {
  return buildReading({ type: 'spo2', takenAt: new Date(NOW_MS - ageHours * 3_600_000).toISOString() });
}

function getOptions(readings: DisplayedReading[], selectedId?: string) {
  return getReadingOptions(readings, { type: 'spo2', selectedId, nowMs: NOW_MS });
}

test('offers the three newest readings', () => {
  const readings = [1, 2, 3, 4].map(buildOldReading);

  expect(getOptions(readings)).toEqual(readings.slice(0, 3));
});

test.each([
  [24, 1],
  [25, 0],
])('offers a reading that is %i hours old %i times', (ageHours, expectedCount) => {
  expect(getOptions([buildOldReading(ageHours)])).toHaveLength(expectedCount);
});

test('keeps the selected reading however old', () => {
  const reading = buildOldReading(48);

  expect(getOptions([reading], reading.id)).toEqual([reading]);
});

test('does not offer a reading that the server rejected', () => {
  expect(getOptions([{ ...buildOldReading(1), uploadStatus: 'rejected' }])).toEqual([]);
});
