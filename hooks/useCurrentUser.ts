import type { User } from '@/lib/api/types';
import { useAppSelector } from '@/store';

export function useCurrentUser(): User {
  const user = useAppSelector((state) => state.profile.user);
  if (!user) throw new Error('useCurrentUser was called while profile.user is null');
  return user;
}
