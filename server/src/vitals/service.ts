import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { loadPage, type Page } from '../database/pagination';
import { selectOpenEncounterId } from '../encounters/openEncounter';
import { getAccessiblePatient } from '../patients/access';
import { emitPatientChanged } from '../patients/events';
import { selectVitalReadings } from './queries';
import { buildReadingColumns } from './readingColumns';
import type { CreateVitalRequest, VitalQuery, VitalReading } from './schemas';

export async function createVital(
  context: RequestContext,
  request: CreateVitalRequest,
): Promise<VitalReading> {
  const reading = buildReadingColumns(context, request);
  const patient = await getAccessiblePatient(context, reading.patientId, { lock: true });
  const requestHash = getRequestHash(context, request);

  const insertedRow = await context.db
    .insertInto('vitalReadings')
    .values({
      ...reading,
      encounterId: selectOpenEncounterId(context, reading, request.draftId),
      requestHash,
    })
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
