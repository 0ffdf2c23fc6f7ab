import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary, useIsUnavailable } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { hasErrorCode } from '@/lib/api/ApiError';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';

export function OpenRequests() {
  const query = useActiveCallRequests();
  const isOffline = useIsUnavailable(query) && (!query.error || hasErrorCode(query.error, 'network_error'));
  const header = <SectionHeader icon="radio" title={translate('home.openRequests')} />;

  if (isOffline) {
    return (
      <>
        {header}
        <EmptySection
          icon="wifi-off"
          title={translate('home.requestsOffline')}
          detail={translate('home.requestsOfflineDetail')}
        />
      </>
    );
  }
  return (
    <>
      {header}
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {(callRequests) =>
          callRequests.length === 0 ? (
            <EmptySection
              icon="check"
              title={translate('home.noOpenRequests')}
              detail={translate('home.noOpenRequestsDetail')}
            />
          ) : (
            callRequests.map((callRequest) => (
              <ActiveRequestCard key={callRequest.id} callRequest={callRequest} />
            ))
          )
        }
      </QueryBoundary>
    </>
  );
}
