import { ApiError, isTransientError } from '@/lib/api/ApiError';
import { reportError } from '@/lib/reportError';
import type { Connectivity } from '@/services/connectivity';

export const RESEND_DELAY_MS = 30_000;

/**
 * Sends an idempotent request now, when the connection returns and on a timer, until the server accepts or
 * refuses it. Returns the function that gives up.
 */
export function sendUntilAnswered(
  connectivity: Connectivity,
  sendRequest: () => Promise<unknown>,
  onAnswered?: () => void,
): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = connectivity.subscribe((isConnected) => {
    if (isConnected) void attemptRequest();
  });

  async function attemptRequest() {
    clearTimeout(timer);
    timer = setTimeout(() => void attemptRequest(), RESEND_DELAY_MS);
    try {
      await sendRequest();
    } catch (error) {
      if (isTransientError(error)) return;
      const hasSessionEnded = error instanceof ApiError && error.status === 401;
      if (!hasSessionEnded) reportError('sendUntilAnswered', error);
    }
    if (isStopped) return;
    stop();
    onAnswered?.();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  }

  void attemptRequest();
  return stop;
}
