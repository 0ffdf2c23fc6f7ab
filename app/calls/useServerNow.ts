import { useEffect, useState } from 'react';

import { getServerNow } from '@/lib/calls/serverClock';

const TICK_INTERVAL_MS = 1000;

/** The server's time in milliseconds. Call it in a leaf component: each second renders the caller again. */
export function useServerNow(): number {
  const [nowMs, setNowMs] = useState(getServerNow);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(getServerNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
