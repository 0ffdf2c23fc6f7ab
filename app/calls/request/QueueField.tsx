import { Banner } from '@/components/Banner';
import { SelectField } from '@/components/form/SelectField';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import type { QueueChoice } from './useQueueChoice';

/** Absent until the queues have loaded. A request without a queue goes to the facility's default. */
export function QueueField({ choice }: { choice: QueueChoice }) {
  const { queues, queue, isMissing, hasCurrentCounts, pickQueue } = choice;
  if (!queues) return null;
  if (queues.length === 0) {
    return (
      <Banner
        tone="warning"
        icon="alert-triangle"
        title={translate('calls.request.noQueues')}
        detail={translate('calls.request.noQueuesDetail')}
      />
    );
  }

  function describeAvailability({ isOpen, availableCount }: Schemas['CallQueueListItem']) {
    if (!hasCurrentCounts) return undefined;
    if (!isOpen) return translate('calls.request.queueClosed');
    return translate('calls.request.availableCount', { count: availableCount });
  }

  return (
    <SelectField
      label={translate('calls.request.queue')}
      options={queues.map((item) => ({
        value: item.id,
        label: item.name,
        detail: describeAvailability(item),
      }))}
      value={queue?.id ?? null}
      hint={queue && describeAvailability(queue)}
      error={isMissing ? translate('calls.request.queueRequired') : undefined}
      onChange={pickQueue}
    />
  );
}
