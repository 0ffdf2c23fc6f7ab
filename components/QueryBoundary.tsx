import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/useIsOffline';
import { useIsSustained } from '@/hooks/useIsSustained';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { QueryState } from '@/lib/api/queryState';
import { translate } from '@/lib/i18n';

import { Button } from './Button';
import { ListSkeleton } from './ListSkeleton';
import { StaleDataBanner } from './StaleDataBanner';
import { StateCard } from './StateCard';

// Long enough to read a saved copy from the device, so that no error flashes before it.
const RESTORE_TIMEOUT_MS = 400;

/** True when the query has no data, and has failed or is bound to. */
export function useIsUnavailable({ data, error }: QueryState<unknown>): boolean {
  const isOfflineWithoutData = useIsSustained(useIsOffline() && data === undefined, RESTORE_TIMEOUT_MS);
  return isOfflineWithoutData || (data === undefined && error !== null);
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, failed and stale states, so that `children` handles only data. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>) {
  const isUnavailable = useIsUnavailable(query);
  // Access can end while a record is cached.
  if (isUnavailable || hasErrorCode(query.error, 'not_found')) return <QueryErrorCard query={query} />;
  if (query.data === undefined) return skeleton ?? <ListSkeleton />;
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

export function QueryErrorCard({ query }: { query: QueryState<unknown> }) {
  const isOffline = query.error === null || hasErrorCode(query.error, 'network_error');
  return (
    <StateCard
      tone="warning"
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      title={translate(isOffline ? 'common.offline' : 'common.loadFailed')}
      message={isOffline ? translate('errors.network_error') : getErrorMessage(query.error)}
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
