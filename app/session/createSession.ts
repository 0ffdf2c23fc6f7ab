import type { Session } from '@/context/SessionContext';
import { createApiClient } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { createSocket, maintainConnection } from '@/lib/realtime/socket';
import { reportError } from '@/lib/reportError';

import type { SessionResources } from './sessionResources';
import type { SignOutReason } from './useAuthentication';

interface ConnectableSession extends Session {
  /** Opens the socket. The returned function closes it and drops the cached responses. */
  connect: () => () => void;
}

export function createSession(
  apiUrl: string,
  { token, queryClient }: Pick<SessionResources, 'token' | 'queryClient'>,
  onEnd: (reason: SignOutReason) => void,
): ConnectableSession {
  let hasEnded = false;

  // A late 401 for this token must not sign out the next user.
  function endOnce(reason: SignOutReason) {
    if (hasEnded) return;
    hasEnded = true;
    onEnd(reason);
  }

  const socket = createSocket(apiUrl, token);
  const api = createApiClient({
    baseUrl: apiUrl,
    token,
    onError(error) {
      if (error.status === 401) endOnce('expired');
      if (error.code === 'organization_suspended') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.organization });
      }
    },
  });

  return {
    api,
    socket,
    signOut() {
      // The device forgets the token at once, so that a shared tablet can be handed over without a network.
      endOnce('requested');
      api.post('/auth/logout').catch((error: unknown) => reportError('revokeSession', error));
    },
    connect() {
      const disconnect = maintainConnection(socket, () => endOnce('expired'));
      return () => {
        disconnect();
        // A response that is still on its way would otherwise stay in memory for the default gcTime.
        queryClient.setQueryDefaults([], { gcTime: 0 });
        queryClient.clear();
      };
    },
  };
}
