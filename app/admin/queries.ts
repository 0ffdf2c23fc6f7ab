import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { hasErrorCode } from '@/lib/api/ApiError';
import { fetchAllPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';
import type { CallQueue, Schemas } from '@/lib/api/types';
import { getQueueSettings, type QueueFormValues } from '@/lib/queues/queueForm';

/** Includes deactivated clinicians. */
export function useClinicians() {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.users, 'clinicians'],
    queryFn: () => fetchAllPages((query) => api.get('/users', { query: { ...query, role: 'clinician' } })),
  });
}

/** Keeps the previous answer while the next one loads, so that warnings do not flicker during edits. */
export function useDraftCoverage(body: Schemas['QueueCoverageRequest']) {
  const { api } = useSession();
  return useQuery({
    queryKey: [...queryKeys.queues, 'coverage', body],
    queryFn: () => api.post('/queues/coverage', { body }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** With a conflict, nothing was saved and `queue` is the version that the server has. */
export interface SaveQueueResult {
  status: 'saved' | 'conflict';
  queue: CallQueue;
}

export function useSaveQueue(id: string) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(values: QueueFormValues): Promise<SaveQueueResult> {
      const { revision } = values;
      const settings = getQueueSettings(values);
      try {
        const queue = await (revision === null
          ? api.post('/queues', { body: { ...settings, id } })
          : api.put('/queues/{id}', { path: { id }, body: { ...settings, revision } }));
        return { status: 'saved', queue };
      } catch (error) {
        // `id_conflict` follows a create that succeeded but whose response was lost.
        if (!hasErrorCode(error, 'revision_conflict') && !hasErrorCode(error, 'id_conflict')) throw error;
        return { status: 'conflict', queue: await api.get('/queues/{id}', { path: { id } }) };
      }
    },
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.queues }),
    // A rejected member was deactivated after the clinicians were loaded.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.users }),
  });
}
