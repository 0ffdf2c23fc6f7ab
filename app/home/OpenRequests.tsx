import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';

export function OpenRequests() {
  return (
    <>
      <SectionHeader icon="radio" title={translate('home.openRequests')} />
      <QueryBoundary query={useActiveCallRequests()} skeleton={<ListSkeleton rowCount={1} />}>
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
