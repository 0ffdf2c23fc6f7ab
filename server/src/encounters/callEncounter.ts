import { sql } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { OrganizationContext } from '../context';
import { emitPatientChanged } from '../patients/events';
import { getPublishedTemplate } from '../templates/service';

export interface AcceptedCall {
  callRequestId: string;
  patientId: string;
  requesterId: string;
  clinicianId: string;
}

// The call's own encounter exists if an earlier clinician accepted and never joined.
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

/** Gives the call's clinician the requester's draft, or a new one. Returns the encounter's ID. */
export async function attachEncounterToCall(
  context: OrganizationContext,
  call: AcceptedCall,
): Promise<string> {
  const { callRequestId, patientId, clinicianId } = call;
  const encounter = await findEncounterToAttach(context, call);
  if (encounter?.signedAt) return encounter.id;

  if (encounter) {
    const createdBy = encounter.createdBy === encounter.clinicianId ? clinicianId : encounter.createdBy;
    await context.db
      .updateTable('encounters')
      .set({ callRequestId, clinicianId, createdBy })
      .where('id', '=', encounter.id)
      .execute();
  }
  const encounterId = encounter?.id ?? (await insertCallEncounter(context, call));

  await insertAuditEvent(
    { ...context, user: { id: clinicianId } },
    { action: encounter ? 'encounter.update' : 'encounter.create', entityId: encounterId, patientId },
  );
  const patient = await context.db
    .selectFrom('patients')
    .select(['id', 'facilityId'])
    .where('id', '=', patientId)
    .executeTakeFirstOrThrow();
  emitPatientChanged(context, patient);
  return encounterId;
}
