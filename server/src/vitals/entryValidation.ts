import { validateVitalEntry, type VitalEntry, type VitalEntryError } from '@tendline/clinical-rules';
import { ValidationError, type FieldErrors } from '../errors';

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

export function assertValidEntry(entry: VitalEntry, oxygenFlowLpm: number | null): void {
  const error = validateVitalEntry(entry);
  if (error) throw new ValidationError(describeEntryError(error, entry));
  if (oxygenFlowLpm !== null && entry.type !== 'spo2') {
    throw new ValidationError({ oxygenFlowLpm: `Not allowed for type=${entry.type}` });
  }
}
