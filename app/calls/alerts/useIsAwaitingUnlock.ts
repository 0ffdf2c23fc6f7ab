import { useEffect, useEffectEvent } from 'react';

import { useLockControls } from '@/app/lock/LockControlsContext';
import type { CallAlert } from '@/lib/calls/callAlerts';

/**
 * Whether the user has answered `alert` and has yet to unlock. The answer is dropped when the alert ends,
 * because it would silence the next offer of the same request.
 */
export function useIsAwaitingUnlock(alert: CallAlert | undefined): boolean {
  const { deferredAction, cancelDeferredAction } = useLockControls();
  const answeredRequestId = deferredAction?.purpose === 'answer' ? deferredAction.callRequestId : null;
  const alertKey = alert?.key;
  const alertRequestId = alert?.callRequest.id;

  const dropAnswer = useEffectEvent((callRequestId: string | undefined) => {
    if (callRequestId === answeredRequestId) cancelDeferredAction();
  });
  useEffect(() => () => dropAnswer(alertRequestId), [alertKey, alertRequestId]);

  return alertRequestId === answeredRequestId;
}
