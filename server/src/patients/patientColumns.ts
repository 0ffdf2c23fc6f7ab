import { getSortName, isValidBirthDate, type AllergyStatus } from '@tendline/clinical-rules';
import type { RequestContext } from '../context';
import { ValidationError } from '../errors';
import { getUtcDate } from '../clock';
import type { PatientFields } from './schemas';

// An empty list never means "no known allergies": that takes an explicit answer.
function getAllergyStatus({ allergies = [], allergyStatus }: PatientFields): AllergyStatus {
  const hasAllergies = allergies.length > 0;
  if (allergyStatus === undefined) return hasAllergies ? 'recorded' : 'not_recorded';
  if (hasAllergies !== (allergyStatus === 'recorded')) {
    throw new ValidationError({
      allergies: `Must ${hasAllergies ? '' : 'not '}be empty when allergyStatus=${allergyStatus}`,
    });
  }
  return allergyStatus;
}

/** Checks the rules that involve several fields or the date, and returns the values to store. */
export function buildPatientColumns({ clock }: RequestContext, fields: PatientFields) {
  if (!isValidBirthDate(fields.birthDate, getUtcDate(clock))) {
    throw new ValidationError({ birthDate: 'Must be from 1900-01-01 to today' });
  }
  const { medications = [], representative, room = null } = fields;
  return {
    ...fields,
    room,
    sortName: getSortName({ ...fields, room }),
    allergyStatus: getAllergyStatus(fields),
    medications: JSON.stringify(medications.map(({ name, dose, ndc = null }) => ({ name, dose, ndc }))),
    representative: representative ? JSON.stringify(representative) : null,
    updatedAt: clock.now(),
  };
}
