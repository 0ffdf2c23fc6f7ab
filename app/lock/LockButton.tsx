import { IconButton } from '@/components/IconButton';
import { useSession } from '@/context/SessionContext';
import { translate } from '@/lib/i18n';

export function LockButton() {
  const { idleLock } = useSession();
  return <IconButton icon="lock" label={translate('lock.lockNow')} onPress={idleLock.lock} />;
}
