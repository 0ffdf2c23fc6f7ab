import { createHash } from 'node:crypto';
import type { RequestContext } from '../context';
import { ConflictError } from '../errors';
import type { DB } from './types.generated';

type TableWithRequestHash = {
  [Table in keyof DB]: 'requestHash' extends keyof DB[Table] ? Table : never;
}[keyof DB];

/** Identifies a create request. It is stored with the row, which may be edited before a retry arrives. */
export function getRequestHash(context: RequestContext, body: object): Buffer {
  // sentAt differs between the attempts of one request.
  const content = JSON.stringify({ ...body, sentAt: undefined });
  return createHash('sha256').update(context.user.id).update(content).digest();
}

/** Call this after an insert with `on conflict do nothing` returned no row. */
export async function assertIsRetry(
  context: RequestContext,
  { table, id, requestHash }: { table: TableWithRequestHash; id: string; requestHash: Buffer },
): Promise<void> {
  const row = await context.db
    .selectFrom(table)
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  // No row is visible if the ID belongs to another organization.
  if (!row?.requestHash?.equals(requestHash)) {
    throw new ConflictError('id_conflict', `id=${id} was already used for a request with other content`);
  }
}
