import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../context';
import { isPatientAccessible } from '../patients/access';
import { patientSummaryJson } from '../patients/queries';
import type { PatientSummary } from '../patients/schemas';
import { parseCallRow, selectCallRows } from '../routing/callRows';
import { getAllowedActions, type CallActor } from '../routing/permissions';
import type { UserSummary } from '../users/schemas';
import { loadLatestVitals } from '../vitals/queries';
import { needsReason } from './access';
import { describeProgress, type QueueNames } from './progress';
import type { CallRequest } from './schemas';

function selectUserSummary<Summary = UserSummary | null>(idColumn: string): RawBuilder<Summary> {
  return sql`(
    select json_build_object('id', id, 'name', name, 'credential', credential) from users
    where id = ${sql.ref(idColumn)}
  )`;
}

function loadRows(context: RequestContext, actor: CallActor, callIds: string[]) {
  return selectCallRows(context)
    .select(['facilities.name as facilityName', 'facilities.phone as facilityPhone'])
    .select([
      selectUserSummary<UserSummary>('callRequests.requesterId').as('requester'),
      selectUserSummary('callRequests.offeredTo').as('offeredToUser'),
      selectUserSummary('callRequests.acceptedBy').as('acceptedByUser'),
      sql<PatientSummary | null>`(
        select ${patientSummaryJson} from patients
        where patients.id = call_requests.patient_id and ${isPatientAccessible(context)}
      )`.as('patient'),
      needsReason(actor).as('needsReason'),
      sql<string | null>`(
        select id from encounters where call_request_id = call_requests.id
        order by created_at desc, version desc limit 1
      )`.as('encounterId'),
      sql<QueueNames | null>`(
        select json_object_agg(id, name) from call_queues
        where id in (current_queue_id, (route -> 'steps' -> (route ->> 'level')::int ->> 'toQueueId')::uuid)
      )`.as('queueNames'),
    ])
    .where('callRequests.id', '=', sql<string>`any(${callIds})`)
    .execute();
}

function loadTimelines({ db, user }: RequestContext, callIds: string[]) {
  const events = db
    .selectFrom('callEvents')
    .select([
      'callRequestId',
      'id',
      'type',
      'at',
      'phone',
      'reason',
      selectUserSummary('callEvents.userId').as('user'),
    ])
    .select(sql<string | null>`(select name from call_queues where id = queue_id)`.as('queueName'))
    .where('callRequestId', '=', sql<string>`any(${callIds})`)
    .orderBy('id');
  return (user.role === 'admin' ? events : events.where('type', '<>', 'skipped')).execute();
}

/** Returns the calls as `actor` sees them, in the order of `callIds`. The caller checks that they are visible. */
export async function loadCallRequests(
  context: RequestContext,
  actor: CallActor,
  callIds: string[],
  detail: 'summary' | 'full',
): Promise<CallRequest[]> {
  if (callIds.length === 0) return [];
  const rows = await loadRows(context, actor, callIds);
  const patientIds = rows.flatMap((row) => row.patient?.id ?? []);
  const readings = detail === 'full' ? await loadLatestVitals(context, patientIds) : [];
  const events = detail === 'full' ? await loadTimelines(context, callIds) : [];

  rows.sort((first, second) => callIds.indexOf(first.id) - callIds.indexOf(second.id));
  return rows.map((row) => {
    const call = parseCallRow(row);
    return {
      id: row.id,
      orgId: row.orgId,
      direction: row.direction,
      urgency: row.urgency,
      reason: row.patient || row.needsReason ? row.reason : '',
      patientId: row.patientId,
      patient: row.patient,
      latestVitals: readings.filter(({ patientId }) => patientId === row.patient?.id),
      facility: {
        id: row.facilityId,
        name: row.facilityName,
        state: row.facilityState,
        phone: row.facilityPhone,
      },
      originalQueueId: row.originalQueueId,
      fallbackPhone: row.fallbackPhone,
      requester: row.requester,
      offeredToUser: row.offeredToUser,
      acceptedByUser: row.acceptedByUser,
      encounterId: row.encounterId,
      createdAt: row.createdAt,
      acceptedAt: row.acceptedAt,
      startedAt: row.startedAt,
      endedAt: row.endedAt,
      ...describeProgress(call, row.queueNames ?? {}),
      serverTime: context.clock.now().toISOString(),
      allowedActions: getAllowedActions(call, actor),
      timeline: events.flatMap(({ callRequestId, ...event }) => (callRequestId === row.id ? [event] : [])),
    };
  });
}

export async function loadCallRequest(
  context: RequestContext,
  actor: CallActor,
  callId: string,
): Promise<CallRequest> {
  const [callRequest] = await loadCallRequests(context, actor, [callId], 'full');
  if (!callRequest) throw new Error(`callId=${callId} does not exist`);
  return callRequest;
}
