import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useAuthentication } from '@/context/AuthenticationContext';
import { useServices } from '@/context/ServicesContext';
import { SessionContext, type Session } from '@/context/SessionContext';

import { createConnection } from './createConnection';
import type { SessionResources } from './sessionResources';

interface SessionProviderProps {
  resources: SessionResources;
  children: ReactNode;
}

/** Mounted once each time a user becomes active. It stays mounted while the app is locked. */
export function SessionProvider({ resources, children }: SessionProviderProps) {
  const { apiUrl } = useServices();
  const { deviceAccounts } = useAuthentication();
  const [{ api, socket, connect }] = useState(() => createConnection(apiUrl, resources, deviceAccounts));
  useEffect(() => connect(), [connect]);

  const session = useMemo((): Session => {
    const { userId, outbox, cache, idleLock } = resources;
    return { api, socket, outbox, cache, idleLock, signOut: () => void deviceAccounts.signOut(userId) };
  }, [api, socket, resources, deviceAccounts]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={resources.store}>
        <QueryClientProvider client={resources.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
