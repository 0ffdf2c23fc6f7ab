import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import type { OrganizationContext } from '../context';
import { ConflictError } from '../errors';
import { getRoutingColumns } from './callRows';
import type { RoutedCall } from './callState';
import type { RoutingDecision } from './decideRouting';
import type { TimelineEvent } from './timeline';

/** What is stored with a new call besides what routing knows about it. */
export interface NewCallColumns {
  reason: string;
  patientId: string | null;
  originalQueueId: string | null;
  fallbackPhone: string | null;
  requestHash: Buffer | null;
}

export interface CallChange {
  /** Null for a new call. */
  before: RoutedCall | null;
  after: RoutedCall;
  events: TimelineEvent[];
}

export function getCallChanges(previousCalls: RoutedCall[], decision: RoutingDecision): CallChange[] {
  const previousCallsById = new Map(previousCalls.map((call) => [call.id, call]));
  return decision.calls
    .filter((call) => !isDeepStrictEqual(call, previousCallsById.get(call.id)))
    .map((after) => ({
      before: previousCallsById.get(after.id) ?? null,
      after,
      events: decision.events.filter(({ callId }) => callId === after.id),
    }));
}

export async function insertCall(context: OrganizationContext, call: RoutedCall, columns: NewCallColumns) {
  const { id, direction, urgency, requesterId, facilityId, createdAtMs } = call;
  await context.db
    .insertInto('callRequests')
    .values({
      id,
      direction,
      urgency,
      requesterId,
      facilityId,
      createdAt: new Date(createdAtMs),
      ...columns,
      ...getRoutingColumns(call, createdAtMs),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ConflictError('id_conflict', `id=${id} is already in use`));
}

export async function updateCall({ db }: OrganizationContext, call: RoutedCall, now: Date): Promise<void> {
  await db
    .updateTable('callRequests')
    .set(getRoutingColumns(call, now.getTime()))
    .where('id', '=', call.id)
    .execute();
}

export async function insertTimelineEvents({ db }: OrganizationContext, events: TimelineEvent[], at: Date) {
  if (events.length === 0) return;
  await sql`
    insert into call_events (call_request_id, type, user_id, queue_id, phone, reason, at)
    select *, ${at}::timestamptz from json_to_recordset(${JSON.stringify(events)})
      as event ("callId" uuid, type text, "userId" uuid, "queueId" uuid, phone text, reason text)
  `.execute(db);
}

export async function restartIdleTime(
  { db }: OrganizationContext,
  userIds: string[],
  now: Date,
): Promise<void> {
  if (userIds.length === 0) return;
  await db
    .updateTable('users')
    .set({ idleSince: now })
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
}
