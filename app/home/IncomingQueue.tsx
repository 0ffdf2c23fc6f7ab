import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { isIncomingRequest } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';
import { RequestsBoundary } from './RequestsBoundary';

export function IncomingQueue() {
  const { availability } = useCurrentUser();
  const query = useActiveCallRequests();
  const waitingRequests = query.data?.filter(isIncomingRequest);
  const waitingCount = waitingRequests?.length ?? 0;

  return (
    <>
      <SectionHeader
        icon="inbox"
        title={translate('home.incomingQueue')}
        trailing={
          waitingCount > 0 && (
            <Text variant="label" color="primary">
              {translate('home.waitingCount', { count: waitingCount })}
            </Text>
          )
        }
      />
      <RequestsBoundary query={query}>
        {() =>
          waitingCount === 0 ? (
            <EmptySection
              icon={availability === 'available' ? 'check' : 'moon'}
              title={translate('home.emptyQueue')}
              detail={translate(`home.emptyQueueDetails.${availability}`)}
            />
          ) : (
            waitingRequests?.map((callRequest) => (
              <ActiveRequestCard key={callRequest.id} callRequest={callRequest} />
            ))
          )
        }
      </RequestsBoundary>
    </>
  );
}
