import { useQuery } from '@tanstack/react-query';
import { DEFAULT_VITAL_THRESHOLDS, type VitalThresholds } from '@tendline/clinical-rules';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';

const STALE_TIME_MS = 5 * 60_000;
// A read-only app sends no write, whose success would show that the subscription is active again.
const SUSPENDED_REFETCH_INTERVAL_MS = 30_000;

export function useOrganization() {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.organization,
    queryFn: () => api.get('/organization'),
    staleTime: STALE_TIME_MS,
    refetchInterval: ({ state }) => state.data?.status === 'suspended' && SUSPENDED_REFETCH_INTERVAL_MS,
  });
}

export function useFacilities() {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.facilities,
    queryFn: () => fetchAllPages((query) => api.get('/facilities', { query })),
    staleTime: STALE_TIME_MS,
  });
}

export function useIsReadOnly(): boolean {
  const { subscriptionStatus } = useServices();
  const { data: organization } = useOrganization();
  return useSyncExternalStore(
    subscriptionStatus.subscribe,
    () => organization !== undefined && subscriptionStatus.getState(organization) === 'suspended',
  );
}

/** The defaults stand in until the organization has loaded. The server flags each saved reading again. */
export function useVitalThresholds(): VitalThresholds {
  return useOrganization().data?.vitalThresholds ?? DEFAULT_VITAL_THRESHOLDS;
}
