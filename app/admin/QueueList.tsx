import { useQueues } from '@/app/calls/queries';
import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { translate } from '@/lib/i18n';

import { ListFooter } from './ListFooter';
import { QueueRow } from './QueueRow';

interface QueueListProps {
  selectedQueueId?: string;
  onSelect: (queueId: string) => void;
  onAdd: () => void;
}

export function QueueList({ selectedQueueId, onSelect, onAdd }: QueueListProps) {
  const queuesQuery = useQueues();
  const isReadOnly = useIsReadOnly();
  const count = queuesQuery.data?.length;
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('queues.title')}
          subtitle={count ? translate('queues.count', { count }) : undefined}
        />
      }
    >
      <PagedList
        query={queuesQuery}
        header={!selectedQueueId && <ReadOnlyBanner />}
        renderRow={(queue) => (
          <QueueRow
            queue={queue}
            isSelected={queue.id === selectedQueueId}
            onPress={() => onSelect(queue.id)}
          />
        )}
        emptyState={
          <StateCard
            icon="git-merge"
            title={translate('queues.emptyTitle')}
            message={translate('queues.emptyMessage')}
          />
        }
      />
      {queuesQuery.data && !isReadOnly && (
        <ListFooter>
          <Button
            icon="plus"
            variant={selectedQueueId ? 'secondary' : 'primary'}
            label={translate('queues.add')}
            onPress={onAdd}
          />
        </ListFooter>
      )}
    </ScreenFrame>
  );
}
