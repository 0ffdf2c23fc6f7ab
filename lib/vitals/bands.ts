import {
  getFlagSeverity,
  type ThresholdBand,
  type VitalMeasure,
  type VitalType,
} from '@tendline/clinical-rules';
import minBy from 'lodash/minBy';

/** The measure of a reading's `value`, then that of its `value2` if the type has one. */
export function getMeasures(type: VitalType): VitalMeasure[] {
  return type === 'bp' ? ['systolic', 'diastolic'] : [type];
}

/** The band that holds `value`. A boundary belongs to the less severe band. */
export function findBand(bands: ThresholdBand[], value: number): ThresholdBand | undefined {
  const matchingBands = bands.filter(({ from, to }) => value >= from && value <= to);
  return minBy(matchingBands, ({ flag }) => getFlagSeverity(flag));
}
