import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { getPagingOptions } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';

export function useNotifications() {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...queryKeys.notifications, 'list'],
    ...getPagingOptions((cursor) => api.get('/notifications', { query: { cursor } })),
  });
}

/** 0 until the count has loaded. */
export function useUnreadCount(): number {
  const { api } = useSession();
  const { data: unreadCount = 0 } = useQuery({
    queryKey: [...queryKeys.notifications, 'unreadCount'],
    queryFn: async () => (await api.get('/notifications', { query: { limit: 1 } })).unreadCount,
  });
  return unreadCount;
}

/** Without `ids`, marks every notification of the user. */
export function useMarkNotificationsRead() {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => api.post('/notifications/read', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}
