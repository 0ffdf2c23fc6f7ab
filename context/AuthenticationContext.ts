import { createContext, use, useSyncExternalStore } from 'react';

import type { StoredAccounts } from '@/lib/accounts/accountStorage';
import type { DeviceAccounts } from '@/lib/accounts/deviceAccounts';
import type { Schemas } from '@/lib/api/types';

export interface Authentication {
  deviceAccounts: DeviceAccounts;
  /** Replaces the active session, if there is one, only once the server has accepted `credentials`. */
  signIn: (credentials: Schemas['LoginRequest']) => Promise<void>;
  /** The caller has checked the user's PIN. */
  switchUser: (userId: string) => Promise<void>;
}

export const AuthenticationContext = createContext<Authentication | null>(null);

export function useAuthentication(): Authentication {
  const authentication = use(AuthenticationContext);
  if (!authentication) throw new Error('useAuthentication was called outside AuthenticationContext');
  return authentication;
}

export function useStoredAccounts(): StoredAccounts {
  const { registry } = useAuthentication().deviceAccounts;
  return useSyncExternalStore(registry.subscribe, registry.getSnapshot);
}

/** Returns the function that gives a user's number of unsent items. */
export function useUnsentCounts(): (userId: string) => number {
  const { data } = useAuthentication().deviceAccounts;
  const unsentCounts = useSyncExternalStore(data.subscribe, data.getUnsentCounts);
  return (userId) => unsentCounts[userId] ?? 0;
}
