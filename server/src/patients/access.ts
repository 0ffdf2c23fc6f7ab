import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { QueryContext, RequestContext } from '../context';
import { NotFoundError } from '../errors';

export interface PatientReference {
  id: string;
  facilityId: string;
}

/** The condition under which the user may see the enclosing query's `patients` row. */
export function isPatientAccessible({ user }: QueryContext): RawBuilder<SqlBool> {
  const isInOwnFacility = sql<SqlBool>`patients.facility_id = any(${user.facilityIds})`;
  switch (user.role) {
    case 'admin':
      return sql`true`;
    case 'caregiver':
      return isInOwnFacility;
    case 'clinician':
      return sql`(
        ${isInOwnFacility}
        or exists (select from encounters where patient_id = patients.id and clinician_id = ${user.id})
        or exists (
          select from call_requests
          where patient_id = patients.id and ended_at is null
            and (offered_to = ${user.id} or ${user.id} = any(occupied_user_ids))
        )
      )`;
  }
}

/** Throws a NotFoundError for a patient outside the user's scope. `lock` waits for an accept in progress. */
export function getAccessiblePatient(
  context: RequestContext,
  patientId: string,
  { lock = false } = {},
): Promise<PatientReference> {
  return context.db
    .selectFrom('patients')
    .select(['id', 'facilityId'])
    .where('id', '=', patientId)
    .where(isPatientAccessible(context))
    .$if(lock, (query) => query.forKeyShare())
    .executeTakeFirstOrThrow(() => new NotFoundError('patient', patientId));
}
