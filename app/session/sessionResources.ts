import type { QueryClient } from '@tanstack/react-query';
import type { Persistor } from 'redux-persist';

import { createQueryClient } from '@/lib/api/queryClient';
import type { User } from '@/lib/api/types';
import { loadCredentials, saveCredentials } from '@/lib/storage/credentials';
import { openUserStorage } from '@/lib/storage/userStorage';
import type { Services } from '@/services';
import { openUserStore, type UserStore } from '@/store';
import { setUser } from '@/store/profileSlice';

/** What belongs to one signed-in user. None of it is reused for the next user of the device. */
export interface SessionResources {
  token: string;
  store: UserStore;
  persistor: Persistor;
  queryClient: QueryClient;
}

async function openResources(services: Services, userId: string, token: string): Promise<SessionResources> {
  const { store, persistor } = await openUserStore(await openUserStorage(services, userId));
  return { token, store, persistor, queryClient: createQueryClient() };
}

export async function startSession(services: Services, user: User, token: string): Promise<SessionResources> {
  const resources = await openResources(services, user.id, token);
  resources.store.dispatch(setUser(user));
  // `restoreSession` needs both, so the profile is stored before the credentials.
  await resources.persistor.flush();
  await saveCredentials(services.secureStorage, { userId: user.id, token });
  return resources;
}

export async function restoreSession(services: Services): Promise<SessionResources | null> {
  const credentials = await loadCredentials(services.secureStorage);
  if (!credentials) return null;

  const resources = await openResources(services, credentials.userId, credentials.token);
  // The iOS keychain outlives the app, so a new installation finds credentials without a profile.
  return resources.store.getState().profile.user ? resources : null;
}
