import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';

export function useEncountersToSign() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.encounters, 'awaitingSignature'],
    queryFn: () =>
      fetchAllPages((query) => api.get('/encounters', { query: { ...query, awaitingSignature: 'true' } })),
  });
}
