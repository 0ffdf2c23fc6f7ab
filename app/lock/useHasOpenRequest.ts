import { useActiveCallRequests } from '@/app/calls/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';

/** Whether the user has sent a request that only they can join, and that has not ended. */
export function useHasOpenRequest(): boolean {
  const user = useCurrentUser();
  const callRequests = useActiveCallRequests().data ?? [];
  return callRequests.some(({ requester, endedAt }) => requester.id === user.id && endedAt === null);
}
