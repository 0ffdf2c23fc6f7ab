import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { RequestContext } from '../context';
import { NotFoundError } from '../errors';
import { isPatientAccessible } from '../patients/access';
import { selectCallRows, type CallRow } from '../routing/callRows';
import type { CallActor } from '../routing/permissions';

// Each condition applies to the enclosing query's `call_requests` row, joined with its `facilities` row.
type Condition = RawBuilder<SqlBool>;

function isAtOwnFacility(actor: CallActor): Condition {
  return sql`call_requests.facility_id = any(${actor.facilityIds})`;
}

function isInOwnQueue(actor: CallActor): Condition {
  return sql`(current_queue_id = any(${actor.queueIds}) and facilities.state = any(${actor.licensedStates}))`;
}

function hasTakenPart(actor: CallActor): Condition {
  return sql`call_requests.id in (
    select call_request_id from call_events where user_id = ${actor.id} and type <> 'skipped'
  )`;
}

function hasNotDeclined(actor: CallActor): Condition {
  return sql`not (coalesce(phase -> 'declinedIds', route -> 'declinedIds') ? ${actor.id})`;
}

function isWaitingForActor(actor: CallActor): Condition {
  return sql`(is_waiting and ${isInOwnQueue(actor)} and ${hasNotDeclined(actor)})`;
}

function isCallVisible(context: RequestContext, actor: CallActor): Condition {
  if (actor.role === 'admin') return sql`true`;
  if (actor.role === 'caregiver') return isAtOwnFacility(actor);
  return sql`(
    ${isInOwnQueue(actor)}
    or exists (
      select from call_events
      where call_request_id = call_requests.id and user_id = ${actor.id} and type <> 'skipped'
    )
    or exists (select from patients where patients.id = call_requests.patient_id and ${isPatientAccessible(context)})
  )`;
}

/** Whether `actor` needs the reason without having access to the patient: to pick the call up, or to call back. */
export function needsReason(actor: CallActor): Condition {
  if (actor.role !== 'clinician') return sql`true`;
  return sql`(requester_id = ${actor.id} or ${isWaitingForActor(actor)} or (
    call_requests.status = 'missed' and route -> 'unansweredIds' ? ${actor.id} and ${hasNotDeclined(actor)}
  ))`;
}

/** A clinician's history is their own calls, and the missed requests that rang them. */
export function isInHistory(actor: CallActor): Condition {
  if (actor.role === 'admin') return sql`true`;
  if (actor.role === 'caregiver') return isAtOwnFacility(actor);
  return sql`(
    ${hasTakenPart(actor)} and (${actor.id} in (requester_id, accepted_by) or call_requests.status = 'missed')
  )`;
}

export function isEngagingActor(actor: CallActor): Condition {
  return sql`(offered_to is not distinct from ${actor.id} or ${actor.id} = any(occupied_user_ids))`;
}

export function needsAttention(actor: CallActor): Condition {
  if (actor.role === 'admin') return sql`is_active`;
  if (actor.role === 'caregiver') {
    return sql`(is_active and ${isAtOwnFacility(actor)} and (
      direction = 'site_to_clinician' or ${isEngagingActor(actor)}
      or (call_requests.status = 'ringing' and ${hasNotDeclined(actor)})
    ))`;
  }
  return sql`(is_active and (${isEngagingActor(actor)} or requester_id = ${actor.id} or ${isWaitingForActor(actor)}))`;
}

/** Throws a NotFoundError for a call outside the user's scope. */
export function getVisibleCallRow(
  context: RequestContext,
  actor: CallActor,
  callId: string,
): Promise<CallRow> {
  return selectCallRows(context)
    .where('callRequests.id', '=', callId)
    .where(isCallVisible(context, actor))
    .executeTakeFirstOrThrow(() => new NotFoundError('call request', callId));
}
