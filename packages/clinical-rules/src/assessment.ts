import { DEFAULT_VITAL_THRESHOLDS } from './thresholds';
import type { MeasureThresholds, VitalThresholds } from './thresholds';
import { roundVitalValue } from './units';
import { getMeasureType, getPrimaryMeasure } from './vitalTypes';
import type { Measurement, VitalFlag, VitalMeasure } from './vitalTypes';

export type VitalAssessment = {
  flag: VitalFlag;
  /** The measure that set the flag: for blood pressure, the worse component. */
  measure: VitalMeasure;
  direction: 'low' | 'high' | null;
  /** Whether the reading opens the "Request clinician" prompt. */
  requiresPrompt: boolean;
};

const FLAG_SEVERITIES: Record<VitalFlag, number> = { normal: 0, low: 1, high: 1, critical: 2 };

/** Returns 0 for `normal`, 1 for `low` and `high`, and 2 for `critical`. */
export function getFlagSeverity(flag: VitalFlag): number {
  return FLAG_SEVERITIES[flag];
}

function classifyValue(
  value: number,
  { criticalBelow, lowBelow, highAbove, criticalAbove }: MeasureThresholds,
): Pick<VitalAssessment, 'flag' | 'direction'> {
  if (criticalBelow !== null && value < criticalBelow) return { flag: 'critical', direction: 'low' };
  if (criticalAbove !== null && value > criticalAbove) return { flag: 'critical', direction: 'high' };
  if (lowBelow !== null && value < lowBelow) return { flag: 'low', direction: 'low' };
  if (highAbove !== null && value > highAbove) return { flag: 'high', direction: 'high' };
  return { flag: 'normal', direction: null };
}

// These NEWS2 bounds open the prompt although the flag stays `low` or `high`.
function exceedsPromptBound(measure: VitalMeasure, value: number): boolean {
  if (measure === 'hr') return value <= 40 || value >= 131;
  if (measure === 'temp') return value >= 39.1;
  return false;
}

function assessMeasure(
  measure: VitalMeasure,
  storedValue: number,
  thresholds: VitalThresholds,
): VitalAssessment {
  const value = roundVitalValue(getMeasureType(measure), storedValue);
  const { flag, direction } = classifyValue(value, thresholds[measure]);
  const requiresPrompt = flag === 'critical' || exceedsPromptBound(measure, value);
  return { flag, measure, direction, requiresPrompt };
}

export function assessVital(
  { type, value, value2 = null }: Measurement,
  thresholds: VitalThresholds = DEFAULT_VITAL_THRESHOLDS,
): VitalAssessment {
  const primary = assessMeasure(getPrimaryMeasure(type), value, thresholds);
  if (type !== 'bp' || value2 === null) return primary;
  const diastolic = assessMeasure('diastolic', value2, thresholds);
  return getFlagSeverity(diastolic.flag) > getFlagSeverity(primary.flag) ? diastolic : primary;
}

export function getVitalFlag(
  measurement: Measurement,
  thresholds: VitalThresholds = DEFAULT_VITAL_THRESHOLDS,
): VitalFlag {
  return assessVital(measurement, thresholds).flag;
}
