import { useEffect, useEffectEvent } from 'react';

import { useLockControls } from '@/app/lock/LockControlsContext';
import { useServices } from '@/context/ServicesContext';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import type { PushResponse } from '@/services/pushNotifications';

import { openCallStatus } from '../callNavigation';
import { useFetchCallRequest } from '../queries';
import type { AnswerCall } from './useAnswerCall';
import { useDismissCallNotifications } from './useDismissCallNotifications';

/** Acts on a tapped notification or one of its buttons, including the one that started the app. */
export function usePushResponses({ acceptCall, joinCall, declineCall }: AnswerCall): void {
  const { pushNotifications } = useServices();
  const dismissNotifications = useDismissCallNotifications();
  const fetchCallRequest = useFetchCallRequest();
  const { runWhenUnlocked } = useLockControls();

  function viewRequest(callRequestId: string) {
    runWhenUnlocked({ callRequestId, purpose: 'view', run: () => openCallStatus(callRequestId) });
  }

  function openCallRequest(callRequest: CallRequest) {
    // An offer needs no screen: the incoming sheet opens by itself.
    if (isActionAllowed(callRequest, 'decline')) return;
    if (isActionAllowed(callRequest, 'join')) joinCall(callRequest.id);
    else viewRequest(callRequest.id);
  }

  const handleResponse = useEffectEvent(({ action, callRequestId }: PushResponse) => {
    dismissNotifications(callRequestId);
    if (action === 'accept') return acceptCall(callRequestId);
    if (action === 'decline') return declineCall(callRequestId);
    // A notification can be hours old, so the request's current state picks the screen.
    fetchCallRequest.mutate(callRequestId, {
      onSuccess: openCallRequest,
      onError: () => viewRequest(callRequestId),
    });
  });

  useEffect(
    () => pushNotifications.subscribeToResponses((response) => handleResponse(response)),
    [pushNotifications],
  );
}
