import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { queryKeys } from '@/lib/api/queryKeys';
import { useAppDispatch } from '@/store';
import { setUser } from '@/store/profileSlice';

/** Copies the `currentUser` query into the persisted profile. A mutation of the user writes to that query. */
export function useProfileSync(): void {
  const { api } = useSession();
  const dispatch = useAppDispatch();
  const { data: user } = useQuery({ queryKey: queryKeys.currentUser, queryFn: () => api.get('/users/me') });

  useEffect(() => {
    if (user) dispatch(setUser(user));
  }, [dispatch, user]);
}
