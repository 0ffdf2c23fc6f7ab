import { Banner } from '@/components/Banner';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { translate } from '@/lib/i18n';
import { describePendingItems } from '@/lib/outbox/describePendingItems';

/** Why items are waiting. Renders nothing when none is. */
export function SyncStatusBanner() {
  const items = useOutboxSelector(describePendingItems);
  const failureCode = useOutboxSelector((snapshot) => snapshot.failureCode);
  if (items === null) return null;

  switch (failureCode) {
    case null:
      return (
        <Banner
          tone="info"
          icon="upload-cloud"
          title={translate('sync.status.uploading')}
          detail={translate('sync.status.remaining', { items })}
        />
      );
    case 'network_error':
      return (
        <Banner
          tone="warning"
          icon="wifi-off"
          title={translate('sync.status.offline')}
          detail={translate('sync.willUpload', { items })}
        />
      );
    case 'organization_suspended':
      return (
        <Banner
          tone="critical"
          icon="lock"
          title={translate('errors.organization_suspended')}
          detail={translate('sync.status.suspended', { items })}
        />
      );
    default:
      return (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={translate('sync.status.unavailable')}
          detail={translate('sync.status.retrying', { items })}
        />
      );
  }
}
