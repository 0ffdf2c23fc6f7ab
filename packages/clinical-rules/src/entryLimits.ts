import { convertToUnit, getDisplayUnit, roundVitalValue } from './units';
import { getMeasureType, getPrimaryMeasure, UNIT_SYSTEMS } from './vitalTypes';
import type { VitalEntry, VitalMeasure, VitalUnit } from './vitalTypes';

/** Both limits are inclusive. */
type EntryLimits = { min: number; max: number };

export type VitalEntryError =
  | { reason: 'out_of_range'; field: 'value' | 'value2'; min: number; max: number; unit: VitalUnit }
  | { reason: 'diastolic_missing' }
  | { reason: 'diastolic_not_below_systolic' }
  | { reason: 'unit_mismatch' }
  | { reason: 'unexpected_value2' };

const STORED_ENTRY_LIMITS: Record<VitalMeasure, EntryLimits> = {
  spo2: { min: 50, max: 100 },
  systolic: { min: 40, max: 300 },
  diastolic: { min: 20, max: 200 },
  hr: { min: 20, max: 250 },
  temp: { min: 30, max: 45 },
  resp: { min: 0, max: 80 },
  glucose: { min: 10, max: 1000 },
  weight: { min: 0.5, max: 350 },
};

export function getEntryLimits(measure: VitalMeasure, unit: VitalUnit): EntryLimits {
  const type = getMeasureType(measure);
  const { min, max } = STORED_ENTRY_LIMITS[measure];
  return { min: convertToUnit(type, min, unit), max: convertToUnit(type, max, unit) };
}

// Compares in the entered unit, so that exactly the limits named in the error are accepted.
function validateRange(
  measure: VitalMeasure,
  field: 'value' | 'value2',
  value: number,
  unit: VitalUnit,
): VitalEntryError | null {
  const { min, max } = getEntryLimits(measure, unit);
  const roundedValue = roundVitalValue(getMeasureType(measure), value);
  return roundedValue >= min && roundedValue <= max
    ? null
    : { reason: 'out_of_range', field, min, max, unit };
}

function validateDiastolic({ value, value2 = null, unit }: VitalEntry): VitalEntryError | null {
  if (value2 === null) return { reason: 'diastolic_missing' };
  const rangeError = validateRange('diastolic', 'value2', value2, unit);
  if (rangeError) return rangeError;
  const isBelowSystolic = roundVitalValue('bp', value2) < roundVitalValue('bp', value);
  return isBelowSystolic ? null : { reason: 'diastolic_not_below_systolic' };
}

/** Returns the first rule that the entry violates, or null if it can be saved. */
export function validateVitalEntry(entry: VitalEntry): VitalEntryError | null {
  const { type, value, value2 = null, unit } = entry;
  if (!UNIT_SYSTEMS.some((unitSystem) => getDisplayUnit(type, unitSystem) === unit)) {
    return { reason: 'unit_mismatch' };
  }
  const rangeError = validateRange(getPrimaryMeasure(type), 'value', value, unit);
  if (rangeError) return rangeError;
  if (type === 'bp') return validateDiastolic(entry);
  return value2 === null ? null : { reason: 'unexpected_value2' };
}
