import { randomUUID } from 'node:crypto';
import {
  convertToMeasurement,
  getStoredUnit,
  getVitalFlag,
  validateVitalEntry,
  type VitalEntry,
  type VitalEntryError,
} from '@tendline/clinical-rules';
import type { RequestContext } from '../context';
import { resolveDeviceTime } from '../deviceTime';
import { ValidationError, type FieldErrors } from '../errors';
import type { CreateVitalRequest } from './schemas';

function describeEntryError(error: VitalEntryError, { type, unit }: VitalEntry): FieldErrors {
  switch (error.reason) {
    case 'out_of_range':
      return { [error.field]: `Must be from ${error.min} to ${error.max} ${error.unit}` };
    case 'diastolic_missing':
      return { value2: 'Required for type=bp' };
    case 'diastolic_not_below_systolic':
      return { value2: 'Must be less than value' };
    case 'unexpected_value2':
      return { value2: `Not allowed for type=${type}` };
    case 'unit_mismatch':
      return { unit: `unit=${unit} does not apply to type=${type}` };
  }
}

function assertValidEntry(entry: VitalEntry, oxygenFlowLpm: number | null): void {
  const error = validateVitalEntry(entry);
  if (error) throw new ValidationError(describeEntryError(error, entry));
  if (oxygenFlowLpm !== null && entry.type !== 'spo2') {
    throw new ValidationError({ oxygenFlowLpm: `Not allowed for type=${entry.type}` });
  }
}

/** Validates, converts and flags an entry, and returns the values to store. */
export function buildReadingColumns(context: RequestContext, request: CreateVitalRequest) {
  const { type, value, value2, unit = getStoredUnit(type), oxygenFlowLpm = null } = request;
  const entry = { type, value, value2, unit };
  assertValidEntry(entry, oxygenFlowLpm);
  const measurement = convertToMeasurement(entry);

  const takenAt = resolveDeviceTime(context.clock, request.takenAt, request.sentAt);
  return {
    id: request.id ?? randomUUID(),
    patientId: request.patientId,
    type,
    value: measurement.value,
    value2: measurement.value2 ?? null,
    unit: getStoredUnit(type),
    enteredValue: value,
    enteredUnit: unit,
    oxygenFlowLpm,
    method: request.method ?? 'manual',
    takenBy: context.user.id,
    takenAt: takenAt.toISOString(),
    flag: getVitalFlag(measurement, context.organization.vitalThresholds),
  };
}
