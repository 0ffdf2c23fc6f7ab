import type { Answers } from '@tendline/clinical-rules';
import type { Updateable } from 'kysely';
import type { AuditAction } from '../audit/actions';
import type { RequestContext } from '../context';
import { getRequestHash } from '../database/idempotency';
import type { Encounters } from '../database/types.generated';
import { resolveDeviceTime } from '../deviceTime';
import { ConflictError, ForbiddenError } from '../errors';
import { announceSignature } from '../notifications/signatures';
import { assertDraftAnswers, finalizeAnswers } from './answers';
import { recordEncounterChange } from './changes';
import { assertNoInterveningChange, buildChangeColumns, isDuplicateChange, type Change } from './editTokens';
import { loadEncounter, lockEncounter, type LockedEncounter } from './queries';
import type {
  Encounter,
  SignEncounterRequest,
  SubmitEncounterRequest,
  UpdateEncounterRequest,
} from './schemas';
import { getEncounter } from './service';
import { assertUnsigned, buildSignatureColumns, hasSameContent } from './signature';

function assertEditable({ user }: RequestContext, encounter: LockedEncounter, change: Change): void {
  const { id, status, clinicianId } = encounter;
  assertUnsigned(encounter);
  if (user.role !== 'clinician' && status !== 'draft') {
    throw new ConflictError(
      'encounter_submitted',
      `encounter id=${id} has status=${status}; only a clinician may edit it`,
    );
  }
  if (user.role === 'clinician' && status === 'draft' && clinicianId !== user.id) {
    throw new ForbiddenError('forbidden', `encounter id=${id} is another clinician's draft`);
  }
  assertNoInterveningChange(encounter, change);
}

async function saveColumns(
  context: RequestContext,
  encounter: LockedEncounter,
  action: AuditAction,
  columns: Updateable<Encounters>,
): Promise<Encounter> {
  const { db, user, clock } = context;
  const clinicianId = encounter.clinicianId ?? (user.role === 'clinician' ? user.id : null);
  await db
    .updateTable('encounters')
    .set({ clinicianId, updatedAt: clock.now(), ...columns })
    .where('id', '=', encounter.id)
    .execute();
  await recordEncounterChange(context, encounter, action);
  return loadEncounter(context, encounter.id);
}

function buildReviewColumns({ user }: RequestContext) {
  return { status: 'in_review', reviewerId: user.id } as const;
}

/** A submitted encounter stays complete, and free of hidden answers, when a clinician edits it. */
async function getAnswersToSave(
  context: RequestContext,
  encounter: LockedEncounter,
  answers: Answers,
): Promise<Answers> {
  if (encounter.status !== 'draft') return finalizeAnswers(context, encounter, answers);
  assertDraftAnswers(encounter.fields, answers);
  return answers;
}

export async function updateEncounter(
  context: RequestContext,
  encounterId: string,
  { revision, edit, answers, ...texts }: UpdateEncounterRequest,
): Promise<Encounter> {
  const change = { userId: context.user.id, revision, edit };
  const encounter = await lockEncounter(context, encounterId);
  if (context.user.role !== 'clinician' && ('assessment' in texts || 'plan' in texts)) {
    throw new ForbiddenError('forbidden', `role=${context.user.role} may not write assessment or plan`);
  }
  if (isDuplicateChange(encounter, change)) return getEncounter(context, encounterId);
  assertEditable(context, encounter, change);

  return saveColumns(context, encounter, 'encounter.update', {
    ...buildChangeColumns(encounter, change),
    ...(encounter.status === 'submitted' && buildReviewColumns(context)),
    ...texts,
    answers: JSON.stringify(await getAnswersToSave(context, encounter, answers ?? encounter.answers)),
  });
}

export async function submitEncounter(
  context: RequestContext,
  encounterId: string,
  request: SubmitEncounterRequest,
): Promise<Encounter> {
  const change = { userId: context.user.id, revision: request.revision, edit: request.edit };
  const submitRequestHash = getRequestHash(context, request);
  const encounter = await lockEncounter(context, encounterId);
  const isRetry =
    encounter.submitRequestHash?.equals(submitRequestHash) || isDuplicateChange(encounter, change);
  if (isRetry && encounter.status !== 'draft') return getEncounter(context, encounterId);
  assertEditable(context, encounter, change);
  const answers = await finalizeAnswers(context, encounter, request.answers ?? encounter.answers);

  const submittedAt = resolveDeviceTime(context.clock, request.submittedAt, request.sentAt);
  return saveColumns(context, encounter, 'encounter.submit', {
    ...buildChangeColumns(encounter, change),
    status: 'submitted',
    answers: JSON.stringify(answers),
    submittedBy: context.user.id,
    submittedAt: submittedAt < new Date(encounter.createdAt) ? encounter.createdAt : submittedAt,
    submitRequestHash,
  });
}

/** The first reviewer stays, so that a second clinician sees who has the encounter. */
export async function reviewEncounter(context: RequestContext, encounterId: string): Promise<Encounter> {
  const encounter = await lockEncounter(context, encounterId);
  if (encounter.status !== 'submitted') return getEncounter(context, encounterId);
  return saveColumns(context, encounter, 'encounter.review', buildReviewColumns(context));
}

export async function signEncounter(
  context: RequestContext,
  encounterId: string,
  { revision, edit, ...content }: SignEncounterRequest,
): Promise<Encounter> {
  const change = { userId: context.user.id, revision, edit };
  const encounter = await lockEncounter(context, encounterId);
  const isRetry = encounter.signedBy === context.user.id && hasSameContent(encounter, content);
  if (isRetry) return getEncounter(context, encounterId);
  assertEditable(context, encounter, change);
  const answers = await finalizeAnswers(context, encounter, content.answers ?? encounter.answers);

  await announceSignature(context, encounter, 'encounter_signed');
  return saveColumns(context, encounter, 'encounter.sign', {
    ...buildChangeColumns(encounter, change),
    ...buildSignatureColumns(context),
    ...content,
    status: 'signed',
    answers: JSON.stringify(answers),
    reviewerId: null,
  });
}
