import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/TextButton';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { translate } from '@/lib/i18n';
import { countRejectedItems } from '@/lib/outbox/countItems';
import { describePendingItems } from '@/lib/outbox/describePendingItems';

/** For Home: rejected items, else those that a failure holds up. The offline banner covers a lost connection. */
export function UnsentItemsBanner() {
  const navigation = useNavigation();
  const rejectedCount = useOutboxSelector(countRejectedItems);
  const delayedItems = useOutboxSelector((snapshot) =>
    snapshot.failureCode === null || snapshot.failureCode === 'network_error'
      ? null
      : describePendingItems(snapshot),
  );
  if (rejectedCount === 0 && delayedItems === null) return null;

  const tone = rejectedCount > 0 ? 'critical' : 'warning';
  return (
    <Banner
      tone={tone}
      icon="cloud-off"
      title={
        rejectedCount > 0
          ? translate('sync.rejectedCount', { count: rejectedCount })
          : translate('sync.waiting', { items: delayedItems })
      }
      detail={translate('sync.onDeviceOnly')}
      trailing={
        <TextButton
          label={translate('sync.review')}
          color={tone}
          onPress={() => navigation.navigate('Sync')}
        />
      }
    />
  );
}
