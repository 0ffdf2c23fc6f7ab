import { Button } from '@/components/Button';
import { translate } from '@/lib/i18n';

export function SwitchUserButton({ onPress }: { onPress: () => void }) {
  return <Button variant="secondary" icon="users" label={translate('lock.switchUser')} onPress={onPress} />;
}
