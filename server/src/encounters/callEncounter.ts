import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { OrganizationContext } from '../context';
import type { PatientReference } from '../patients/access';
import { emitPatientChanged } from '../patients/events';
import { getPublishedTemplate } from '../templates/service';
import { LOOKBACK_MS } from './openEncounter';

export interface AcceptedCall {
  callRequestId: string;
  patientId: string;
  requesterId: string;
  clinicianId: string;
  requestedAtMs: number;
}

function getLookbackStart({ requestedAtMs }: AcceptedCall): string {
  return new Date(requestedAtMs - LOOKBACK_MS).toISOString();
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

async function hasSignedEncounter({ db }: OrganizationContext, call: AcceptedCall): Promise<boolean> {
  const encounter = await db
    .selectFrom('encounters')
    .select('id')
    .where('callRequestId', '=', call.callRequestId)
    .where('signedAt', 'is not', null)
    .executeTakeFirst();
  return encounter !== undefined;
}

/** The call's own unsigned encounter, else the requester's latest recent draft or submission. */
async function findEncounterToAttach(context: OrganizationContext, call: AcceptedCall) {
  // After an earlier clinician signed and never joined, the requester's other notes are about something else.
  if (await hasSignedEncounter(context, call)) return undefined;

  const { callRequestId, patientId, requesterId } = call;
  return context.db
    .selectFrom('encounters')
    .select('id')
    .where('patientId', '=', patientId)
    .where('signedAt', 'is', null)
    .where('discardedAt', 'is', null)
    .where(
      sql<SqlBool>`(
        call_request_id = ${callRequestId}
        or call_request_id is null and (
          status = 'draft' and created_by = ${requesterId} and updated_at >= ${getLookbackStart(call)}
          or submitted_by = ${requesterId} and submitted_at >= ${getLookbackStart(call)}
        )
      )`,
    )
    .orderBy(sql`call_request_id is null`)
    .orderBy('updatedAt', 'desc')
    .limit(1)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function insertCallEncounter(context: OrganizationContext, call: AcceptedCall): Promise<string> {
  const { callRequestId, patientId, clinicianId } = call;
  const template = await getPublishedTemplate(context);
  const id = randomUUID();
  await context.db
    .insertInto('encounters')
    .values({
      id,
      firstVersionId: id,
      callRequestId,
      patientId,
      clinicianId,
      templateId: template.id,
      createdBy: clinicianId,
      createdAt: context.clock.now(),
      updatedAt: context.clock.now(),
    })
    .execute();
  return id;
}

/**
 * A reading is attached to one encounter only. One that another encounter has, such as a colleague's private
 * draft, is linked instead, so that the clinician sees every reading that led to the call.
 */
async function addRecentReadings(
  { db, clock }: OrganizationContext,
  call: AcceptedCall,
  encounterId: string,
) {
  const recentReadingIds = db
    .selectFrom('vitalReadings')
    .select('id')
    .where('patientId', '=', call.patientId)
    .where('takenAt', '>=', getLookbackStart(call))
    .where('takenAt', '<=', clock.now().toISOString());
  await db
    .updateTable('vitalReadings')
    .set({ encounterId })
    .where('id', 'in', recentReadingIds)
    .where('encounterId', 'is', null)
    .execute();

  const otherReadingIds = recentReadingIds.where('encounterId', 'is distinct from', encounterId);
  await db
    .updateTable('encounters')
    .set({ linkedReadingIds: sql`array(${otherReadingIds})` })
    .where('id', '=', encounterId)
    .execute();
}

/** Gives the call's clinician the requester's note, or a new one, with the readings that led to the call. */
export async function attachEncounterToCall(context: OrganizationContext, call: AcceptedCall): Promise<void> {
  const { callRequestId, patientId, clinicianId } = call;
  const patient = await lockPatient(context, patientId);
  const encounter = await findEncounterToAttach(context, call);

  if (encounter) {
    await context.db
      .updateTable('encounters')
      .set({ callRequestId, clinicianId })
      .where('id', '=', encounter.id)
      .execute();
  }
  const encounterId = encounter?.id ?? (await insertCallEncounter(context, call));
  await addRecentReadings(context, call, encounterId);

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
    .set({
      callRequestId: null,
      clinicianId: null,
      createdBy: requesterId,
      reviewerId: null,
      status: sql`case status when 'in_review' then 'submitted' else status end`,
    })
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
