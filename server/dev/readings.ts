import { sql } from 'kysely';
import type { RequestContext } from '../src/context';
import { buildReadingColumns } from '../src/vitals/readingColumns';
import type { CreateVitalRequest } from '../src/vitals/schemas';

/** Validates and flags readings as the API does, and inserts them in one statement. */
export async function insertReadings(context: RequestContext, requests: CreateVitalRequest[]): Promise<void> {
  const rows = requests.map((request) => buildReadingColumns(context, request));
  await sql`
    insert into vital_readings (
      id, patient_id, type, value, value2, unit, entered_value, entered_unit,
      oxygen_flow_lpm, method, taken_by, taken_at, flag
    )
    select * from json_to_recordset(${JSON.stringify(rows)}) as reading (
      id uuid, "patientId" uuid, type text, value float8, value2 float8, unit text, "enteredValue" float8,
      "enteredUnit" text, "oxygenFlowLpm" float8, method vital_method, "takenBy" uuid, "takenAt" timestamptz,
      flag vital_flag
    )`.execute(context.db);
}
