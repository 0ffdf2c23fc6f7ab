import { useState } from 'react';

import { useFacilities } from '@/app/organization/queries';
import { useIsOffline } from '@/hooks/useIsOffline';

import { useQueueDirectory, useQueues } from '../queries';

/** The queue that a request for `facilityId` goes to: the facility's default, until the user picks another. */
export function useQueueChoice(facilityId: string | undefined) {
  const facility = useFacilities().data?.find(({ id }) => id === facilityId);
  const liveQuery = useQueues(facilityId);
  const directory = useQueueDirectory();
  const isOffline = useIsOffline();
  const [pickedId, setPickedId] = useState<string | null>(null);

  const queues = liveQuery.data ?? directory.data;
  const queueId = pickedId ?? facility?.defaultQueueId;
  return {
    queues,
    queue: queues?.find(({ id }) => id === queueId),
    /** The facility has no default, and the user has not picked a queue. */
    isMissing: queueId === null,
    hasCurrentCounts: liveQuery.isSuccess && !isOffline,
    pickQueue: setPickedId,
  };
}

export type QueueChoice = ReturnType<typeof useQueueChoice>;
