import { sql, type RawBuilder } from 'kysely';
import type { OrganizationContext, RequestContext } from '../context';
import { selectLicensedStates } from '../users/expressions';
import { parseCallRow, selectCallRows, type CallRow } from './callRows';
import { getStepQueueIds, type RoutedCall } from './callState';
import type { CallActor } from './permissions';
import type { RoutingQueue, RoutingState } from './routingPass';

/** The calls that a decision needs besides those that wait for a clinician and those that are due. */
export interface RoutingScope {
  callId?: string;
  /** Loads this user's offer. */
  userId?: string;
  /** Loads this queue's offers. */
  queueId?: string;
}

/** Whether the enclosing query's `users` row has a live connection, or a push token that can be used. */
function isUserReachable({ clock, pushProviders }: OrganizationContext): RawBuilder<boolean> {
  return sql`(
    exists (select from socket_connections where user_id = users.id and expires_at > now())
    or exists (
      select from push_tokens join sessions on sessions.id = push_tokens.session_id
      where push_tokens.user_id = users.id
        and platform = any(${Object.keys(pushProviders)}) and sessions.expires_at > ${clock.now()}
    )
  )`;
}

/** Whether the enclosing query's `users` row is in a call or holds an offer, ignoring `excludedCallIds`. */
function isUserEngaged(excludedCallIds: string[]): RawBuilder<boolean> {
  return sql`users.id in (
    select unnest(array_remove(occupied_user_ids || offered_to, null)) from call_requests
    where ended_at is null and id <> all(${excludedCallIds})
  )`;
}

export function selectQueueMembers(
  context: OrganizationContext,
  queueIds: string[],
  excludedCallIds: string[],
) {
  return context.db
    .selectFrom('callQueueMembers')
    .innerJoin('users', 'users.id', 'callQueueMembers.userId')
    .where('callQueueMembers.queueId', '=', sql<string>`any(${queueIds})`)
    .where('users.role', '=', 'clinician')
    .select(['callQueueMembers.queueId', 'users.id', 'users.active', 'users.availability'])
    .select([
      sql<number>`extract(epoch from users.idle_since)::float8 * 1000`.as('idleSinceMs'),
      selectLicensedStates(context.clock).as('licensedStates'),
      isUserReachable(context).as('isReachable'),
      isUserEngaged(excludedCallIds).as('isEngagedElsewhere'),
    ]);
}

export function selectSiteCaregivers({ db }: OrganizationContext, facilityIds: string[]) {
  return db
    .selectFrom('userFacilities')
    .innerJoin('users', 'users.id', 'userFacilities.userId')
    .select(['userFacilities.facilityId', 'users.id'])
    .where('userFacilities.facilityId', '=', sql<string>`any(${facilityIds})`)
    .where('users.role', '=', 'caregiver')
    .where('users.active', '=', true);
}

export function loadCallRows(
  context: OrganizationContext,
  scope: RoutingScope,
  now: Date,
): Promise<CallRow[]> {
  return selectCallRows(context)
    .where(
      sql<boolean>`call_requests.id = any(${scope.callId ?? null}::uuid || array(
        select id from call_requests
        where ended_at is null and (
          is_waiting or next_deadline_at <= ${now}
          or offered_to = ${scope.userId ?? null} or current_queue_id = ${scope.queueId ?? null}
        )
      ))`,
    )
    .orderBy('callRequests.createdAt')
    .execute();
}

async function loadQueues(context: OrganizationContext, queueIds: string[], calls: RoutedCall[]) {
  const queues = new Map<string, RoutingQueue>();
  if (queueIds.length === 0) return queues;

  const rows = await context.db
    .selectFrom('callQueues')
    .select(['id', 'hours'])
    .where('id', '=', sql<string>`any(${queueIds})`)
    .execute();
  for (const { id, hours } of rows) queues.set(id, { hours, members: [] });
  const callIds = calls.map(({ id }) => id);
  for (const member of await selectQueueMembers(context, queueIds, callIds).execute()) {
    queues.get(member.queueId)?.members.push(member);
  }
  return queues;
}

async function loadSiteCaregiverIds(context: OrganizationContext, facilityIds: string[]) {
  if (facilityIds.length === 0) return new Map<string, string[]>();
  const caregivers = await selectSiteCaregivers(context, facilityIds)
    .where(isUserReachable(context))
    .where((builder) => builder.not(isUserEngaged([])))
    .execute();
  return new Map(
    facilityIds.map((id) => [
      id,
      caregivers.filter(({ facilityId }) => facilityId === id).map((user) => user.id),
    ]),
  );
}

/** Loads every queue and site that `rows`, or `newCall`, can reach. */
export async function loadRoutingState(
  context: OrganizationContext,
  rows: CallRow[],
  newCall: RoutedCall | null,
): Promise<RoutingState> {
  const calls = rows.map(parseCallRow);
  const routableCalls = [...calls, ...(newCall ? [newCall] : [])].filter(
    (call) => call.endedAtMs === null && call.phase.name !== 'in_call',
  );
  const queueIds = routableCalls.flatMap(({ route }) =>
    route.queueId === null ? [] : [route.queueId, ...getStepQueueIds(route.steps.slice(route.level))],
  );
  const siteCalls = routableCalls.filter((call) => call.direction === 'clinician_to_site');
  return {
    calls,
    queues: await loadQueues(context, queueIds, calls),
    siteCaregiverIds: await loadSiteCaregiverIds(
      context,
      siteCalls.map((call) => call.facilityId),
    ),
  };
}

export async function loadCallActor(context: RequestContext): Promise<CallActor> {
  const { id, role, facilityIds } = context.user;
  const row = await context.db
    .selectFrom('users')
    .select([
      sql<string[]>`array(select queue_id from call_queue_members where user_id = users.id)`.as('queueIds'),
      selectLicensedStates(context.clock).as('licensedStates'),
      sql<boolean>`exists (
        select from call_requests where ended_at is null and users.id = any(occupied_user_ids)
      )`.as('isInCall'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { id, role, facilityIds, ...row };
}
