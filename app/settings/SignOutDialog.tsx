import { useLockControls } from '@/app/lock/LockControlsContext';
import { useHasOpenRequest } from '@/app/lock/useHasOpenRequest';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useUnsentCounts } from '@/context/AuthenticationContext';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';

export function SignOutDialog({ onCancel }: { onCancel: () => void }) {
  const { signOut } = useSession();
  const { openAccountList } = useLockControls();
  const hasOpenRequest = useHasOpenRequest();
  const getUnsentCount = useUnsentCounts();
  const unsentCount = getUnsentCount(useCurrentUser().id);
  const warnings = [
    unsentCount > 0 && translate('settings.unsentWarning', { count: unsentCount }),
    hasOpenRequest && translate('settings.openRequestWarning'),
  ].filter(Boolean);

  function switchUser() {
    onCancel();
    openAccountList();
  }

  return (
    <ConfirmDialog
      icon="log-out"
      title={translate('settings.signOutTitle')}
      message={warnings.length > 0 ? warnings.join('\n\n') : translate('settings.signOutMessage')}
      confirmLabel={translate('settings.signOut')}
      isDestructive={warnings.length > 0}
      onConfirm={signOut}
      onCancel={onCancel}
    >
      {unsentCount > 0 && <Button icon="users" label={translate('lock.switchUser')} onPress={switchUser} />}
    </ConfirmDialog>
  );
}
