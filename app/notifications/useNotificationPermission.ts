import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

/**
 * Whether notifications are allowed, or undefined until the user has answered the system prompt.
 * `useCacheInvalidation` refetches this when the app returns from Settings.
 */
export function useNotificationPermission(): boolean | undefined {
  const { permissions, pushNotifications } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    async queryFn({ client, queryKey }) {
      // Closing Android's prompt foregrounds the app, so a refetch that prompted would ask twice in a row.
      const hasPrompted = client.getQueryData(queryKey) !== undefined;
      if (hasPrompted) return permissions.hasPermission('notifications');
      await pushNotifications.configureNotifications();
      return permissions.requestPermission('notifications');
    },
  }).data;
}
