import { getFlagSeverity, VITAL_TYPES } from '@tendline/clinical-rules';

import type { Chart, VitalReading } from '@/lib/api/types';

export function sortByType(readings: VitalReading[]): VitalReading[] {
  return [...readings].sort((a, b) => VITAL_TYPES.indexOf(a.type) - VITAL_TYPES.indexOf(b.type));
}

/** The reading with the worst flag. The order of `VITAL_TYPES` breaks a tie. */
export function findMostSevere(readings: VitalReading[]): VitalReading | undefined {
  return sortByType(readings).sort((a, b) => getFlagSeverity(b.flag) - getFlagSeverity(a.flag))[0];
}

/** Each reading of `readings` once, newest first. */
export function mergeReadings(readings: VitalReading[]): VitalReading[] {
  const readingsById = new Map(readings.map((reading) => [reading.id, reading]));
  return [...readingsById.values()]
    .map((reading) => ({ reading, timeMs: Date.parse(reading.takenAt) }))
    .sort((a, b) => b.timeMs - a.timeMs)
    .map(({ reading }) => reading);
}

/** A retried reading can be older than the chart's latest of its type, and then does not replace it. */
export function addReadingToChart(chart: Chart, reading: VitalReading): Chart {
  const candidates = mergeReadings([reading, ...chart.latestVitals]);
  return {
    ...chart,
    vitals: mergeReadings([reading, ...chart.vitals]),
    latestVitals: VITAL_TYPES.flatMap((type) => candidates.find((other) => other.type === type) ?? []),
  };
}
