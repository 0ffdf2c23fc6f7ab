import { isDeepStrictEqual } from 'node:util';
import { removeHiddenAnswers, type Answers } from '@tendline/clinical-rules';
import type { RequestContext } from '../context';
import { ConflictError } from '../errors';
import type { LockedEncounter } from './queries';

type SignatureState = Pick<LockedEncounter, 'id' | 'status' | 'signedAt'>;

export function assertSigned({ id, status, signedAt }: SignatureState): void {
  if (!signedAt) throw new ConflictError('encounter_not_signed', `encounter id=${id} has status=${status}`);
}

export function assertUnsigned({ id, signedAt }: SignatureState): void {
  if (signedAt) throw new ConflictError('encounter_signed', `encounter id=${id} is signed and immutable`);
}

export function buildSignatureColumns({ user, clock }: RequestContext) {
  const signedAt = clock.now();
  return {
    signedBy: user.id,
    signedByName: user.credential ? `${user.name}, ${user.credential}` : user.name,
    signedAt,
    updatedAt: signedAt,
  };
}

/** Whether signing `content` would store what the signed `encounter` already holds. */
export function hasSameContent(
  encounter: LockedEncounter,
  content: { answers?: Answers; assessment: string; plan: string },
): boolean {
  const answers = removeHiddenAnswers(encounter.fields, content.answers ?? encounter.answers);
  return (
    content.assessment === encounter.assessment &&
    content.plan === encounter.plan &&
    isDeepStrictEqual(answers, encounter.answers)
  );
}
