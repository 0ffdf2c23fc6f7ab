import { useIsOffline } from '@/hooks/useIsOffline';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { useStaleReason } from '@/hooks/useStaleReason';
import type { QueryState } from '@/lib/api/queryState';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describePendingUploads } from '@/lib/outbox/describePendingItems';

import { Banner } from './Banner';
import { useScreenStaleData, type StaleData } from './StaleDataScope';
import { TextButton } from './TextButton';

const ICONS = { offline: 'wifi-off', failed: 'alert-circle', slow: 'clock' } as const;

interface StaleDataBannerProps {
  query?: QueryState<unknown>;
  /** Makes this the position of the screen's one banner, whichever query is stale. */
  isPrimary?: boolean;
}

/** Says how old the screen's data is, while it cannot be refreshed. A screen shows one, however many it holds. */
export function StaleDataBanner({ query, isPrimary = false }: StaleDataBannerProps) {
  const reason = useStaleReason(query);
  const ownData = query && reason ? { reason, updatedAt: query.dataUpdatedAt, refetch: query.refetch } : null;
  const staleData = useScreenStaleData(ownData, isPrimary);
  return staleData && <StaleDataNotice staleData={staleData} />;
}

interface StaleDataNoticeProps {
  staleData: StaleData;
  /** A line above the one about waiting uploads. */
  detail?: string;
}

export function StaleDataNotice({ staleData: { reason, updatedAt, refetch }, detail }: StaleDataNoticeProps) {
  const isOffline = useIsOffline();
  const uploadsDetail = useOutboxSelector(describePendingUploads);
  // Non-breaking spaces, or a small phone wraps "AM" onto a line of its own.
  const time = formatDateTime(updatedAt).replaceAll(' ', '\u00A0');
  // Without a connection a retry cannot help, and a reconnect refetches by itself.
  const canRetry = !isOffline && reason !== 'slow';
  return (
    <Banner
      tone="warning"
      icon={ICONS[reason]}
      title={translate(`common.stale.${reason}`, { time })}
      detail={[detail, reason === 'offline' && uploadsDetail].filter(Boolean).join('\n')}
      trailing={
        canRetry && (
          <TextButton label={translate('common.retry')} color="warning" onPress={() => void refetch()} />
        )
      }
    />
  );
}
