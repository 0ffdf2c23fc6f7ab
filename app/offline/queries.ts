import { queryOptions, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { readSavedPatientLists } from '@/lib/cache/savedPatients';
import type { UserCache } from '@/lib/cache/userCache';

/** Read from the device once for each session. After that, only the background download changes it. */
export function getSavedPatientListsOptions(cache: UserCache) {
  return queryOptions({
    queryKey: ['savedPatientLists'],
    queryFn: () => readSavedPatientLists(cache),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
}

export function useSavedPatientLists() {
  return useQuery(getSavedPatientListsOptions(useSession().cache));
}
