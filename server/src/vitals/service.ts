import { randomUUID } from 'node:crypto';
import { convertToMeasurement, getStoredUnit, getVitalFlag } from '@tendline/clinical-rules';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { loadPage, type Page } from '../database/pagination';
import { selectOpenEncounterId } from '../encounters/openEncounter';
import { getAccessiblePatient } from '../patients/access';
import { emitPatientChanged } from '../patients/events';
import { assertValidEntry } from './entryValidation';
import { selectVitalReadings } from './queries';
import type { CreateVitalRequest, VitalQuery, VitalReading } from './schemas';

function buildReading(context: RequestContext, request: CreateVitalRequest) {
  const { type, value, value2, unit = getStoredUnit(type), oxygenFlowLpm = null } = request;
  const entry = { type, value, value2, unit };
  assertValidEntry(entry, oxygenFlowLpm);
  const measurement = convertToMeasurement(entry);

  // A device's clock may run ahead. A future time would outrank newer readings as the latest one.
  const now = context.clock.now();
  const takenAt = request.takenAt && request.takenAt < now ? request.takenAt : now;
  return {
    id: request.id ?? randomUUID(),
    patientId: request.patientId,
    type,
    value: measurement.value,
    value2: measurement.value2 ?? null,
    unit: getStoredUnit(type),
    enteredValue: value,
    enteredUnit: unit,
    oxygenFlowLpm,
    method: request.method ?? 'manual',
    takenBy: context.user.id,
    takenAt: takenAt.toISOString(),
    flag: getVitalFlag(measurement, context.organization.vitalThresholds),
  };
}

export async function createVital(
  context: RequestContext,
  request: CreateVitalRequest,
): Promise<VitalReading> {
  const reading = buildReading(context, request);
  const patient = await getAccessiblePatient(context, reading.patientId);
  const requestHash = getRequestHash(context, request);

  const insertedRow = await context.db
    .insertInto('vitalReadings')
    .values({ ...reading, encounterId: selectOpenEncounterId(context, patient.id), requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('encounterId')
    .executeTakeFirst();
  if (!insertedRow) {
    await assertIsRetry(context, { table: 'vitalReadings', id: reading.id, requestHash });
    return selectVitalReadings(context).where('id', '=', reading.id).executeTakeFirstOrThrow();
  }

  await insertAuditEvent(context, { action: 'vital.create', entityId: reading.id, patientId: patient.id });
  emitPatientChanged(context, patient);
  return { ...reading, encounterId: insertedRow.encounterId, takenByName: context.user.name };
}

export async function listVitals(context: RequestContext, query: VitalQuery): Promise<Page<VitalReading>> {
  const patient = await getAccessiblePatient(context, query.patientId);
  await insertAuditEvent(context, { action: 'vital.list', entityId: patient.id });

  let readings = selectVitalReadings(context).where('patientId', '=', patient.id);
  if (query.type) readings = readings.where('type', '=', query.type);
  if (query.since) readings = readings.where('takenAt', '>=', query.since.toISOString());
  return loadPage(readings, { table: 'vitalReadings', column: 'takenAt', direction: 'desc' }, query);
}
