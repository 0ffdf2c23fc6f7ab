import { createContext, use } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { RealtimeSocket } from '@/lib/realtime/socket';

export interface Session {
  api: ApiClient;
  socket: RealtimeSocket;
  signOut: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}
