import { useQuery } from '@tanstack/react-query';
import { DEFAULT_VITAL_THRESHOLDS, type VitalThresholds } from '@tendline/clinical-rules';

import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';

const STALE_TIME_MS = 5 * 60_000;

export function useOrganization() {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.organization,
    queryFn: () => api.get('/organization'),
    staleTime: STALE_TIME_MS,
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
  return useOrganization().data?.status === 'suspended';
}

/** The defaults stand in until the organization has loaded. The server flags each saved reading again. */
export function useVitalThresholds(): VitalThresholds {
  return useOrganization().data?.vitalThresholds ?? DEFAULT_VITAL_THRESHOLDS;
}
