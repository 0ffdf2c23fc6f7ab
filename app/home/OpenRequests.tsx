import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { SectionHeader } from '@/components/SectionHeader';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';
import { RequestsBoundary } from './RequestsBoundary';

export function OpenRequests() {
  return (
    <>
      <SectionHeader icon="radio" title={translate('home.openRequests')} />
      <RequestsBoundary query={useActiveCallRequests()}>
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
      </RequestsBoundary>
    </>
  );
}
