import memoize from 'lodash/memoize';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Connectivity } from '@/services/connectivity';

/** `isConnected` is asynchronous. One store for the app lets a new screen know the state in its first render. */
const getOfflineStore = memoize((connectivity: Connectivity) => {
  const listeners = new Set<() => void>();
  let isOffline = false;

  function setIsConnected(isConnected: boolean) {
    isOffline = !isConnected;
    listeners.forEach((listener) => listener());
  }
  connectivity.subscribe(setIsConnected);
  void connectivity.isConnected().then(setIsConnected);

  return {
    getIsOffline: () => isOffline,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
});

/** True once the device knows that it cannot reach the server. On dead Wi-Fi that takes several seconds. */
export function useIsOffline(): boolean {
  const { subscribe, getIsOffline } = getOfflineStore(useServices().connectivity);
  return useSyncExternalStore(subscribe, getIsOffline);
}
