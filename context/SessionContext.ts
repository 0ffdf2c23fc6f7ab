import { createContext, use } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { UserCache } from '@/lib/cache/userCache';
import type { IdleLock } from '@/lib/lock/idleLock';
import type { Outbox } from '@/lib/outbox/types';
import type { RealtimeSocket } from '@/lib/realtime/socket';

export interface Session {
  api: ApiClient;
  socket: RealtimeSocket;
  outbox: Outbox;
  cache: UserCache;
  idleLock: IdleLock;
  signOut: () => void;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionContext');
  return session;
}
