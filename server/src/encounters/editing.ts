import { isDeepStrictEqual } from 'node:util';
import type { Updateable } from 'kysely';
import type { AuditAction } from '../audit/actions';
import { insertAuditEvent } from '../audit/service';
import type { RequestContext } from '../context';
import { assertRevision } from '../database/revision';
import type { Encounters } from '../database/types.generated';
import { ConflictError, ForbiddenError, NotFoundError } from '../errors';
import { emitPatientChanged } from '../patients/events';
import { assertKnownAnswers, assertRequiredAnswers } from './answers';
import { loadEncounter, selectVisibleEncounters } from './queries';
import type {
  Encounter,
  SignEncounterRequest,
  SubmitEncounterRequest,
  UpdateEncounterRequest,
} from './schemas';
import { getEncounter } from './service';

function lockEncounter(context: RequestContext, encounterId: string) {
  return selectVisibleEncounters(context)
    .select(['encounters.id', 'encounters.status', 'encounters.revision', 'patientId', 'facilityId'])
    .select(['clinicianId', 'signedBy', 'answers', 'assessment', 'plan', 'fields'])
    .where('encounters.id', '=', encounterId)
    .forNoKeyUpdate('encounters')
    .executeTakeFirstOrThrow(() => new NotFoundError('encounter', encounterId));
}

type LockedEncounter = Awaited<ReturnType<typeof lockEncounter>>;

function assertEditable({ user }: RequestContext, encounter: LockedEncounter, revision: number): void {
  const { id, status, signedBy, clinicianId } = encounter;
  if (signedBy) throw new ConflictError('encounter_signed', `encounter id=${id} is signed and immutable`);
  if (user.role !== 'clinician' && status !== 'draft') {
    throw new ConflictError(
      'encounter_submitted',
      `encounter id=${id} has status=${status}; only a clinician may edit it`,
    );
  }
  if (user.role === 'clinician' && status === 'draft' && clinicianId !== user.id) {
    throw new ForbiddenError('forbidden', `encounter id=${id} is another clinician's draft`);
  }
  assertRevision(encounter, revision);
}

async function saveChanges(
  context: RequestContext,
  encounter: LockedEncounter,
  action: AuditAction,
  {
    answers = encounter.answers,
    ...columns
  }: Omit<Updateable<Encounters>, 'answers'> & Pick<SubmitEncounterRequest, 'answers'>,
): Promise<Encounter> {
  const { id, patientId, facilityId, fields } = encounter;
  assertKnownAnswers(fields, answers);
  if (action !== 'encounter.update') assertRequiredAnswers(fields, answers);

  const clinicianId = encounter.clinicianId ?? (context.user.role === 'clinician' ? context.user.id : null);
  await context.db
    .updateTable('encounters')
    .set({ ...columns, answers: JSON.stringify(answers), clinicianId, revision: encounter.revision + 1 })
    .where('id', '=', id)
    .execute();
  await insertAuditEvent(context, { action, entityId: id, patientId });
  emitPatientChanged(context, { id: patientId, facilityId });
  return loadEncounter(context, id);
}

/** Whether a later revision already holds `content`, as it does when only the response was lost. */
function isRetry(encounter: LockedEncounter, revision: number, content: Partial<LockedEncounter>): boolean {
  return revision < encounter.revision && isDeepStrictEqual(encounter, { ...encounter, ...content });
}

export async function updateEncounter(
  context: RequestContext,
  encounterId: string,
  { revision, ...content }: UpdateEncounterRequest,
): Promise<Encounter> {
  const encounter = await lockEncounter(context, encounterId);
  if (context.user.role !== 'clinician' && ('assessment' in content || 'plan' in content)) {
    throw new ForbiddenError('forbidden', `role=${context.user.role} may not write assessment or plan`);
  }
  assertEditable(context, encounter, revision);
  const status = encounter.status === 'submitted' ? 'in_review' : encounter.status;
  return saveChanges(context, encounter, 'encounter.update', { ...content, status });
}

export async function submitEncounter(
  context: RequestContext,
  encounterId: string,
  { revision, ...content }: SubmitEncounterRequest,
): Promise<Encounter> {
  const encounter = await lockEncounter(context, encounterId);
  if (encounter.status !== 'draft' && isRetry(encounter, revision, content)) {
    return getEncounter(context, encounterId);
  }
  assertEditable(context, encounter, revision);
  return saveChanges(context, encounter, 'encounter.submit', { ...content, status: 'submitted' });
}

export async function signEncounter(
  context: RequestContext,
  encounterId: string,
  { revision, ...content }: SignEncounterRequest,
): Promise<Encounter> {
  const { id: signedBy, name, credential } = context.user;
  const encounter = await lockEncounter(context, encounterId);
  if (isRetry(encounter, revision, { ...content, signedBy })) return getEncounter(context, encounterId);
  assertEditable(context, encounter, revision);
  return saveChanges(context, encounter, 'encounter.sign', {
    ...content,
    status: 'signed',
    signedBy,
    signedByName: credential ? `${name}, ${credential}` : name,
    signedAt: context.clock.now(),
  });
}
