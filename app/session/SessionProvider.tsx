import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useServices } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';

import { createSession } from './createSession';
import type { SessionResources } from './sessionResources';
import type { SignOutReason } from './useAuthentication';

interface SessionProviderProps {
  resources: SessionResources;
  onEnd: (reason: SignOutReason) => void;
  children: ReactNode;
}

/** Mounted once per sign-in. */
export function SessionProvider({ resources, onEnd, children }: SessionProviderProps) {
  const { apiUrl } = useServices();
  const [session] = useState(() => createSession(apiUrl, resources, onEnd));
  useEffect(() => session.connect(), [session]);

  return (
    <SessionContext value={session}>
      <StoreProvider store={resources.store}>
        <QueryClientProvider client={resources.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </SessionContext>
  );
}
