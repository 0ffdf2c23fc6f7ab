import { sql } from 'kysely';
import type { RequestContext } from '../context';
import { buildJsonObject } from '../database/expressions';
import { loadPage, type Page } from '../database/pagination';
import { getAccessibleFacility } from '../facilities/service';
import { selectPatientSummaries } from './queries';
import { alertReadingSchema, type PatientListItem, type PatientQuery } from './schemas';
import { selectSearchMatches } from './searchTerms';

const ALERT_WINDOW_MS = 24 * 3_600_000;
const RECENT_PATIENT_COUNT = 5;
const RECENT_AUDIT_EVENT_COUNT = 500;

const alertReadingJson = buildJsonObject('latest_readings', alertReadingSchema);

function selectListItems(context: RequestContext) {
  const windowStart = new Date(context.clock.now().getTime() - ALERT_WINDOW_MS);
  // The sub-select hides the time from the planner, which otherwise plans the statement anew on every call.
  const alertReading = sql<PatientListItem['alertReading']>`(
    select ${alertReadingJson}
    from (
      select distinct on (type) type, value, value2, flag, taken_at from vital_readings
      where patient_id = patients.id and taken_at >= (select ${windowStart}::timestamptz)
      order by type, taken_at desc, id desc
    ) as latest_readings
    where flag <> 'normal'
    order by flag = 'critical' desc, taken_at desc limit 1
  )`;
  return selectPatientSummaries(context).select(alertReading.as('alertReading'));
}

export async function listPatients(
  context: RequestContext,
  query: PatientQuery,
): Promise<Page<PatientListItem>> {
  let patients = selectListItems(context);
  if (query.facilityId) {
    const facility = await getAccessibleFacility(context, query.facilityId);
    patients = patients.where('facilityId', '=', facility.id);
  }
  if (query.unit) patients = patients.where('unit', '=', query.unit);

  const order = { table: 'patients', column: 'sortName', direction: 'asc' } as const;
  if (!query.search?.trim()) return loadPage(patients, order, query);
  const matches = patients.innerJoin(
    selectSearchMatches(query.search).as('matches'),
    'matches.id',
    'patients.id',
  );
  return loadPage(matches, { ...order, alias: 'matches' }, query);
}

/** A hash of the facility's whole list, so that a device downloads it again only when it has changed. */
export async function getPatientListVersion(context: RequestContext, facilityId: string) {
  const facility = await getAccessibleFacility(context, facilityId);
  const { version } = await context.db
    .selectFrom(selectListItems(context).where('facilityId', '=', facility.id).as('item'))
    .select(sql<string>`md5(coalesce(string_agg(item::text, '' order by item.id), ''))`.as('version'))
    .executeTakeFirstOrThrow();
  return { version, serverTime: context.clock.now().toISOString() };
}

/** Derived from the audit trail, so opening a chart needs no second write. */
export async function listRecentPatients(context: RequestContext): Promise<Page<PatientListItem>> {
  const openedPatients = sql<{ patientId: string; openedAt: string }>`(
    select patient_id, max(at) as opened_at
    from (
      select patient_id, at from audit_events
      where user_id = ${context.user.id} and action in ('chart.view', 'patient.create')
      order by at desc limit ${RECENT_AUDIT_EVENT_COUNT}
    ) as recent_events
    group by patient_id
  )`;
  const items = await selectListItems(context)
    .innerJoin(openedPatients.as('opened'), 'opened.patientId', 'patients.id')
    .orderBy('opened.openedAt', 'desc')
    .limit(RECENT_PATIENT_COUNT)
    .execute();
  return { items, nextCursor: null };
}
