import type { RequestContext } from '../context';
import { ConflictError } from '../errors';
import { recordEncounterChange } from './changes';
import { lockEncounter, type LockedEncounter } from './queries';
import { assertUnsigned } from './signature';

// A draft that documents no call is visible only to its author, so the author needs no check.
function assertDiscardable(encounter: LockedEncounter): void {
  const { id, status, callRequestId } = encounter;
  assertUnsigned(encounter);
  if (status !== 'draft') {
    throw new ConflictError('encounter_submitted', `encounter id=${id} has status=${status}, not draft`);
  }
  if (callRequestId) {
    throw new ConflictError(
      'encounter_documents_call',
      `encounter id=${id} documents call id=${callRequestId}`,
    );
  }
}

/** Hides a draft and keeps its row. Its readings stay in the chart, and can join another encounter. */
export async function discardEncounter(context: RequestContext, encounterId: string): Promise<void> {
  const { db, clock } = context;
  const encounter = await lockEncounter(context, encounterId, { includeDiscarded: true });
  if (encounter.discardedAt) return;
  assertDiscardable(encounter);

  await db
    .updateTable('encounters')
    .set({ discardedAt: clock.now(), clinicianId: null })
    .where('id', '=', encounterId)
    .execute();
  await db
    .updateTable('vitalReadings')
    .set({ encounterId: null })
    .where('encounterId', '=', encounterId)
    .execute();
  await recordEncounterChange(context, encounter, 'encounter.discard');
}
