export const VITAL_TYPES = ['spo2', 'bp', 'temp', 'hr', 'resp', 'weight', 'glucose'] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const VITAL_FLAGS = ['normal', 'low', 'high', 'critical'] as const;
export type VitalFlag = (typeof VITAL_FLAGS)[number];

export const VITAL_UNITS = ['%', 'mmHg', 'bpm', '°C', '°F', '/min', 'kg', 'lb', 'mg/dL'] as const;
export type VitalUnit = (typeof VITAL_UNITS)[number];

export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** One number of a reading. Blood pressure has two; every other type has one. */
export type VitalMeasure = Exclude<VitalType, 'bp'> | 'systolic' | 'diastolic';

/** A reading in its stored (metric) unit. `value2` is the diastolic pressure. */
export type Measurement = { type: VitalType; value: number; value2?: number | null };

/** A reading in the unit in which it was entered. */
export type VitalEntry = Measurement & { unit: VitalUnit };

/** Returns the measure that a reading's `value` holds. */
export function getPrimaryMeasure(type: VitalType): VitalMeasure {
  return type === 'bp' ? 'systolic' : type;
}

export function getMeasureType(measure: VitalMeasure): VitalType {
  return measure === 'systolic' || measure === 'diastolic' ? 'bp' : measure;
}
