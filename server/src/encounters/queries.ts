import { removeHiddenAnswers, type VitalFlag } from '@tendline/clinical-rules';
import { sql, type SqlBool } from 'kysely';
import type { QueryContext, RequestContext } from '../context';
import { NotFoundError } from '../errors';
import { isPatientAccessible } from '../patients/access';
import { patientSummaryJson } from '../patients/queries';
import { selectVitalReadings } from '../vitals/queries';
import { getReadingIds } from './answers';
import type { Encounter } from './schemas';

const nextVersionId = sql<
  string | null
>`(select id from encounters as next_version where next_version.previous_version_id = encounters.id)`;

// Built in a sub-select: under row-level security, a condition with a cast or a function in it cannot use an index.
const referencedReadingIds = sql`array(
  select unnest(encounters.linked_reading_ids)
  union all
  select (reading_id #>> '{}')::uuid
  from jsonb_array_elements(jsonb_path_query_array(encounters.answers, '$.*.readingId')) as reading_id
)`;

// Only unsigned encounters are triaged by it, so a chart's history costs no lookups. Flags sort by severity.
const worstFlag = sql<VitalFlag | null>`case when encounters.signed_at is null then (
  select max(flag) filter (where patient_id = encounters.patient_id) from vital_readings
  where encounter_id = encounters.id or id = any(${referencedReadingIds})
) end`;

function selectUserName<Name extends string | null>(idColumn: string) {
  return sql<Name>`(select name from users where id = ${sql.ref(idColumn)})`;
}

/** A draft is private to its author, unless it documents a call. Includes discarded and superseded rows. */
function selectAccessibleEncounters(context: QueryContext) {
  return context.db
    .selectFrom('encounters')
    .innerJoin('patients', 'patients.id', 'encounters.patientId')
    .innerJoin('formTemplates', 'formTemplates.id', 'encounters.templateId')
    .where(isPatientAccessible(context))
    .where(
      sql<SqlBool>`(encounters.status <> 'draft' or created_by = ${context.user.id} or call_request_id is not null)`,
    );
}

function selectSummaryColumns(context: QueryContext) {
  return selectAccessibleEncounters(context)
    .where('discardedAt', 'is', null)
    .select(['encounters.id', 'patientId', 'encounters.status', 'encounters.version', 'callRequestId'])
    .select(['templateId', 'formTemplates.name as templateName', 'assessment'])
    .select(['createdBy', 'encounters.createdAt', 'encounters.updatedAt', 'submittedAt'])
    .select(['signedBy', 'signedByName', 'signedAt'])
    .select([
      patientSummaryJson.as('patient'),
      sql<string | null>`(select reason from call_requests where id = encounters.call_request_id)`.as(
        'reason',
      ),
      selectUserName<string>('encounters.createdBy').as('createdByName'),
      selectUserName('encounters.submittedBy').as('submittedByName'),
      selectUserName('encounters.reviewerId').as('reviewerName'),
      worstFlag.as('worstFlag'),
    ]);
}

/** The newest version of each encounter that the user may see. */
export function selectEncounterSummaries(context: QueryContext) {
  return selectSummaryColumns(context).where(nextVersionId, 'is', null);
}

function selectEncounterRows(context: RequestContext) {
  return selectSummaryColumns(context)
    .select(['formTemplates.version as templateVersion', 'fields', 'answers', 'plan', 'encounters.revision'])
    .select(['firstVersionId', 'previousVersionId', 'amendmentReason', 'editId as lastEditId'])
    .select(['clinicianId', 'linkedReadingIds', nextVersionId.as('nextVersionId')]);
}

type EncounterRow = Awaited<ReturnType<ReturnType<typeof selectEncounterRows>['executeTakeFirstOrThrow']>>;

async function loadWithReadings(context: RequestContext, row: EncounterRow): Promise<Encounter> {
  const { fields, linkedReadingIds, ...encounter } = row;
  const readingIds = [...linkedReadingIds, ...getReadingIds(removeHiddenAnswers(fields, encounter.answers))];
  const readings = await selectVitalReadings(context)
    .where(sql<SqlBool>`(encounter_id = ${encounter.firstVersionId} or id = any(${readingIds}))`)
    .orderBy('takenAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  // A draft's answers are unchecked, and may name another patient's reading.
  return { ...encounter, vitals: readings.filter(({ patientId }) => patientId === encounter.patientId) };
}

/** Checks access but writes no audit event. */
export async function loadEncounter(context: RequestContext, encounterId: string): Promise<Encounter> {
  const row = await selectEncounterRows(context)
    .where('encounters.id', '=', encounterId)
    .executeTakeFirstOrThrow(() => new NotFoundError('encounter', encounterId));
  return loadWithReadings(context, row);
}

/** Returns every version of the encounter, oldest first. Checks access but writes no audit event. */
export async function loadEncounterVersions(
  context: RequestContext,
  encounterId: string,
): Promise<[Encounter, ...Encounter[]]> {
  const [firstRow, ...laterRows] = await selectEncounterRows(context)
    .where(
      'firstVersionId',
      '=',
      sql<string>`(select first_version_id from encounters where id = ${encounterId})`,
    )
    .orderBy('encounters.version')
    .execute();
  if (!firstRow) throw new NotFoundError('encounter', encounterId);

  const versions: [Encounter, ...Encounter[]] = [await loadWithReadings(context, firstRow)];
  for (const row of laterRows) versions.push(await loadWithReadings(context, row));
  return versions;
}

/** Checks access, and holds back other writers until the transaction ends. */
export function lockEncounter(
  context: RequestContext,
  encounterId: string,
  { includeDiscarded = false } = {},
) {
  return selectAccessibleEncounters(context)
    .selectAll('encounters')
    .select(['facilityId', 'fields'])
    .where('encounters.id', '=', encounterId)
    .$if(!includeDiscarded, (query) => query.where('discardedAt', 'is', null))
    .forNoKeyUpdate('encounters')
    .executeTakeFirstOrThrow(() => new NotFoundError('encounter', encounterId));
}

export type LockedEncounter = Awaited<ReturnType<typeof lockEncounter>>;
