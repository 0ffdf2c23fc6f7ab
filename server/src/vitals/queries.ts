import { VITAL_TYPES } from '@tendline/clinical-rules';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { OrganizationContext, QueryContext } from '../context';
import type { VitalReading } from './schemas';

export function selectVitalReadings({ db }: Pick<QueryContext, 'db'>) {
  return db
    .selectFrom('vitalReadings')
    .select(['id', 'patientId', 'encounterId', 'type', 'value', 'value2', 'unit', 'enteredValue'])
    .select(['enteredUnit', 'oxygenFlowLpm', 'method', 'takenBy', 'takenAt', 'flag'])
    .select(sql<string>`(select name from users where id = taken_by)`.as('takenByName'));
}

/** Each patient's newest reading of each type, however old. The caller checks patient access. */
export function selectLatestVitals(
  context: Pick<QueryContext, 'db'>,
  patientIds: string[] | Expression<string[]>,
) {
  // One index lookup per patient and type, so the cost does not grow with the patient's history. The sub-selects
  // hide the arrays' lengths from the planner, which otherwise plans the statement anew on every call.
  const isLatest = sql<SqlBool>`id = any(array(
    select (
      select id from vital_readings
      where patient_id = patient.id and type = vital_type.name
      order by taken_at desc, id desc limit 1
    )
    from unnest((select ${patientIds}::uuid[])) as patient (id),
      unnest((select ${VITAL_TYPES}::text[])) as vital_type (name)
  ))`;
  return selectVitalReadings(context).where(isLatest).orderBy('takenAt', 'desc');
}

export function loadLatestVitals(
  context: OrganizationContext,
  patientIds: string[],
): Promise<VitalReading[]> {
  return selectLatestVitals(context, patientIds).execute();
}
