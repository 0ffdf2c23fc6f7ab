import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Rings while the caller is mounted, for at most `maxDurationMs` if that is given. */
export function useRinger(maxDurationMs?: number): void {
  const { ringer } = useServices();
  useEffect(() => {
    ringer.startRinging();
    const timer = maxDurationMs ? setTimeout(() => ringer.stopRinging(), maxDurationMs) : undefined;
    return () => {
      clearTimeout(timer);
      ringer.stopRinging();
    };
  }, [ringer, maxDurationMs]);
}
