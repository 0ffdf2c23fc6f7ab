import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';

import { recordServerTime } from '@/lib/calls/serverClock';
import type { OutboxSnapshot } from '@/lib/outbox/types';
import { buildPatient, buildReading, buildUser } from '@/test/builders';
import { buildReadingEntry, buildSnapshot, buildStoredEntry } from '@/test/outboxBuilders';

import {
  addLocalReadings,
  findAlertReading,
  buildLocalReadings,
  type DisplayedReading,
} from './localReadings';

const NOW_MS = Date.parse('2026-03-04T10:00:00Z');
const patient = buildPatient();
const storedReading = buildReading({ patientId: patient.id, takenAt: '2026-03-04T08:00:00Z' });
const chart = { patient, latestVitals: [storedReading], vitals: [storedReading], encounters: [] };

function buildPendingReading(overrides: Partial<DisplayedReading> = {}): DisplayedReading {
  return { ...buildReading({ takenAt: '2026-03-04T09:00:00Z' }), uploadStatus: 'pending', ...overrides };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  recordServerTime(new Date().toISOString());
});
afterEach(() => jest.useRealTimers());

describe('buildLocalReadings', () => {
  function getReadings(
    body: Parameters<typeof buildReadingEntry>[0],
    snapshot: Partial<OutboxSnapshot> = {},
  ) {
    const entries = [buildStoredEntry(buildReadingEntry({ patientId: patient.id, ...body }))];
    const context = { author: buildUser(), thresholds: DEFAULT_VITAL_THRESHOLDS };
    return buildLocalReadings(buildSnapshot({ entries, ...snapshot }), context);
  }

  test('converts and flags an unsent reading', () => {
    expect(getReadings({ type: 'temp', value: 100.4, unit: '°F' })).toMatchObject([
      { value: 38, flag: 'high' },
    ]);
  });

  test.each([
    [false, 'uploading'],
    [true, 'pending'],
  ])('with isDelayed=%s gives it uploadStatus=%s', (isDelayed, uploadStatus) => {
    expect(getReadings({}, { isDelayed })).toMatchObject([{ uploadStatus }]);
  });

  test('corrects the time of a device that is three hours slow', () => {
    recordServerTime('2026-03-04T13:00:00Z');

    expect(getReadings({})).toMatchObject([{ takenAt: '2026-03-04T13:00:00.000Z' }]);
  });
});

describe('addLocalReadings', () => {
  test('makes a newer reading the latest of its type', () => {
    const reading = buildPendingReading();

    expect(addLocalReadings(chart, [reading]).latestVitals).toEqual([reading]);
  });

  test('keeps the latest reading when the local one is older', () => {
    const reading = buildPendingReading({ takenAt: '2026-03-04T07:00:00Z' });

    expect(addLocalReadings(chart, [reading]).latestVitals).toEqual([storedReading]);
  });

  test('uses only the chart’s copy of a reading whose acknowledgement was lost', () => {
    expect(addLocalReadings(chart, [buildPendingReading({ id: storedReading.id })])).toEqual(chart);
  });
});

describe('findAlertReading', () => {
  const storedAlert = { ...storedReading, flag: 'low' } as const;

  test('prefers a worse local reading', () => {
    const reading = buildPendingReading({ type: 'resp', flag: 'critical', takenAt: '2026-03-04T07:00:00Z' });

    expect(findAlertReading(storedAlert, [reading], NOW_MS)).toBe(reading);
  });

  test('clears the alert after a normal local reading of its type', () => {
    expect(findAlertReading(storedAlert, [buildPendingReading()], NOW_MS)).toBeNull();
  });

  test('keeps the alert after a normal local reading of another type', () => {
    expect(findAlertReading(storedAlert, [buildPendingReading({ type: 'hr' })], NOW_MS)).toBe(storedAlert);
  });

  test('ignores a local reading that is over a day old', () => {
    const reading = buildPendingReading({ flag: 'critical', takenAt: '2026-03-03T09:59:00Z' });

    expect(findAlertReading(null, [reading], NOW_MS)).toBeNull();
  });
});
