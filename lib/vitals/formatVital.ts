import {
  convertToUnit,
  getDisplayUnit,
  getVitalPrecision,
  type Measurement,
  type UnitSystem,
  type VitalFlag,
} from '@tendline/clinical-rules';

import type { Tone } from '@/constants/colors';
import { translate } from '@/lib/i18n';

export const FLAG_TONES: Record<VitalFlag, Tone> = {
  normal: 'primary',
  low: 'warning',
  high: 'warning',
  critical: 'critical',
};

/** "82", "138/84" or "100.4", in the user's unit. */
export function formatVitalValue({ type, value, value2 }: Measurement, unitSystem: UnitSystem): string {
  const displayValue = convertToUnit(type, value, getDisplayUnit(type, unitSystem));
  const text = displayValue.toFixed(getVitalPrecision(type));
  return typeof value2 === 'number' ? `${text}/${value2}` : text;
}

/** "82 %" or "100.4 °F" */
export function formatVitalWithUnit(measurement: Measurement, unitSystem: UnitSystem): string {
  return `${formatVitalValue(measurement, unitSystem)} ${getDisplayUnit(measurement.type, unitSystem)}`;
}

/** "SpO₂ 82 %" */
export function formatLabelledVital(measurement: Measurement, unitSystem: UnitSystem): string {
  const label = translate(`clinical.vitalAbbreviations.${measurement.type}`);
  return `${label} ${formatVitalWithUnit(measurement, unitSystem)}`;
}
