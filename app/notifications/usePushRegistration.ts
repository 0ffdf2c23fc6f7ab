import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { reportError } from '@/lib/reportError';
import type { PushToken } from '@/services/pushNotifications';

import { useNotificationPermission } from './useNotificationPermission';

/** Binds the device's push token to the session. */
export function usePushRegistration(): void {
  const { api } = useSession();
  const { pushNotifications } = useServices();
  const isGranted = useNotificationPermission() === true;
  const [changedToken, setChangedToken] = useState<PushToken | null>(null);
  useEffect(() => pushNotifications.subscribeToTokenChanges(setChangedToken), [pushNotifications]);

  // The request is idempotent. As a query, `useCacheInvalidation` repeats it after every reconnect.
  const { error } = useQuery({
    queryKey: ['pushRegistration', changedToken],
    // Routing counts a clinician with a token as reachable, which is false while nothing can ring.
    enabled: isGranted,
    async queryFn() {
      const token = changedToken ?? (await pushNotifications.getPushToken());
      if (token) await api.put('/push-token', { body: token });
      return token;
    },
  });

  useEffect(() => {
    if (error) reportError('registerPushToken', error);
  }, [error]);
}
