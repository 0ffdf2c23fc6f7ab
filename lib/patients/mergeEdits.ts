import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import unionWith from 'lodash/unionWith';

import type { PatientFormValues } from './patientForm';

export interface ConcurrentEdits<Value = PatientFormValues> {
  /** What both users started from. */
  base: Value;
  /** This user's unsaved input. */
  local: Value;
  /** What the other user saved. */
  remote: Value;
}

function selectField<Value, Name extends keyof Value>(edits: ConcurrentEdits<Value>, name: Name) {
  return { base: edits.base[name], local: edits.local[name], remote: edits.remote[name] };
}

function mergeValue<Value>({ base, local, remote }: ConcurrentEdits<Value>): Value {
  return isEqual(local, base) ? remote : local;
}

/** Applies both users' additions and removals, so that neither loses an allergy or a medication. */
function mergeRows<Row>(edits: ConcurrentEdits<Row[]>): Row[] {
  const { base, local, remote } = edits;
  if (isEqual(local, base) || isEqual(remote, base)) return mergeValue(edits);
  const removedRows = differenceWith(base, local, isEqual);
  const addedRows = differenceWith(local, base, isEqual);
  return unionWith(differenceWith(remote, removedRows, isEqual), addedRows, isEqual);
}

function mergeAllergies(edits: ConcurrentEdits): Pick<PatientFormValues, 'allergies' | 'allergyStatus'> {
  const allergies = mergeRows(selectField(edits, 'allergies'));
  if (allergies.some(({ text }) => text.trim())) return { allergies, allergyStatus: 'recorded' };
  const status = mergeValue(selectField(edits, 'allergyStatus'));
  return { allergies: [], allergyStatus: status === 'recorded' ? 'not_recorded' : status };
}

/** A unit belongs to its facility, so it comes from a user who has the merged facility. */
function mergeLocation(edits: ConcurrentEdits): Pick<PatientFormValues, 'facilityId' | 'unit'> {
  const { local, remote } = edits;
  const facilityId = mergeValue(selectField(edits, 'facilityId'));
  if (local.facilityId === remote.facilityId)
    return { facilityId, unit: mergeValue(selectField(edits, 'unit')) };
  return { facilityId, unit: facilityId === local.facilityId ? local.unit : remote.unit };
}

/** A three-way merge: the local value where this user changed it, and the remote value elsewhere. */
export function mergeEdits(edits: ConcurrentEdits): PatientFormValues {
  const representative = selectField(edits, 'representative');
  return {
    givenName: mergeValue(selectField(edits, 'givenName')),
    familyName: mergeValue(selectField(edits, 'familyName')),
    birthDate: mergeValue(selectField(edits, 'birthDate')),
    sex: mergeValue(selectField(edits, 'sex')),
    mrn: mergeValue(selectField(edits, 'mrn')),
    ...mergeLocation(edits),
    room: mergeValue(selectField(edits, 'room')),
    ...mergeAllergies(edits),
    codeStatus: mergeValue(selectField(edits, 'codeStatus')),
    precautions: mergeRows(selectField(edits, 'precautions')),
    medications: mergeRows(selectField(edits, 'medications')),
    problems: mergeRows(selectField(edits, 'problems')),
    representative: {
      name: mergeValue(selectField(representative, 'name')),
      relationship: mergeValue(selectField(representative, 'relationship')),
      phone: mergeValue(selectField(representative, 'phone')),
    },
  };
}
