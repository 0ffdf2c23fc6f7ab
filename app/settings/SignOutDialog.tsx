import { useActiveCallRequests } from '@/app/calls/queries';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { signOut } = useSession();
  const user = useCurrentUser();
  const hasOpenRequest = useActiveCallRequests().data?.some(
    ({ requester, endedAt }) => requester.id === user.id && endedAt === null,
  );
  return (
    <ConfirmDialog
      icon="log-out"
      title={translate('settings.signOutTitle')}
      message={translate(hasOpenRequest ? 'settings.openRequestWarning' : 'settings.signOutMessage')}
      confirmLabel={translate('settings.signOut')}
      isDestructive={hasOpenRequest}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
