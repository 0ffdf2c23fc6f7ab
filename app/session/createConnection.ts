import type { Session } from '@/context/SessionContext';
import type { DeviceAccounts } from '@/lib/accounts/deviceAccounts';
import { createApiClient } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { createSocket, maintainConnection } from '@/lib/realtime/socket';

import type { SessionResources } from './sessionResources';

interface Connection extends Pick<Session, 'api' | 'socket'> {
  /** Opens the socket. The returned function closes it and drops the cached responses. */
  connect: () => () => void;
}

export function createConnection(
  apiUrl: string,
  { token, queryClient }: Pick<SessionResources, 'token' | 'queryClient'>,
  deviceAccounts: Pick<DeviceAccounts, 'expireToken'>,
): Connection {
  const expireToken = () => void deviceAccounts.expireToken(token);
  const socket = createSocket(apiUrl, token);
  const api = createApiClient({
    baseUrl: apiUrl,
    token,
    onError(error) {
      if (error.status === 401) expireToken();
      if (error.code === 'organization_suspended') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.organization });
      }
    },
  });

  return {
    api,
    socket,
    connect() {
      const disconnect = maintainConnection(socket, expireToken);
      return () => {
        disconnect();
        // A response that is still on its way would otherwise stay in memory for the default gcTime.
        queryClient.setQueryDefaults([], { gcTime: 0 });
        queryClient.clear();
      };
    },
  };
}
