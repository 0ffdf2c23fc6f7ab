import { Tag } from '@/components/Tag';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

/** Whether a request to `queue` would ring anyone now. */
export function AvailableCountTag({ queue }: { queue: Schemas['CallQueueListItem'] }) {
  if (!queue.isOpen) return <Tag icon="moon" label={translate('queues.closed')} />;
  const count = queue.availableCount;
  return <Tag tone={count > 0 ? 'primary' : 'warning'} label={translate('queues.available', { count })} />;
}
