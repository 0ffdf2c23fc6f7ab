import type { Patient } from '@/lib/api/types';
import type { ConcurrentEdits } from '@/lib/patients/mergeEdits';
import { getFormValues } from '@/lib/patients/patientForm';

import { buildPatient } from './builders';

/** Two edits of one patient, each given as its changes to `base`. */
export function buildEdits({
  base,
  local,
  remote,
}: Partial<ConcurrentEdits<Partial<Patient>>>): ConcurrentEdits {
  return {
    base: getFormValues(buildPatient(base)),
    local: getFormValues(buildPatient({ ...base, ...local })),
    remote: getFormValues(buildPatient({ ...base, ...remote })),
  };
}
