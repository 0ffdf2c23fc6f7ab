import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useIsSustained } from '@/hooks/useIsSustained';
import { hasErrorCode, isTransientError } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { flushPatientEntries } from '@/lib/outbox/flushPatientEntries';

import { useCreateCallRequest, type NewCallRequest } from '../queries';

// On dead Wi-Fi a request fails only after 12 s, which is too long to wait for the telephone number.
const SLOW_SEND_MS = 3_000;
// The steps before the send take under a second, unless the system suspends the app during them.
const MAX_SEND_DELAY_MS = 10_000;

/**
 * - `offline`: the user has not tried to send yet.
 * - `unanswered`: the attempt is still under way.
 * - `unconfirmed`: an attempt left the device and got no answer, so the server may have it.
 */
export type DeliveryFailure = 'offline' | 'not_sent' | 'unanswered' | 'unconfirmed';

/** Sends a request once for each press. Nothing is queued: a request that failed is never sent later. */
export function useSendCallRequest(initialFailure: DeliveryFailure | null = null) {
  const { connectivity, cryptography } = useServices();
  const { outbox, socket } = useSession();
  const creation = useCreateCallRequest();
  const idsByContent = useRef(new Map<string, string>());
  const hasUnconfirmedAttempt = useRef(false);
  const [failure, setFailure] = useState(initialFailure);
  const [isFlushing, setIsFlushing] = useState(false);
  const [isWaitDismissed, setIsWaitDismissed] = useState(false);
  const isSending = isFlushing || creation.isPending;
  const isUnanswered = useIsSustained(isSending, SLOW_SEND_MS) && !isWaitDismissed;

  // The same content keeps its ID, so that a double tap or a retry makes one request.
  function getRequestId(details: NewCallRequest): string {
    const content = JSON.stringify(details);
    const id = idsByContent.current.get(content) ?? cryptography.createUuid();
    idsByContent.current.set(content, id);
    return id;
  }

  function reportFailure() {
    playHaptic('error');
    setFailure(hasUnconfirmedAttempt.current ? 'unconfirmed' : 'not_sent');
  }

  async function sendRequest(details: NewCallRequest, onSent?: (callRequest: CallRequest) => void) {
    const pressedAtMs = Date.now();
    // A live socket overrules a failed probe, which must never hold back a request that could arrive.
    if (!socket.connected && !(await connectivity.isConnected())) return reportFailure();
    setIsWaitDismissed(false);
    setIsFlushing(true);
    if (details.patientId) await flushPatientEntries(outbox, details.patientId);
    setIsFlushing(false);
    if (Date.now() - pressedAtMs > MAX_SEND_DELAY_MS) return reportFailure();
    creation.mutate(
      { ...details, id: getRequestId(details) },
      {
        onSuccess: onSent,
        onError(error) {
          if (!isTransientError(error)) return;
          hasUnconfirmedAttempt.current = true;
          reportFailure();
        },
      },
    );
  }

  return {
    sendRequest,
    isSending,
    /** Undefined until the server has made the request, and if it answered with one that was already open. */
    createdRequest: creation.data?.id === creation.variables?.id ? creation.data : undefined,
    error: hasErrorCode(creation.error, 'network_error') ? null : creation.error,
    failure: isUnanswered ? ('unanswered' as const) : failure,
    dismissFailure: () => {
      setFailure(null);
      setIsWaitDismissed(true);
    },
  };
}
