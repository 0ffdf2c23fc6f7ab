import { useState } from 'react';

import { useQueueDirectory } from '@/app/calls/queries';
import { useFacilities } from '@/app/organization/queries';
import { useDialer } from '@/hooks/useDialer';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getQueuePhoneNumber } from '@/lib/calls/callForm';

/** A telephone call to the facility's default queue. Offline, it first says that the app can alert nobody. */
export function useFallbackCall(facilityId: string) {
  const facility = useFacilities().data?.find(({ id }) => id === facilityId);
  const queue = useQueueDirectory().data?.find(({ id }) => id === facility?.defaultQueueId);
  const isOffline = useIsOffline();
  const { dialNumber, failedNumber } = useDialer();
  const [failure, setFailure] = useState<'offline' | null>(null);
  const phoneNumber = queue ? getQueuePhoneNumber(queue) : null;

  return {
    queueName: queue?.name,
    phoneNumber,
    failedNumber,
    failure,
    dismissFailure: () => setFailure(null),
    startCall: () => {
      if (isOffline) setFailure('offline');
      else if (phoneNumber) dialNumber(phoneNumber);
    },
  };
}
