import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { ConflictError, NotFoundError, ValidationError } from '../errors';
import type { Facility } from '../facilities/schemas';
import { getAccessibleFacility } from '../facilities/service';
import { getAccessiblePatient } from '../patients/access';
import type { ActionInput } from '../routing/commands';
import { loadCallActor } from '../routing/loadState';
import { lockRouting, routeCalls } from '../routing/service';
import { getVisibleCallRow } from './access';
import type { CallRequest, CreateCallRequest } from './schemas';
import { loadCallRequest } from './view';

async function getCallFacility(context: RequestContext, request: CreateCallRequest): Promise<Facility> {
  if (request.patientId) {
    const patient = await getAccessiblePatient(context, request.patientId);
    if (request.facilityId && request.facilityId !== patient.facilityId) {
      throw new ValidationError({ facilityId: "Must be the patient's facility" });
    }
    return getAccessibleFacility(context, patient.facilityId);
  }
  if (context.user.role !== 'clinician') throw new ValidationError({ patientId: 'Required' });
  if (!request.facilityId) throw new ValidationError({ facilityId: 'Required without patientId' });
  return getAccessibleFacility(context, request.facilityId);
}

function getCallQueue({ db }: RequestContext, request: CreateCallRequest, facility: Facility) {
  const queueId = request.queueId ?? facility.defaultQueueId;
  if (queueId === null)
    throw new ValidationError({ queueId: 'Required, because the facility has no default queue' });
  return db
    .selectFrom('callQueues')
    .select(['id', 'escalation', 'fallbackPhone'])
    .where('id', '=', queueId)
    .executeTakeFirstOrThrow(() => new NotFoundError('queue', queueId));
}

/** Finds the call that has `id`, and the open request for `patientId`. */
function findExistingCalls({ db }: RequestContext, id: string, patientId: string | null) {
  const isOpenRequest = sql<boolean>`ended_at is null and direction = 'site_to_clinician'`;
  return db
    .selectFrom('callRequests')
    .select('id')
    .where(sql<boolean>`id = ${id} or (patient_id = ${patientId} and ${isOpenRequest})`)
    .execute();
}

export async function createCallRequest(
  context: RequestContext,
  request: CreateCallRequest,
): Promise<CallRequest> {
  const { id = randomUUID(), patientId = null, reason, urgency = 'routine' } = request;
  const requestHash = getRequestHash(context, request);
  const facility = await getCallFacility(context, request);
  const queue = context.user.role === 'clinician' ? null : await getCallQueue(context, request, facility);

  await lockRouting(context);
  const actor = await loadCallActor(context);
  const existingCalls = await findExistingCalls(context, id, queue ? patientId : null);
  if (existingCalls.some((call) => call.id === id)) {
    await assertIsRetry(context, { table: 'callRequests', id, requestHash });
    return loadCallRequest(context, actor, id);
  }
  const [openCall] = existingCalls;
  if (openCall)
    throw new ConflictError('request_already_open', `The patient's request id=${openCall.id} is open`);

  const steps = queue?.escalation ?? [];
  const fallbackPhone =
    queue?.fallbackPhone ?? steps.findLast((step) => step.toPhone !== null)?.toPhone ?? null;
  await routeCalls(context, {
    type: 'start',
    actor,
    details: {
      id,
      direction: queue ? 'site_to_clinician' : 'clinician_to_site',
      urgency,
      requesterId: actor.id,
      facilityId: facility.id,
      facilityState: facility.state,
    },
    queueId: queue?.id ?? null,
    steps,
    columns: { reason, patientId, originalQueueId: queue?.id ?? null, fallbackPhone, requestHash },
  });
  await insertAuditEvent(context, {
    action: 'call_request.create',
    entityId: id,
    patientId: request.patientId,
  });
  return loadCallRequest(context, actor, id);
}

export async function applyCallAction(context: RequestContext, callId: string, action: ActionInput) {
  await lockRouting(context);
  const actor = await loadCallActor(context);
  const { patientId } = await getVisibleCallRow(context, actor, callId);
  await routeCalls(context, { ...action, callId, actor });
  await insertAuditEvent(context, {
    action: `call_request.${action.type}`,
    entityId: callId,
    patientId: patientId ?? undefined,
  });
  return { actor, patientId };
}

export async function actOnCallRequest(
  context: RequestContext,
  callId: string,
  action: ActionInput,
): Promise<CallRequest> {
  const { actor } = await applyCallAction(context, callId, action);
  return loadCallRequest(context, actor, callId);
}
