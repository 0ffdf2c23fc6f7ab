import { createHash } from 'node:crypto';
import type { RequestContext } from '../context';
import { ConflictError } from '../errors';

/** Identifies a create request. It is stored with the row, which may be edited before a retry arrives. */
export function getRequestHash(context: RequestContext, body: object): Buffer {
  return createHash('sha256').update(context.user.id).update(JSON.stringify(body)).digest();
}

/**
 * Call this after an insert with `on conflict do nothing` returned no row. `existingRow` is undefined if
 * the ID belongs to another organization.
 */
export function assertIsRetry(
  id: string,
  existingRow: { requestHash: Buffer | null } | undefined,
  requestHash: Buffer,
): void {
  if (!existingRow?.requestHash?.equals(requestHash)) {
    throw new ConflictError('id_conflict', `id=${id} was already used for a request with other content`);
  }
}
