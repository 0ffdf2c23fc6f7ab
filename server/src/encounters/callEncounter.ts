import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { OrganizationContext } from '../context';
import type { PatientReference } from '../patients/access';
import { emitPatientChanged } from '../patients/events';
import { getPublishedTemplate } from '../templates/service';

const READING_LOOKBACK_MS = 3_600_000;

export interface AcceptedCall {
  callRequestId: string;
  patientId: string;
  requesterId: string;
  clinicianId: string;
  requestedAtMs: number;
}

/**
 * Waits for the patient's readings that are being saved, and holds back new ones until they can see the
 * call. The lock order is routing, patient, encounter.
 */
function lockPatient({ db }: OrganizationContext, patientId: string): Promise<PatientReference> {
  return db
    .selectFrom('patients')
    .select(['id', 'facilityId'])
    .where('id', '=', patientId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

// The call still has an encounter if an earlier clinician accepted, signed it and never joined.
function findEncounterToAttach({ db }: OrganizationContext, call: AcceptedCall) {
  return db
    .selectFrom('encounters')
    .select(['id', 'signedAt', 'createdBy', 'clinicianId'])
    .where('patientId', '=', call.patientId)
    .where((where) =>
      where.or([
        where('callRequestId', '=', call.callRequestId),
        where.and({ callRequestId: null, status: 'draft', createdBy: call.requesterId }),
      ]),
    )
    .orderBy(sql`call_request_id is null`)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function insertCallEncounter(context: OrganizationContext, call: AcceptedCall): Promise<string> {
  const { callRequestId, patientId, clinicianId } = call;
  const template = await getPublishedTemplate(context);
  const { id } = await context.db
    .insertInto('encounters')
    .values({
      callRequestId,
      patientId,
      clinicianId,
      templateId: template.id,
      createdBy: clinicianId,
      createdAt: context.clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function attachRecentReadings(context: OrganizationContext, call: AcceptedCall, encounterId: string) {
  await context.db
    .updateTable('vitalReadings')
    .set({ encounterId })
    .where('patientId', '=', call.patientId)
    .where('encounterId', 'is', null)
    .where('takenAt', '>=', new Date(call.requestedAtMs - READING_LOOKBACK_MS).toISOString())
    .where('takenAt', '<=', context.clock.now().toISOString())
    .execute();
}

/** Gives the call's clinician the requester's draft, or a new one, with the readings that led to the call. */
export async function attachEncounterToCall(context: OrganizationContext, call: AcceptedCall): Promise<void> {
  const { callRequestId, patientId, clinicianId } = call;
  const patient = await lockPatient(context, patientId);
  const encounter = await findEncounterToAttach(context, call);
  if (encounter?.signedAt) return;

  if (encounter) {
    const createdBy = encounter.createdBy === encounter.clinicianId ? clinicianId : encounter.createdBy;
    await context.db
      .updateTable('encounters')
      .set({ callRequestId, clinicianId, createdBy })
      .where('id', '=', encounter.id)
      .execute();
  }
  const encounterId = encounter?.id ?? (await insertCallEncounter(context, call));
  await attachRecentReadings(context, call, encounterId);

  await insertAuditEvent(
    { ...context, user: { id: clinicianId } },
    { action: encounter ? 'encounter.update' : 'encounter.create', entityId: encounterId, patientId },
  );
  emitPatientChanged(context, patient);
}

/** Gives the call's unsigned encounter to the requester, after the clinician's accept was undone. */
export async function detachEncounterFromCall(
  context: OrganizationContext,
  call: AcceptedCall,
): Promise<void> {
  const { callRequestId, patientId, requesterId, clinicianId } = call;
  const patient = await lockPatient(context, patientId);
  const encounter = await context.db
    .updateTable('encounters')
    .set({ callRequestId: null, clinicianId: null, createdBy: requesterId })
    .where('callRequestId', '=', callRequestId)
    .where('signedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!encounter) return;

  await insertAuditEvent(
    { ...context, user: { id: clinicianId } },
    { action: 'encounter.update', entityId: encounter.id, patientId },
  );
  emitPatientChanged(context, patient);
}
