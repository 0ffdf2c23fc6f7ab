import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '@/lib/createEmitter';

import type { Connectivity } from '../connectivity';

const PROBE_TIMEOUT_MS = 8_000;
const CONNECTED_PROBE_INTERVAL_MS = 30_000;
const DISCONNECTED_PROBE_INTERVAL_MS = 3_000;

/** Call once: `NetInfo.configure` is global, and drops the listeners added before it. */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  const emitter = createEmitter<boolean>();
  let isConnected = true;

  function setIsConnected(nextIsConnected: boolean) {
    if (nextIsConnected === isConnected) return;
    isConnected = nextIsConnected;
    emitter.emit(isConnected);
  }

  NetInfo.configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health`,
    reachabilityRequestTimeout: PROBE_TIMEOUT_MS,
    reachabilityLongTimeout: CONNECTED_PROBE_INTERVAL_MS,
    reachabilityShortTimeout: DISCONNECTED_PROBE_INTERVAL_MS,
    useNativeReachability: false,
    // Only a probe reports a connection. On Android, NetInfo's events carry the system's opinion of the
    // internet even with useNativeReachability off, and that says nothing about the server.
    async reachabilityTest(response) {
      setIsConnected(response.ok);
      return response.ok;
    },
  });

  NetInfo.addEventListener((state) => {
    if (state.isConnected === false || state.isInternetReachable === false) setIsConnected(false);
  });

  return {
    async isConnected() {
      // At launch, this waits for the system's first report of the link.
      await NetInfo.fetch();
      return isConnected;
    },

    subscribe: emitter.subscribe,
  };
}
