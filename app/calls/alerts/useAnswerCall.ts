import { useEffect } from 'react';

import { isTransientError } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';

import { openVisitRoom } from '../callNavigation';
import { useCallAction } from '../queries';

export interface AnswerFailure {
  action: 'accept' | 'decline';
  callRequestId: string;
  error: Error;
  dismiss: () => void;
}

/** Accept and Decline, for the incoming sheet, the cards and the notification buttons alike. */
export function useAnswerCall(callRequests: CallRequest[] | undefined) {
  const accept = useCallAction('accept');
  const decline = useCallAction('decline');

  // The accept went through although its response was lost, or it was the second of two taps.
  const wonRequestId = callRequests?.find(
    (item) => accept.isError && item.id === accept.variables && isActionAllowed(item, 'join'),
  )?.id;
  const resetAccept = accept.reset;
  useEffect(() => {
    if (!wonRequestId) return;
    resetAccept();
    openVisitRoom(wonRequestId);
  }, [wonRequestId, resetAccept]);

  function getFailure(): AnswerFailure | null {
    if (accept.isError) {
      return {
        action: 'accept',
        callRequestId: accept.variables,
        error: accept.error,
        dismiss: accept.reset,
      };
    }
    // The server refuses a decline when the offer has already ended, which is what the user asked for.
    if (decline.isError && isTransientError(decline.error)) {
      return {
        action: 'decline',
        callRequestId: decline.variables,
        error: decline.error,
        dismiss: decline.reset,
      };
    }
    return null;
  }

  return {
    acceptCall: (callRequestId: string) => {
      decline.reset();
      accept.mutate(callRequestId, { onSuccess: () => openVisitRoom(callRequestId) });
    },
    declineCall: (callRequestId: string) => {
      accept.reset();
      decline.mutate(callRequestId);
    },
    pendingRequestId: accept.isPending ? accept.variables : null,
    failure: wonRequestId ? null : getFailure(),
  };
}

export type AnswerCall = ReturnType<typeof useAnswerCall>;
