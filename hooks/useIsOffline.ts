import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';

/** True once the device knows that it cannot reach the server. On dead Wi-Fi that takes several seconds. */
export function useIsOffline(): boolean {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => {
    void connectivity.isConnected().then((isConnectedNow) => {
      if (!isConnectedNow) setIsConnected(false);
    });
    return connectivity.subscribe(setIsConnected);
  }, [connectivity]);
  return !isConnected;
}
