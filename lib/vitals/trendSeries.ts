import {
  convertToUnit,
  getThresholdBands,
  type ThresholdBand,
  type VitalFlag,
  type VitalMeasure,
  type VitalThresholds,
  type VitalType,
  type VitalUnit,
} from '@tendline/clinical-rules';
import groupBy from 'lodash/groupBy';

import { findBand, getMeasures } from './bands';
import { isOnDeviceOnly, type DisplayedReading } from './localReadings';

export interface TrendSample {
  readingId: string;
  timeMs: number;
  /** In the user's unit. */
  value: number;
  flag: VitalFlag;
  isOnDeviceOnly: boolean;
}

export interface TrendSeries {
  measure: VitalMeasure;
  bands: ThresholdBand[];
  /** Newest first. */
  samples: TrendSample[];
}

/** One series for each measure of `type`. `readings` are of that type, newest first. */
export function buildTrendSeries(
  type: VitalType,
  readings: DisplayedReading[],
  unit: VitalUnit,
  thresholds: VitalThresholds,
): TrendSeries[] {
  return getMeasures(type).map((measure) => {
    const bands = getThresholdBands(measure, unit, thresholds);
    const samples = readings.flatMap((reading) => {
      const storedValue = measure === 'diastolic' ? reading.value2 : reading.value;
      if (storedValue === null) return [];
      const value = convertToUnit(type, storedValue, unit);
      // A blood pressure's stored flag does not say which of its two lines is out of range.
      const flag = type === 'bp' ? (findBand(bands, value)?.flag ?? reading.flag) : reading.flag;
      return {
        readingId: reading.id,
        timeMs: Date.parse(reading.takenAt),
        value,
        flag,
        isOnDeviceOnly: isOnDeviceOnly(reading),
      };
    });
    return { measure, bands, samples };
  });
}

export function findExtremes(samples: TrendSample[]): { lowest: TrendSample; highest: TrendSample } {
  return {
    lowest: samples.reduce((lowest, sample) => (sample.value < lowest.value ? sample : lowest)),
    highest: samples.reduce((highest, sample) => (sample.value > highest.value ? sample : highest)),
  };
}

/** Keeps the newest sample, and the lowest and highest of each `bucketMs`, so that no spike is lost. */
export function downsample(samples: TrendSample[], bucketMs: number): TrendSample[] {
  const buckets = Object.values(groupBy(samples, ({ timeMs }) => Math.floor(timeMs / bucketMs)));
  const extremes = new Set(buckets.flatMap((bucket) => Object.values(findExtremes(bucket))));
  return samples.filter((sample, index) => index === 0 || extremes.has(sample));
}
