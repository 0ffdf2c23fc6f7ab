import type { ReactNode } from 'react';

import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary, useIsUnavailable } from '@/components/QueryBoundary';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { QueryState } from '@/lib/api/queryState';
import type { CallRequest } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';

interface RequestsBoundaryProps {
  query: QueryState<CallRequest[]>;
  children: (callRequests: CallRequest[]) => ReactNode;
}

/** Call requests are never saved on the device. Offline, one row says so and leaves the saved sections in view. */
export function RequestsBoundary({ query, children }: RequestsBoundaryProps) {
  const isOffline = useIsUnavailable(query) && (!query.error || hasErrorCode(query.error, 'network_error'));
  if (isOffline) {
    return (
      <EmptySection
        icon="wifi-off"
        title={translate('home.requestsOffline')}
        detail={translate('home.requestsOfflineDetail')}
      />
    );
  }
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
      {children}
    </QueryBoundary>
  );
}
