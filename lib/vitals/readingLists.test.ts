import { buildPatient, buildReading } from '@/test/builders';

import { addReadingToChart, findMostSevere } from './readingLists';

const storedReading = buildReading({ takenAt: '2026-03-04T08:00:00Z' });
const chart = {
  patient: buildPatient(),
  latestVitals: [storedReading],
  vitals: [storedReading],
  encounters: [],
};

test('makes a newer reading the latest of its type', () => {
  const reading = buildReading({ takenAt: '2026-03-04T09:00:00Z' });

  expect(addReadingToChart(chart, reading).latestVitals).toEqual([reading]);
});

test('keeps the latest reading when an older one is saved late', () => {
  const reading = buildReading({ takenAt: '2026-03-04T07:00:00Z' });

  expect(addReadingToChart(chart, reading).latestVitals).toEqual([storedReading]);
});

test('does not list a reading twice when a refetch delivered it first', () => {
  expect(addReadingToChart(chart, storedReading).vitals).toEqual([storedReading]);
});

test('does not rank an old alert above the current readings', () => {
  const oldAlert = buildReading({ type: 'glucose', flag: 'critical', takenAt: '2026-02-20T08:00:00Z' });

  expect(findMostSevere([oldAlert, storedReading])).toBe(storedReading);
});
