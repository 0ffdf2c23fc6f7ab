import { useCallback } from 'react';

import { useServices } from '@/context/ServicesContext';
import { reportError } from '@/lib/reportError';

/** Android keeps a notification, and its ringtone, after one of its buttons is pressed or the offer ends. */
export function useDismissCallNotifications(): (callRequestId: string) => void {
  const { pushNotifications } = useServices();
  return useCallback(
    (callRequestId) => {
      pushNotifications
        .dismissCallNotifications(callRequestId)
        .catch((error: unknown) => reportError('dismissCallNotifications', error));
    },
    [pushNotifications],
  );
}
