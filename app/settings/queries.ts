import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { UnitSystem } from '@tendline/clinical-rules';

import { useSession } from '@/context/SessionContext';
import { queryKeys } from '@/lib/api/queryKeys';

export function useUpdateUnitSystem() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (unitSystem: UnitSystem) => api.patch('/users/me', { body: { unitSystem } }),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.currentUser, user),
  });
}
