import { getFlagSeverity, VITAL_TYPES } from '@tendline/clinical-rules';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import type { Chart, VitalReading } from '@/lib/api/types';

export function sortByType(readings: VitalReading[]): VitalReading[] {
  return orderBy(readings, ({ type }) => VITAL_TYPES.indexOf(type));
}

/** The reading with the worst flag. The order of `VITAL_TYPES` breaks a tie. */
export function findMostSevere(readings: VitalReading[]): VitalReading | undefined {
  return maxBy(sortByType(readings), ({ flag }) => getFlagSeverity(flag));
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
