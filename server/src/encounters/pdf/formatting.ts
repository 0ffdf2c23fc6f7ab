import {
  convertToUnit,
  getDisplayUnit,
  getVitalPrecision,
  isAnswered,
  UNIT_SYSTEMS,
  type Answer,
  type CodeStatus,
  type FormField,
  type Sex,
  type VitalFlag,
  type VitalType,
  type VitalUnit,
} from '@tendline/clinical-rules';
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { DateTime } from 'luxon';
import type { VitalReading } from '../../vitals/schemas';
import type { Encounter } from '../schemas';

const LOCALE = 'en-US';

export const SEX_LABELS: Record<Sex, string> = {
  female: 'Female',
  male: 'Male',
  other: 'Other',
  unknown: 'Unknown',
};

export const VITAL_LABELS: Record<VitalType, string> = {
  spo2: 'SpO₂',
  bp: 'Blood pressure',
  temp: 'Temperature',
  hr: 'Pulse',
  resp: 'Respirations',
  weight: 'Weight',
  glucose: 'Blood glucose',
};

// In capitals, because a fax has no color.
export const FLAG_LABELS: Record<VitalFlag, string> = {
  normal: 'No alert',
  low: 'LOW',
  high: 'HIGH',
  critical: 'CRITICAL',
};

const CODE_STATUS_LABELS: Record<CodeStatus, string> = {
  full_code: 'Full code',
  dnr: 'DNR',
  dnr_dni: 'DNR/DNI',
  comfort_care: 'Comfort care',
};

/** "Mar 4, 1941" */
export function formatDate(isoDate: string): string {
  return DateTime.fromISO(isoDate, { zone: 'utc', locale: LOCALE }).toFormat('MMM d, yyyy');
}

/** "Jan 11, 2027, 9:05 AM EST" */
export function formatTime(timestamp: string, timezone: string): string {
  return DateTime.fromISO(timestamp, { zone: timezone, locale: LOCALE }).toFormat('MMM d, yyyy, h:mm a ZZZZ');
}

export function formatPhoneNumber(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatNational() ?? phone;
}

export function formatCodeStatus({ codeStatus }: Encounter['patient']): string {
  return codeStatus ? CODE_STATUS_LABELS[codeStatus] : 'Code status not recorded';
}

export function formatAllergies({ allergyStatus, allergies }: Encounter['patient']): string {
  if (allergyStatus === 'recorded') return allergies.join('; ');
  return allergyStatus === 'none_known' ? 'No known allergies' : 'Allergies not recorded';
}

function formatInUnit({ type, value, value2 }: VitalReading, unit: VitalUnit): string {
  const firstValue = convertToUnit(type, value, unit).toFixed(getVitalPrecision(type));
  return value2 === null ? `${firstValue} ${unit}` : `${firstValue}/${value2} ${unit}`;
}

/** "100.4 °F (38.0 °C)" or "88 % on room air". The reader's preferred unit is unknown, so both are given. */
export function formatReading(reading: VitalReading): string {
  const { type, enteredUnit, oxygenFlowLpm } = reading;
  const enteredValue = formatInUnit(reading, enteredUnit);
  const otherUnit = UNIT_SYSTEMS.map((system) => getDisplayUnit(type, system)).find(
    (unit) => unit !== enteredUnit,
  );
  if (otherUnit) return `${enteredValue} (${formatInUnit(reading, otherUnit)})`;
  if (oxygenFlowLpm === null) return enteredValue;
  return `${enteredValue} on ${oxygenFlowLpm === 0 ? 'room air' : `oxygen at ${oxygenFlowLpm} L/min`}`;
}

/** Returns null if `answer` is no answer. */
export function formatAnswer(
  field: FormField,
  answer: Answer | undefined,
  readings: VitalReading[],
): string | null {
  if (!isAnswered(answer)) return null;
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  if (typeof answer === 'number') return field.unit ? `${answer} ${field.unit}` : String(answer);
  if (typeof answer === 'string') return field.type === 'date' ? formatDate(answer) : answer.trim();
  if (Array.isArray(answer)) return answer.join('; ');

  const reading = readings.find(({ id }) => id === answer.readingId);
  if (!reading) throw new Error(`field key=${field.key} refers to missing reading id=${answer.readingId}`);
  return reading.flag === 'normal'
    ? formatReading(reading)
    : `${formatReading(reading)} – ${FLAG_LABELS[reading.flag]}`;
}
