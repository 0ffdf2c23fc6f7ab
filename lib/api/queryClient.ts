import { QueryClient } from '@tanstack/react-query';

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

/** Refetches whatever shows the patient, after a local write or a socket event. */
export function invalidatePatient(queryClient: QueryClient, patientId: string): void {
  for (const queryKey of [queryKeys.patient(patientId), queryKeys.patientLists, queryKeys.encounters]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function invalidateCallRequest(queryClient: QueryClient, callRequestId: string): void {
  for (const queryKey of [queryKeys.callRequest(callRequestId), queryKeys.callRequestLists]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
