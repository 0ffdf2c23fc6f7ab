import { getFlagSeverity, VITAL_TYPES } from '@tendline/clinical-rules';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Chart, VitalReading } from '@/lib/api/types';

import { getRangeStartMs } from './trendRange';

export function sortByType(readings: VitalReading[]): VitalReading[] {
  return orderBy(readings, ({ type }) => VITAL_TYPES.indexOf(type));
}

/** The worst flag within a day of the newest reading. The order of `VITAL_TYPES` breaks a tie. */
export function findMostSevere(readings: VitalReading[]): VitalReading | undefined {
  const startMs = getRangeStartMs('day', Math.max(...readings.map(({ takenAt }) => Date.parse(takenAt))));
  const currentReadings = readings.filter(({ takenAt }) => Date.parse(takenAt) >= startMs);
  return maxBy(sortByType(currentReadings), ({ flag }) => getFlagSeverity(flag));
}

/** Each reading of `readings` once, newest first. */
export function mergeReadings(readings: VitalReading[]): VitalReading[] {
  return orderBy(uniqBy(readings, 'id'), ({ takenAt }) => Date.parse(takenAt), 'desc');
}

/** A retried reading can be older than the chart's latest of its type, and then does not replace it. */
export function addReadingToChart(chart: Chart, reading: VitalReading): Chart {
  return {
    ...chart,
    vitals: mergeReadings([reading, ...chart.vitals]),
    latestVitals: uniqBy(mergeReadings([reading, ...chart.latestVitals]), 'type'),
  };
}
