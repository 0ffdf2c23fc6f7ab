import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../context';

/** How long before a call's request, or the start of a draft, a reading or note still relates to it. */
export const LOOKBACK_MS = 3_600_000;

/**
 * The encounter that a new reading belongs to: that of the call during which it was taken, else the user's own
 * draft, which is `draftId` or the newest. `takenAt` decides, because a reading may be uploaded hours later.
 */
export function selectOpenEncounterId(
  { user }: RequestContext,
  { patientId, takenAt }: { patientId: string; takenAt: string },
  draftId: string | undefined,
): RawBuilder<string | null> {
  const latestStart = new Date(Date.parse(takenAt) + LOOKBACK_MS);
  // The lock waits for a signature or a discard in progress, so that no reading is added to a closed note.
  return sql`(
    select encounters.id from encounters
    left join call_requests as related_call
      on related_call.id = encounters.call_request_id and related_call.created_at <= ${latestStart}
        and (related_call.status in ('accepted', 'in_call') or related_call.ended_at > ${takenAt})
    where encounters.patient_id = ${patientId} and encounters.signed_at is null and encounters.discarded_at is null
      and (
        related_call.id is not null
        or (encounters.status = 'draft' and encounters.created_by = ${user.id} and encounters.created_at <= ${latestStart})
      )
    order by related_call.id is null, encounters.id is distinct from ${draftId ?? null}, encounters.created_at desc
    limit 1
    for share of encounters
  )`;
}
