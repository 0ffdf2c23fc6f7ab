import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';

/** Repeats failed reads and uploads as soon as the server is reachable again. Call it once for each session. */
export function useConnectionRecovery(): void {
  const { connectivity } = useServices();
  const { outbox, socket } = useSession();
  const queryClient = useQueryClient();

  // A socket can outlive a short outage, and then no reconnect refetches what failed during it.
  useEffect(
    () =>
      connectivity.subscribe((isConnected) => {
        if (!isConnected) return;
        void queryClient.refetchQueries(
          { type: 'active', predicate: ({ state }) => state.error !== null },
          { cancelRefetch: false },
        );
      }),
    [connectivity, queryClient],
  );

  // The connectivity probe misses short outages, and a clinician who answers cannot wait for the uploader's backoff.
  useEffect(() => {
    const flushOutbox = () => void outbox.flush();
    socket.on('connect', flushOutbox).on('call-request:changed', flushOutbox);
    return () => void socket.off('connect', flushOutbox).off('call-request:changed', flushOutbox);
  }, [outbox, socket]);
}
