import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isTransientError } from './ApiError';
import { queryKeys } from './queryKeys';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        retryDelay: 500,
      },
      // A paused mutation would be sent later by itself, which a call request must never be.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Refetches the queries under `queryKey`, or all of them, because the server's data has changed. */
export function invalidateByKey(queryClient: QueryClient, queryKey?: QueryKey): void {
  // React Query restarts a refetch but lets a first fetch finish, although its response may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  for (const loadingQuery of loadingQueries) {
    const invalidateQuery = () =>
      queryClient.invalidateQueries({ queryKey: loadingQuery.queryKey, exact: true });
    void invalidateQuery().then(invalidateQuery);
  }
  void queryClient.invalidateQueries({ queryKey });
}

/** Refetches whatever shows the patient, after a local write or a socket event. */
export function invalidatePatient(queryClient: QueryClient, patientId: string): void {
  invalidateByKey(queryClient, queryKeys.patient(patientId));
  invalidateByKey(queryClient, queryKeys.patientLists);
  invalidateByKey(queryClient, queryKeys.encounters);
}

export function invalidateCallRequest(queryClient: QueryClient, callRequestId: string): void {
  invalidateByKey(queryClient, queryKeys.callRequest(callRequestId));
  invalidateByKey(queryClient, queryKeys.callRequestLists);
}
