import { useIsReadOnly } from '@/app/organization/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function useCanAddPatient(): boolean {
  const { role } = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  return role !== 'clinician' && !isReadOnly;
}
