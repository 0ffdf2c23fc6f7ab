import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../context';

/** The encounter that a new reading belongs to: the active call's, else the user's own newest draft. */
export function selectOpenEncounterId(
  { user }: RequestContext,
  patientId: string,
): RawBuilder<string | null> {
  // The lock waits for a signature in progress, so that no reading is added to a signed note.
  return sql`(
    select encounters.id from encounters
    left join call_requests as active_call
      on active_call.id = encounters.call_request_id and active_call.status in ('accepted', 'in_call')
    where encounters.patient_id = ${patientId} and encounters.signed_at is null
      and (active_call.id is not null or (encounters.status = 'draft' and encounters.created_by = ${user.id}))
    order by active_call.id is null, encounters.created_at desc limit 1
    for share of encounters
  )`;
}
