import { sql, type SqlBool } from 'kysely';
import type { QueryContext, RequestContext } from '../context';
import { NotFoundError } from '../errors';
import { isPatientAccessible } from '../patients/access';
import { patientSummaryJson } from '../patients/queries';
import { selectVitalReadings } from '../vitals/queries';
import type { Encounter } from './schemas';

/** A draft is private to its author, unless it documents a call. */
export function selectVisibleEncounters(context: QueryContext) {
  return context.db
    .selectFrom('encounters')
    .innerJoin('patients', 'patients.id', 'encounters.patientId')
    .innerJoin('formTemplates', 'formTemplates.id', 'encounters.templateId')
    .where(isPatientAccessible(context))
    .where(
      sql<SqlBool>`(encounters.status <> 'draft' or created_by = ${context.user.id} or call_request_id is not null)`,
    );
}

export function selectEncounterSummaries(context: QueryContext) {
  return selectVisibleEncounters(context)
    .select(['encounters.id', 'patientId', 'encounters.status', 'callRequestId', 'createdBy', 'createdAt'])
    .select(['signedBy', 'signedByName', 'signedAt', 'assessment', 'formTemplates.name as templateName'])
    .select([
      patientSummaryJson.as('patient'),
      sql<string | null>`(select reason from call_requests where id = encounters.call_request_id)`.as(
        'reason',
      ),
      sql<string>`(select name from users where id = encounters.created_by)`.as('createdByName'),
    ]);
}

/** Checks access but writes no audit event. */
export async function loadEncounter(context: RequestContext, encounterId: string): Promise<Encounter> {
  const encounter = await selectEncounterSummaries(context)
    .select([
      'templateId',
      'formTemplates.version as templateVersion',
      'answers',
      'plan',
      'encounters.revision',
    ])
    .where('encounters.id', '=', encounterId)
    .executeTakeFirstOrThrow(() => new NotFoundError('encounter', encounterId));
  const vitals = await selectVitalReadings(context)
    .where('encounterId', '=', encounterId)
    .orderBy('takenAt', 'desc')
    .execute();
  return { ...encounter, vitals };
}
