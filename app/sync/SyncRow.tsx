import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { translate } from '@/lib/i18n';
import { countRejectedItems } from '@/lib/outbox/countItems';
import { describePendingItems } from '@/lib/outbox/describePendingItems';

/** For a `ListCard` in Settings. */
export function SyncRow() {
  const navigation = useNavigation();
  const rejectedCount = useOutboxSelector(countRejectedItems);
  const items = useOutboxSelector(describePendingItems);

  function getStatus() {
    if (rejectedCount > 0) {
      return { tone: 'critical', text: translate('sync.rejectedCount', { count: rejectedCount }) } as const;
    }
    if (items !== null) return { tone: 'info', text: translate('sync.waiting', { items }) } as const;
    return { tone: 'primary', text: translate('sync.upToDate') } as const;
  }

  const { tone, text } = getStatus();
  return (
    <ListRow
      leading={<IconTile icon={rejectedCount > 0 ? 'cloud-off' : 'upload-cloud'} tone={tone} />}
      title={translate('sync.title')}
      subtitle={text}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
