import { useEffect } from 'react';

import { useLockControls } from '@/app/lock/LockControlsContext';
import { useIsLocked } from '@/context/LockContext';
import { isTransientError } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';

import { openVisitRoom } from '../callNavigation';
import { useCallAction } from '../queries';

export interface AnswerFailure {
  action: 'accept' | 'decline';
  callRequestId: string;
  error: Error;
  retry: () => void;
  dismiss: () => void;
}

/** Accept and Decline, for the incoming sheet, the cards and the notification buttons alike. Accept waits for an unlock. */
export function useAnswerCall(callRequests: CallRequest[] | undefined) {
  const { runWhenUnlocked, cancelDeferredAction } = useLockControls();
  const isLocked = useIsLocked();
  const accept = useCallAction('accept');
  const decline = useCallAction('decline');

  // The accept went through although its response is late or lost, or it was the second of two taps.
  const acceptedRequestId = callRequests?.find(
    (item) => !accept.isSuccess && item.id === accept.variables && isActionAllowed(item, 'join'),
  )?.id;
  const resetAccept = accept.reset;
  useEffect(() => {
    if (!acceptedRequestId || isLocked) return;
    resetAccept();
    openVisitRoom(acceptedRequestId);
  }, [acceptedRequestId, isLocked, resetAccept]);

  function acceptCall(callRequestId: string) {
    decline.reset();
    const run = () => accept.mutate(callRequestId, { onSuccess: () => joinCall(callRequestId) });
    runWhenUnlocked({ callRequestId, purpose: 'answer', run });
  }

  function joinCall(callRequestId: string) {
    runWhenUnlocked({ callRequestId, purpose: 'answer', run: () => openVisitRoom(callRequestId) });
  }

  function declineCall(callRequestId: string) {
    cancelDeferredAction();
    accept.reset();
    decline.mutate(callRequestId);
  }

  function getFailure(): AnswerFailure | null {
    if (accept.isError) {
      return {
        action: 'accept',
        callRequestId: accept.variables,
        error: accept.error,
        retry: () => acceptCall(accept.variables),
        dismiss: accept.reset,
      };
    }
    // The server refuses a decline when the offer has already ended, which is what the user asked for.
    if (decline.isError && isTransientError(decline.error)) {
      return {
        action: 'decline',
        callRequestId: decline.variables,
        error: decline.error,
        retry: () => declineCall(decline.variables),
        dismiss: decline.reset,
      };
    }
    return null;
  }

  return {
    acceptCall,
    joinCall,
    declineCall,
    pendingRequestId: accept.isPending ? accept.variables : null,
    failure: acceptedRequestId ? null : getFailure(),
  };
}

export type AnswerCall = ReturnType<typeof useAnswerCall>;
