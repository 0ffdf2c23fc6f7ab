import { useNavigation } from '@react-navigation/native';

import { useOrganization } from '@/app/organization/queries';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { translate } from '@/lib/i18n';

export function LockSettingsRow() {
  const navigation = useNavigation();
  const organization = useOrganization().data;
  return (
    <ListRow
      leading={<IconTile icon="lock" />}
      title={translate('lock.idle.title')}
      subtitle={organization && translate('lock.idle.summary', { count: organization.idleLockMinutes })}
      onPress={() => navigation.navigate('LockSettings')}
    />
  );
}
