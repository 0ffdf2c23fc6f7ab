import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsSocketConnected } from '@/hooks/useIsSocketConnected';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import { fetchAllPages, getPagingOptions } from '@/lib/api/paging';
import { invalidateCallRequest } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';
import type { CallRequest, Schemas, User } from '@/lib/api/types';
import { cacheKeys } from '@/lib/cache/cachePolicy';
import { isOpenRequestFor } from '@/lib/calls/callStage';
import { recordServerTime } from '@/lib/calls/serverClock';

const DISCONNECTED_POLL_INTERVAL_MS = 2_000;
// A dead socket counts as connected until its heartbeat fails, up to 20 s later.
const CONNECTED_POLL_INTERVAL_MS = 15_000;
// An emergent offer rings for only 15 s.
const AVAILABLE_CLINICIAN_POLL_INTERVAL_MS = 5_000;
const QUEUE_DIRECTORY_STALE_TIME_MS = 60_000;

const ACTIVE_REQUESTS_KEY = [...queryKeys.callRequestLists, 'active'];

export type NewCallRequest = Schemas['CreateCallRequest'];

function usePollInterval(): number {
  const { role, availability } = useCurrentUser();
  const isSocketConnected = useIsSocketConnected();
  if (!isSocketConnected) return DISCONNECTED_POLL_INTERVAL_MS;
  const canGetOffers = role === 'clinician' && availability === 'available';
  return canGetOffers ? AVAILABLE_CLINICIAN_POLL_INTERVAL_MS : CONNECTED_POLL_INTERVAL_MS;
}

function fetchActiveRequests(api: ApiClient): Promise<CallRequest[]> {
  return fetchAllPages(async (query) => {
    const page = await api.get('/call-requests', { query: { ...query, view: 'active' } });
    if (page.items[0]) recordServerTime(page.items[0].serverTime);
    return page;
  });
}

/** Shows the answer to a write at once, everywhere, without waiting for the refetch. */
function cacheCallRequest(queryClient: QueryClient, callRequest: CallRequest): void {
  recordServerTime(callRequest.serverTime);
  queryClient.setQueryData(queryKeys.callRequest(callRequest.id), callRequest);
  queryClient.setQueryData<CallRequest[]>(ACTIVE_REQUESTS_KEY, (items) =>
    items?.map((item) => (item.id === callRequest.id ? callRequest : item)),
  );
  invalidateCallRequest(queryClient, callRequest.id);
}

function getCallRequestOptions(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: queryKeys.callRequest(id),
    queryFn: async () => {
      const callRequest = await api.get('/call-requests/{id}', { path: { id } });
      recordServerTime(callRequest.serverTime);
      return callRequest;
    },
  });
}

/** For an event handler that needs the current state of a request once. */
export function useFetchCallRequest() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => queryClient.fetchQuery(getCallRequestOptions(api, id)),
    onSuccess: (callRequest) => cacheCallRequest(queryClient, callRequest),
  });
}

export function useCallRequest(id: string) {
  const { api } = useSession();
  const pollIntervalMs = usePollInterval();
  return useQuery({
    ...getCallRequestOptions(api, id),
    refetchInterval: ({ state }) =>
      state.data?.endedAt || hasErrorCode(state.error, 'not_found') ? false : pollIntervalMs,
  });
}

/** The requests that the user has to act on. */
export function useActiveCallRequests() {
  const { api } = useSession();
  return useQuery({
    queryKey: ACTIVE_REQUESTS_KEY,
    queryFn: () => fetchActiveRequests(api),
    refetchInterval: usePollInterval(),
  });
}

export function useCallHistory() {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.callRequestLists, 'history'],
    ...getPagingOptions((cursor) => api.get('/call-requests', { query: { view: 'history', cursor } })),
  });
}

/** If the patient already has an open request, resolves to that one, whose `id` differs from the body's. */
export function useCreateCallRequest() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: NewCallRequest) => {
      try {
        return await api.post('/call-requests', { body });
      } catch (error) {
        if (!hasErrorCode(error, 'request_already_open')) throw error;
        const openRequest = (await fetchActiveRequests(api)).find((item) =>
          isOpenRequestFor(item, body.patientId),
        );
        if (!openRequest) throw error;
        return openRequest;
      }
    },
    onSuccess: (callRequest) => cacheCallRequest(queryClient, callRequest),
  });
}

export function useCallAction(action: 'accept' | 'decline' | 'cancel' | 'end' | 'acknowledge' | 'dial') {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.post(`/call-requests/{id}/${action}`, { path: { id } }),
    onSuccess: (callRequest) => cacheCallRequest(queryClient, callRequest),
    // A refusal means that the cached request is out of date.
    onError: (_error, id) => invalidateCallRequest(queryClient, id),
  });
}

export function useReportPhoneOutcome(id: string) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reached: boolean) =>
      api.post('/call-requests/{id}/phone-outcome', { path: { id }, body: { reached } }),
    onSuccess: (callRequest) => cacheCallRequest(queryClient, callRequest),
    onError: () => invalidateCallRequest(queryClient, id),
  });
}

function fetchQueues(api: ApiClient, facilityId?: string) {
  return fetchAllPages((query) => api.get('/queues', { query: { ...query, facilityId } }));
}

/** With `facilityId`, `availableCount` counts only the members who are licensed in that facility's state. */
export function useQueues(facilityId?: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.queues, 'list', { facilityId }],
    queryFn: () => fetchQueues(api, facilityId),
    // No socket event announces another user's availability.
    refetchInterval: CONNECTED_POLL_INTERVAL_MS,
  });
}

/** The queues' names and telephone numbers. Kept on the device, so its `availableCount` is out of date. */
export function useQueueDirectory() {
  const { api } = useSession();
  return useQuery({
    queryKey: cacheKeys.queueDirectory,
    queryFn: () => fetchQueues(api),
    staleTime: QUEUE_DIRECTORY_STALE_TIME_MS,
  });
}

export function useSetAvailability() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (availability: User['availability']) =>
      api.put('/users/me/availability', { body: { availability } }),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  });
}
