import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { assertRevision } from '../database/revision';
import { ConflictError, ForbiddenError, NotFoundError } from '../errors';
import { getAccessibleFacility } from '../facilities/service';
import { emitPatientChanged } from './events';
import { buildPatientColumns } from './patientColumns';
import { selectPatients } from './queries';
import type { CreatePatientRequest, Patient, UpdatePatientRequest } from './schemas';
import { replaceSearchTerms } from './searchTerms';

function createMrnTakenError(): ConflictError {
  const message = 'Another patient of the facility has this record number';
  return new ConflictError('mrn_taken', message, { mrn: message });
}

function translateMrnViolation(error: unknown): never {
  const isMrnViolation = error instanceof pg.DatabaseError && error.constraint === 'patients_mrn_key';
  throw isMrnViolation ? createMrnTakenError() : error;
}

/** Checks access but writes no audit event. */
export function loadPatient(
  context: RequestContext,
  patientId: string,
  { lock = false } = {},
): Promise<Patient> {
  return selectPatients(context)
    .where('id', '=', patientId)
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirstOrThrow(() => new NotFoundError('patient', patientId));
}

export async function getPatient(context: RequestContext, patientId: string): Promise<Patient> {
  const patient = await loadPatient(context, patientId);
  await insertAuditEvent(context, { action: 'patient.view', entityId: patient.id });
  return patient;
}

async function finishWrite(
  context: RequestContext,
  patientId: string,
  action: 'patient.create' | 'patient.update',
): Promise<Patient> {
  const patient = await loadPatient(context, patientId);
  await replaceSearchTerms(context, patient);
  await insertAuditEvent(context, { action, entityId: patient.id });
  emitPatientChanged(context, patient);
  return patient;
}

export async function createPatient(
  context: RequestContext,
  request: CreatePatientRequest,
): Promise<Patient> {
  const { id = randomUUID(), ...fields } = request;
  const columns = buildPatientColumns(context, fields);
  await getAccessibleFacility(context, fields.facilityId);
  const requestHash = getRequestHash(context, request);

  // The conflict has no target, because a concurrent retry collides on the record number too.
  const insertedRow = await context.db
    .insertInto('patients')
    .values({ ...columns, id, requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow) return finishWrite(context, id, 'patient.create');

  const mrnOwner = await context.db
    .selectFrom('patients')
    .select('id')
    .where('facilityId', '=', fields.facilityId)
    .where('mrn', '=', fields.mrn)
    .executeTakeFirst();
  if (mrnOwner && mrnOwner.id !== id) throw createMrnTakenError();
  await assertIsRetry(context, { table: 'patients', id, requestHash });
  return loadPatient(context, id);
}

async function assertCanMovePatient(context: RequestContext, patient: Patient, facilityId: string) {
  if (facilityId === patient.facilityId) return;
  await getAccessibleFacility(context, facilityId);
  // Otherwise an offer would let a clinician take the patient away from the caregivers who asked for help.
  const { role, facilityIds } = context.user;
  if (role !== 'admin' && !(facilityIds.includes(patient.facilityId) && facilityIds.includes(facilityId))) {
    throw new ForbiddenError(
      'forbidden',
      `role=${role} may move a patient only between their own facilities`,
    );
  }
}

export async function updatePatient(
  context: RequestContext,
  patientId: string,
  { revision, ...changes }: UpdatePatientRequest,
): Promise<Patient> {
  const patient = await loadPatient(context, patientId, { lock: true });
  assertRevision(patient, revision);
  if (changes.facilityId) await assertCanMovePatient(context, patient, changes.facilityId);

  // A changed list implies its status. An unchanged empty list must not erase "no known allergies".
  const keepsAllergyStatus = !changes.allergies || changes.allergies.length + patient.allergies.length === 0;
  const allergyStatus = keepsAllergyStatus ? patient.allergyStatus : undefined;
  await context.db
    .updateTable('patients')
    .set({
      ...buildPatientColumns(context, { ...patient, allergyStatus, ...changes }),
      revision: revision + 1,
    })
    .where('id', '=', patientId)
    .execute()
    .catch(translateMrnViolation);
  return finishWrite(context, patientId, 'patient.update');
}
