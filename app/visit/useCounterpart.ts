import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';

/** The other participant, and the number that reaches their side when video does not. */
export function useCounterpart({ requester, acceptedByUser, facility, fallbackPhone }: CallRequest) {
  const user = useCurrentUser();
  return {
    user: requester.id === user.id ? acceptedByUser : requester,
    phoneNumber: user.role === 'clinician' ? facility.phone : fallbackPhone,
  };
}
