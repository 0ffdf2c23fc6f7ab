import { useCallback, useSyncExternalStore } from 'react';

import { useSession } from '@/context/SessionContext';

export function useIsSocketConnected(): boolean {
  const { socket } = useSession();
  const subscribe = useCallback(
    (onChange: () => void) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}
