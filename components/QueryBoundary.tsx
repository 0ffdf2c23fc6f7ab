import type { ReactNode } from 'react';

import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { Banner } from './Banner';
import { Button } from './Button';
import { ListSkeleton } from './ListSkeleton';
import { StateCard } from './StateCard';
import { TextButton } from './TextButton';

export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed and stale states, so that `children` handles only data. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  // Access can end while a record is cached.
  if (query.data === undefined || hasErrorCode(query.error, 'not_found')) {
    return query.error ? <QueryErrorCard query={query} /> : (skeleton ?? <ListSkeleton />);
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

export function QueryErrorCard({ query }: { query: QueryState<unknown> }) {
  const isOffline = hasErrorCode(query.error, 'network_error');
  return (
    <StateCard
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={translate(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={getErrorMessage(query.error)}
    >
      <Button
        label={translate('common.retry')}
        icon="refresh-cw"
        isLoading={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </StateCard>
  );
}

/** Renders nothing unless the query still shows older data because its last fetch failed. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }) {
  if (!query.error || query.data === undefined) return null;
  const isOffline = hasErrorCode(query.error, 'network_error');
  const time = formatDateTime(query.dataUpdatedAt);
  return (
    <Banner
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={translate(isOffline ? 'common.staleOffline' : 'common.staleFailed', { time })}
      trailing={
        <TextButton label={translate('common.retry')} color="warning" onPress={() => void query.refetch()} />
      }
    />
  );
}
