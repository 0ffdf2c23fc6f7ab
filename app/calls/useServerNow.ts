import { useNow } from '@/hooks/useNow';
import { getServerNow } from '@/lib/calls/serverClock';

/** The server's time in milliseconds. Call it in a leaf component: each second renders the caller again. */
export function useServerNow(): number {
  return getServerNow(useNow(1000));
}
