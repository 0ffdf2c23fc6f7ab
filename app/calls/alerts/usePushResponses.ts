import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import type { PushResponse } from '@/services/pushNotifications';

import { openCallStatus, openVisitRoom } from '../callNavigation';
import { useFetchCallRequest } from '../queries';
import type { AnswerCall } from './useAnswerCall';
import { useDismissCallNotifications } from './useDismissCallNotifications';

function openCallRequest(callRequest: CallRequest): void {
  // An offer needs no screen: the incoming sheet opens by itself.
  if (isActionAllowed(callRequest, 'decline')) return;
  if (isActionAllowed(callRequest, 'join')) openVisitRoom(callRequest.id);
  else openCallStatus(callRequest.id);
}

/** Acts on a tapped notification or one of its buttons, including the one that started the app. */
export function usePushResponses({ acceptCall, declineCall }: AnswerCall): void {
  const { pushNotifications } = useServices();
  const dismissNotifications = useDismissCallNotifications();
  const fetchCallRequest = useFetchCallRequest();

  const handleResponse = useEffectEvent(({ action, callRequestId }: PushResponse) => {
    dismissNotifications(callRequestId);
    if (action === 'accept') return acceptCall(callRequestId);
    if (action === 'decline') return declineCall(callRequestId);
    // A notification can be hours old, so the request's current state picks the screen.
    fetchCallRequest.mutate(callRequestId, {
      onSuccess: openCallRequest,
      onError: () => openCallStatus(callRequestId),
    });
  });

  useEffect(
    () => pushNotifications.subscribeToResponses((response) => handleResponse(response)),
    [pushNotifications],
  );
}
