import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { queryKeys } from '@/lib/api/queryKeys';

export function useUpdateIdleLockMinutes() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (idleLockMinutes: number) => api.patch('/organization', { body: { idleLockMinutes } }),
    onSuccess: (organization) => queryClient.setQueryData(queryKeys.organization, organization),
  });
}
