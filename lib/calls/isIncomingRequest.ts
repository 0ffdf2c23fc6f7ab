import type { CallRequest } from '@/lib/api/types';

/** Whether one of a clinician's active requests waits in their queue, as opposed to being their own call. */
export function isIncomingRequest({ direction, allowedActions }: CallRequest): boolean {
  return direction === 'site_to_clinician' && !allowedActions.includes('join');
}
