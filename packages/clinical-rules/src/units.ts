import { roundToPrecision } from './decimal';
import type { Measurement, UnitSystem, VitalEntry, VitalType, VitalUnit } from './vitalTypes';

const KILOGRAMS_PER_POUND = 0.45359237;

// More decimals than any type displays, so that a value entered in °F or lb reads back unchanged.
const STORED_DECIMAL_COUNT = 3;

const UNITS: Record<VitalType, Record<UnitSystem, VitalUnit> & { decimalCount: number }> = {
  spo2: { metric: '%', us: '%', decimalCount: 0 },
  bp: { metric: 'mmHg', us: 'mmHg', decimalCount: 0 },
  temp: { metric: '°C', us: '°F', decimalCount: 1 },
  hr: { metric: 'bpm', us: 'bpm', decimalCount: 0 },
  resp: { metric: '/min', us: '/min', decimalCount: 0 },
  weight: { metric: 'kg', us: 'lb', decimalCount: 1 },
  glucose: { metric: 'mg/dL', us: 'mg/dL', decimalCount: 0 },
};

export function getStoredUnit(type: VitalType): VitalUnit {
  return UNITS[type].metric;
}

export function getDisplayUnit(type: VitalType, unitSystem: UnitSystem): VitalUnit {
  return UNITS[type][unitSystem];
}

/** Returns the number of decimals with which the type is entered, compared and displayed. */
export function getVitalPrecision(type: VitalType): number {
  return UNITS[type].decimalCount;
}

export function roundVitalValue(type: VitalType, value: number): number {
  return roundToPrecision(value, getVitalPrecision(type));
}

function convertToStoredUnit(value: number, unit: VitalUnit): number {
  if (unit === '°F') return ((value - 32) * 5) / 9;
  if (unit === 'lb') return value * KILOGRAMS_PER_POUND;
  return value;
}

export function convertFromStoredUnit(storedValue: number, unit: VitalUnit): number {
  if (unit === '°F') return (storedValue * 9) / 5 + 32;
  if (unit === 'lb') return storedValue / KILOGRAMS_PER_POUND;
  return storedValue;
}

/** Rounds an entry to its type's precision, then converts it to the stored unit. */
export function convertToMeasurement({ type, value, value2 = null, unit }: VitalEntry): Measurement {
  const convertValue = (enteredValue: number) =>
    roundToPrecision(convertToStoredUnit(roundVitalValue(type, enteredValue), unit), STORED_DECIMAL_COUNT);
  return { type, value: convertValue(value), value2: value2 === null ? null : convertValue(value2) };
}

/** Converts a stored value to `unit`, rounded for display. */
export function convertToUnit(type: VitalType, storedValue: number, unit: VitalUnit): number {
  return roundVitalValue(type, convertFromStoredUnit(storedValue, unit));
}
