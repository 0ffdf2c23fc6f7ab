import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { fetchAllPages } from '@/lib/api/paging';
import { invalidatePatient } from '@/lib/api/queryClient';
import { queryKeys } from '@/lib/api/queryKeys';

export function useEncountersToSign() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.encounters, 'awaitingSignature'],
    queryFn: () =>
      fetchAllPages((query) => api.get('/encounters', { query: { ...query, awaitingSignature: 'true' } })),
  });
}

export function useStartReview() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (encounterId: string) => api.post('/encounters/{id}/review', { path: { id: encounterId } }),
    onSuccess: ({ patientId }) => invalidatePatient(queryClient, patientId),
  });
}
