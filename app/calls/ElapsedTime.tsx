import { formatDuration } from '@/lib/format/time';

import { useServerNow } from './useServerNow';

/** "0:42", counting up. A bare string, to nest in a `Text`. */
export function ElapsedTime({ since }: { since: string }) {
  return formatDuration(useServerNow() - Date.parse(since));
}
