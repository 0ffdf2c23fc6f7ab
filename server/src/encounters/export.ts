import type { RequestContext } from '../context';
import { NotFoundError } from '../errors';

export function exportEncounter(
  _context: RequestContext,
  encounterId: string,
): Promise<() => Promise<Buffer>> {
  throw new NotFoundError('encounter', encounterId);
}
