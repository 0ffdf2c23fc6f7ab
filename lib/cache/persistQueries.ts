import type { Query, QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '@/lib/api/ApiError';

import { cacheKeys, hasKeyPrefix, isNewer, isPersistedKey } from './cachePolicy';
import type { UserCache } from './userCache';

/**
 * Writes each result of a persisted query to `cache`, and gives a query its stored result while the request is
 * under way, unless the query has one as new. The stored result keeps its own time, and a fetch never resolves to it.
 * A query with `gcTime: 0` is not kept in memory, so it is not kept on disk either.
 */
export function persistQueries(queryClient: QueryClient, cache: UserCache): void {
  queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const { queryKey, state } = query;
    if (event.type !== 'updated' || !isPersistedKey(queryKey) || query.options.gcTime === 0) return;

    if (event.action.type === 'fetch' && canRestore(query, cache)) void restoreQuery(query, cache);
    if (event.action.type === 'success') {
      void cache.writeEntry(queryKey, state.data, { updatedAt: state.dataUpdatedAt, usedAt: Date.now() });
    }
    if (event.action.type === 'error' && hasErrorCode(state.error, 'not_found')) {
      void cache.removeEntries(queryKey);
      // Otherwise the chart would show again once a network error replaces this one.
      if (hasKeyPrefix(queryKey, cacheKeys.patients)) query.setState({ data: undefined });
    }
  });
}

/** The background download writes only to disk, so the stored result can be newer than the one in memory. */
function canRestore({ queryKey, state }: Query, cache: UserCache): boolean {
  const entry = cache.getEntry(queryKey);
  return entry !== undefined && (state.data === undefined || isNewer(entry.updatedAt, state.dataUpdatedAt));
}

async function restoreQuery(query: Query, cache: UserCache): Promise<void> {
  const { dataUpdateCount } = query.state;
  const cached = await cache.readEntry(query.queryKey);
  const { error } = query.state;
  const hasResponse = query.state.dataUpdateCount > dataUpdateCount;
  if (!cached || hasResponse || hasErrorCode(error, 'not_found')) return;
  query.setState({ data: cached.data, dataUpdatedAt: cached.updatedAt, status: error ? 'error' : 'success' });
}
