import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { CallSession, isCallActive } from '@/lib/calls/callSession';
import { createRoomChannel } from '@/lib/calls/roomChannel';

/** Runs the user's side of the call for as long as the caller is mounted. */
export function useCallSession(callRequestId: string) {
  const { callTransport, permissions } = useServices();
  const { api, socket, idleLock } = useSession();
  const userId = useCurrentUser().id;

  const session = useMemo(
    () =>
      new CallSession({
        callTransport,
        permissions,
        userId,
        channel: createRoomChannel(socket),
        fetchRoomToken: () => api.post('/call-requests/{id}/room-token', { path: { id: callRequestId } }),
      }),
    [callTransport, permissions, userId, socket, api, callRequestId],
  );

  useEffect(() => {
    void session.start();
    return session.stop;
  }, [session]);

  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isActive = isCallActive(state);
  useEffect(() => (isActive ? idleLock.startCall() : undefined), [isActive, idleLock]);

  return { session, state };
}
