import { randomUUID } from 'node:crypto';
import { sql, type SqlBool } from 'kysely';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { loadPage, type Page } from '../database/pagination';
import { resolveDeviceTime } from '../deviceTime';
import { ValidationError } from '../errors';
import { getAccessiblePatient } from '../patients/access';
import { emitPatientChanged } from '../patients/events';
import { getPublishedTemplate } from '../templates/service';
import { assertDraftAnswers } from './answers';
import { loadEncounter, selectEncounterSummaries } from './queries';
import type { CreateEncounterRequest, Encounter, EncounterQuery, EncounterSummary } from './schemas';

export async function createEncounter(
  context: RequestContext,
  request: CreateEncounterRequest,
): Promise<Encounter> {
  const { user } = context;
  const { id = randomUUID(), answers = {} } = request;
  const patient = await getAccessiblePatient(context, request.patientId);
  const template = await getPublishedTemplate(context, request.templateId);
  assertDraftAnswers(template.fields, answers);
  const requestHash = getRequestHash(context, request);

  const insertedRow = await context.db
    .insertInto('encounters')
    .values({
      id,
      firstVersionId: id,
      patientId: patient.id,
      templateId: template.id,
      answers: JSON.stringify(answers),
      createdBy: user.id,
      createdAt: resolveDeviceTime(context.clock, request.createdAt, request.sentAt),
      updatedAt: context.clock.now(),
      clinicianId: user.role === 'clinician' ? user.id : null,
      requestHash,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) {
    await insertAuditEvent(context, { action: 'encounter.create', entityId: id, patientId: patient.id });
    emitPatientChanged(context, patient);
  } else {
    await assertIsRetry(context, { table: 'encounters', id, requestHash });
  }
  return loadEncounter(context, id);
}

export async function getEncounter(context: RequestContext, encounterId: string): Promise<Encounter> {
  const encounter = await loadEncounter(context, encounterId);
  await insertAuditEvent(context, {
    action: 'encounter.view',
    entityId: encounter.id,
    patientId: encounter.patientId,
  });
  return encounter;
}

function isAwaitingSignature({ user }: RequestContext) {
  if (user.role !== 'clinician') return sql.lit(false);
  return sql<SqlBool>`signed_at is null and (
    clinician_id = ${user.id}
    or (encounters.status <> 'draft' and patients.facility_id = any(${user.facilityIds}))
  )`;
}

function isOwnDraft({ user }: RequestContext) {
  // The first condition is implied by the second. It selects the index of unsigned encounters.
  return sql<SqlBool>`signed_at is null and encounters.status = 'draft' and ${user.id} in (created_by, updated_by)`;
}

export async function listEncounters(
  context: RequestContext,
  query: EncounterQuery,
): Promise<Page<EncounterSummary>> {
  if (!query.patientId && query.awaitingSignature !== 'true' && query.ownDrafts !== 'true') {
    throw new ValidationError({ patientId: 'Required unless awaitingSignature=true or ownDrafts=true' });
  }
  let encounters = selectEncounterSummaries(context);
  if (query.awaitingSignature === 'true') encounters = encounters.where(isAwaitingSignature(context));
  if (query.ownDrafts === 'true') encounters = encounters.where(isOwnDraft(context));
  if (query.patientId) {
    const patient = await getAccessiblePatient(context, query.patientId);
    await insertAuditEvent(context, { action: 'encounter.list', entityId: patient.id });
    encounters = encounters.where('patientId', '=', patient.id);
  }
  return loadPage(encounters, { table: 'encounters', column: 'createdAt', direction: 'desc' }, query);
}
