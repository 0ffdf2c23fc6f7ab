import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuthentication } from '@/context/AuthenticationContext';
import { useSession } from '@/context/SessionContext';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAppDispatch } from '@/store';
import { setUser } from '@/store/profileSlice';

/** Copies the `currentUser` query into the persisted profile and account. A mutation of the user writes to that query. */
export function useProfileSync(): void {
  const { api } = useSession();
  const { deviceAccounts } = useAuthentication();
  const dispatch = useAppDispatch();
  const { data: user } = useQuery({ queryKey: queryKeys.currentUser, queryFn: () => api.get('/users/me') });

  useEffect(() => {
    if (!user) return;
    dispatch(setUser(user));
    void deviceAccounts.updateProfile(user);
  }, [dispatch, deviceAccounts, user]);
}
