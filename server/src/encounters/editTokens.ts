import { assertRevision } from '../database/revision';
import { ConflictError } from '../errors';
import type { LockedEncounter } from './queries';
import type { EditToken } from './schemas';

// An edit token lets a device queue several changes from one base revision, without the revisions that the
// server assigns in between. The encounter stores only the last writer's token.

export interface Change {
  userId: string;
  revision: number;
  edit?: EditToken;
}

/** Returns the stored run of changes, if `change` belongs to it. */
function findStoredRun(encounter: LockedEncounter, { userId, edit }: Change) {
  const { updatedBy, editId, editSequence: sequence, editBaseRevision: baseRevision } = encounter;
  if (updatedBy !== userId || editId !== edit?.id || sequence === null || baseRevision === null) return null;
  return { sequence, baseRevision };
}

/** Whether `change` is a retry, or arrived after a later change of its own run. */
export function isDuplicateChange(encounter: LockedEncounter, change: Change): boolean {
  const run = findStoredRun(encounter, change);
  return run !== null && change.edit !== undefined && change.edit.sequence <= run.sequence;
}

/**
 * Accepts the current revision, or an earlier one if every change since was made under the same token. Refuses a
 * change that a later one of its own run has overtaken.
 */
export function assertNoInterveningChange(encounter: LockedEncounter, change: Change): void {
  const run = findStoredRun(encounter, change);
  if (run && change.edit && change.edit.sequence < run.sequence) {
    const message = `edit.sequence=${change.edit.sequence} precedes the stored sequence=${run.sequence}`;
    throw new ConflictError('revision_conflict', message);
  }
  if (run && run.baseRevision <= change.revision && change.revision <= encounter.revision) return;
  assertRevision(encounter, change.revision);
}

/** Returns the columns that record `change` as the last one. */
export function buildChangeColumns(encounter: LockedEncounter, change: Change) {
  const { userId, edit } = change;
  const baseRevision = findStoredRun(encounter, change)?.baseRevision ?? encounter.revision;
  return {
    revision: encounter.revision + 1,
    updatedBy: userId,
    editId: edit?.id ?? null,
    editSequence: edit?.sequence ?? null,
    editBaseRevision: edit ? baseRevision : null,
  };
}
