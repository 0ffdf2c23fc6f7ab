import { hasErrorCode } from '@/lib/api/ApiError';
import type { QueryState } from '@/lib/api/queryState';

import { useIsOffline } from './useIsOffline';
import { useIsSustained } from './useIsSustained';

/** Longer than a normal request, and far shorter than the timeout that dead Wi-Fi runs into. */
export const SLOW_REQUEST_MS = 1_500;
// Polled data of this age is as good as current, and a banner would flicker with each slow poll.
const RECENT_DATA_AGE_MS = 30_000;

export type StaleReason = 'offline' | 'failed' | 'slow';

/** Why the query's data may be out of date. Null while it is current, and while there is none. */
export function useStaleReason(query: QueryState<unknown> | undefined): StaleReason | null {
  const isOffline = useIsOffline();
  const isSlow = useIsSustained(Boolean(query?.isFetching && !query.isFetchingNextPage), SLOW_REQUEST_MS);

  if (query?.data === undefined) return null;
  if (isOffline || hasErrorCode(query.error, 'network_error')) return 'offline';
  if (query.error) return 'failed';
  return isSlow && !isRecent(query) ? 'slow' : null;
}

function isRecent({ isFetchedAfterMount, dataUpdatedAt }: QueryState<unknown>): boolean {
  return isFetchedAfterMount !== false && Date.now() - dataUpdatedAt < RECENT_DATA_AGE_MS;
}
