import type { QueryContext } from '../context';
import { buildJsonObject } from '../database/expressions';
import { isPatientAccessible } from './access';
import { patientSummarySchema } from './schemas';

const SUMMARY_COLUMNS = patientSummarySchema.keyof().options;

/** The enclosing query's `patients` row as a PatientSummary. The caller checks patient access. */
export const patientSummaryJson = buildJsonObject('patients', patientSummarySchema);

export function selectPatientSummaries(context: QueryContext) {
  return context.db
    .selectFrom('patients')
    .select(SUMMARY_COLUMNS.map((column) => `patients.${column}` as const))
    .where(isPatientAccessible(context));
}

export function selectPatients(context: QueryContext) {
  return selectPatientSummaries(context)
    .select(['orgId', 'source', 'externalId', 'medications', 'problems', 'representative'])
    .select(['revision', 'updatedAt']);
}
