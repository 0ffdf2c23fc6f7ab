import { ConflictError } from '../errors';

/** Lock the row before reading `record`, or two edits of one revision can both pass. */
export function assertRevision(record: { id: string; revision: number }, expectedRevision: number): void {
  if (record.revision !== expectedRevision) {
    throw new ConflictError(
      'revision_conflict',
      `id=${record.id} is at revision=${record.revision}, but the request names revision=${expectedRevision}`,
    );
  }
}
