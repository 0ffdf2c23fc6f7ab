import { roundToPrecision } from './decimal';
import { getEntryLimits } from './entryLimits';
import { DEFAULT_VITAL_THRESHOLDS } from './thresholds';
import type { VitalThresholds } from './thresholds';
import { convertFromStoredUnit, getVitalPrecision } from './units';
import { getMeasureType } from './vitalTypes';
import type { VitalFlag, VitalMeasure, VitalUnit } from './vitalTypes';

export type ThresholdBand = { from: number; to: number; flag: VitalFlag };

/**
 * Returns ascending, contiguous bands that cover the entry limits, in `unit`. A value on the boundary of
 * two bands has the flag of the less severe one.
 */
export function getThresholdBands(
  measure: VitalMeasure,
  unit: VitalUnit,
  thresholds: VitalThresholds = DEFAULT_VITAL_THRESHOLDS,
): ThresholdBand[] {
  const { min, max } = getEntryLimits(measure, unit);
  const { criticalBelow, lowBelow, highAbove, criticalAbove } = thresholds[measure];
  const decimalCount = getVitalPrecision(getMeasureType(measure));

  // Values are rounded before comparison, so a flag changes half a step beyond its bound. Converting the
  // bound itself would put 100.3 °F, which is normal, inside the high band.
  const halfStep = 0.5 / 10 ** decimalCount;
  const getLowerBoundary = (bound: number | null) =>
    bound === null
      ? min
      : roundToPrecision(convertFromStoredUnit(bound - halfStep, unit), decimalCount, Math.ceil);
  const getUpperBoundary = (bound: number | null) =>
    bound === null
      ? max
      : roundToPrecision(convertFromStoredUnit(bound + halfStep, unit), decimalCount, Math.floor);

  const bandEnds: Omit<ThresholdBand, 'from'>[] = [
    { flag: 'critical', to: getLowerBoundary(criticalBelow) },
    { flag: 'low', to: getLowerBoundary(lowBelow) },
    { flag: 'normal', to: getUpperBoundary(highAbove ?? criticalAbove) },
    { flag: 'high', to: getUpperBoundary(criticalAbove) },
    { flag: 'critical', to: max },
  ];

  const bands: ThresholdBand[] = [];
  for (const bandEnd of bandEnds) {
    const from = bands.at(-1)?.to ?? min;
    const to = Math.min(bandEnd.to, max);
    if (to > from) bands.push({ from, to, flag: bandEnd.flag });
  }
  return bands;
}
