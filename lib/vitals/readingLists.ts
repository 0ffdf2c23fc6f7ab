import { getFlagSeverity, VITAL_TYPES } from '@tendline/clinical-rules';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { VitalReading } from '@/lib/api/types';

import { getRangeStartMs } from './trendRange';

// The server's limit on a chart's `vitals`.
const CHART_READING_COUNT = 50;

export function sortByType(readings: VitalReading[]): VitalReading[] {
  return orderBy(readings, ({ type }) => VITAL_TYPES.indexOf(type));
}

/** The worst flag within a day of the newest reading. The order of `VITAL_TYPES` breaks a tie. */
export function findMostSevere(readings: VitalReading[]): VitalReading | undefined {
  const startMs = getRangeStartMs('day', Math.max(...readings.map(({ takenAt }) => Date.parse(takenAt))));
  const currentReadings = readings.filter(({ takenAt }) => Date.parse(takenAt) >= startMs);
  return maxBy(sortByType(currentReadings), ({ flag }) => getFlagSeverity(flag));
}

/** The first copy of each reading, newest first. */
export function mergeReadings<Reading extends VitalReading>(readings: Reading[]): Reading[] {
  return orderBy(uniqBy(readings, 'id'), ({ takenAt }) => Date.parse(takenAt), 'desc');
}

/** Whether a chart's `vitals` hold every reading since `startMs`. */
export function coversRange(chartReadings: VitalReading[], startMs: number): boolean {
  const oldestReading = chartReadings[CHART_READING_COUNT - 1];
  return !oldestReading || Date.parse(oldestReading.takenAt) < startMs;
}
