import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertIsRetry, getRequestHash } from '../database/idempotency';
import { ConflictError, ValidationError } from '../errors';
import { announceSignature } from '../notifications/signatures';
import { finalizeAnswers } from './answers';
import { recordEncounterChange } from './changes';
import { loadEncounter, loadEncounterVersions, lockEncounter, type LockedEncounter } from './queries';
import type { AmendEncounterRequest, Encounter } from './schemas';
import { getEncounter } from './service';
import { assertSigned, buildSignatureColumns, hasSameContent } from './signature';

/** The columns that all versions of an encounter share. */
function buildInheritedColumns(previous: LockedEncounter) {
  const { firstVersionId, patientId, templateId, callRequestId, linkedReadingIds } = previous;
  const { createdBy, createdAt, submittedBy, submittedAt } = previous;
  return {
    firstVersionId,
    patientId,
    templateId,
    callRequestId,
    linkedReadingIds,
    createdBy,
    createdAt,
    submittedBy,
    submittedAt,
  };
}

// A statement of its own, so that it sees the amendment of a request that held the lock before.
async function assertNotSuperseded(
  { db }: RequestContext,
  encounterId: string,
  newId: string,
): Promise<void> {
  const nextVersion = await db
    .selectFrom('encounters')
    .select('id')
    .where('previousVersionId', '=', encounterId)
    .where('id', '<>', newId)
    .executeTakeFirst();
  if (nextVersion) {
    throw new ConflictError(
      'encounter_superseded',
      `encounter id=${encounterId} was amended by id=${nextVersion.id}`,
    );
  }
}

/** Inserts and signs the next version. The previous version's row is not written. */
export async function amendEncounter(
  context: RequestContext,
  encounterId: string,
  request: AmendEncounterRequest,
): Promise<Encounter> {
  const { id, reason, assessment, plan } = request;
  const previous = await lockEncounter(context, encounterId);
  assertSigned(previous);
  await assertNotSuperseded(context, encounterId, id);
  const answers = await finalizeAnswers(context, previous, request.answers);
  if (hasSameContent(previous, request)) {
    throw new ValidationError({ body: 'Must change an answer, the assessment or the plan' });
  }

  const requestHash = getRequestHash(context, { encounterId, ...request });
  const insertedRow = await context.db
    .insertInto('encounters')
    .values({
      ...buildInheritedColumns(previous),
      ...buildSignatureColumns(context),
      id,
      status: 'amended',
      version: previous.version + 1,
      previousVersionId: previous.id,
      amendmentReason: reason,
      answers: JSON.stringify(answers),
      assessment,
      plan,
      clinicianId: context.user.id,
      requestHash,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!insertedRow) {
    await assertIsRetry(context, { table: 'encounters', id, requestHash });
    return getEncounter(context, id);
  }

  await recordEncounterChange(context, { ...previous, id }, 'encounter.amend');
  await announceSignature(context, { ...previous, id }, 'encounter_amended');
  return loadEncounter(context, id);
}

export async function listEncounterVersions(
  context: RequestContext,
  encounterId: string,
): Promise<Encounter[]> {
  const versions = await loadEncounterVersions(context, encounterId);
  for (const { id, patientId } of versions) {
    await insertAuditEvent(context, { action: 'encounter.view', entityId: id, patientId });
  }
  return versions;
}
