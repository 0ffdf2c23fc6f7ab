import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { hasErrorCode, isTransientError } from '@/lib/api/ApiError';
import type { CallRequest } from '@/lib/api/types';
import { playHaptic } from '@/lib/haptics';
import { isDeviceOffline } from '@/lib/isDeviceOffline';

import { useCreateCallRequest, type NewCallRequest } from '../queries';

/** `unconfirmed`: an attempt left the device and got no answer, so the server may have it. */
type DeliveryFailure = 'not_sent' | 'unconfirmed';

/** Sends a request once for each press. Nothing is queued: a request that failed is never sent later. */
export function useSendCallRequest() {
  const { cryptography } = useServices();
  const { socket } = useSession();
  const creation = useCreateCallRequest();
  const idsByContent = useRef(new Map<string, string>());
  const hasUnconfirmedAttempt = useRef(false);
  const [failure, setFailure] = useState<DeliveryFailure | null>(null);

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
    if (!socket.connected && (await isDeviceOffline())) return reportFailure();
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
    isSending: creation.isPending,
    /** Undefined until the server has made the request, and if it answered with one that was already open. */
    createdRequest: creation.data?.id === creation.variables?.id ? creation.data : undefined,
    error: hasErrorCode(creation.error, 'network_error') ? null : creation.error,
    failure,
    dismissFailure: () => setFailure(null),
  };
}

export type CallRequestSender = ReturnType<typeof useSendCallRequest>;
