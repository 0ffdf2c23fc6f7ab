import { useState } from 'react';

import { useQueues } from '@/app/calls/queries';
import type { ScreenProps } from '@/app/navigation/routes';
import { DiscardDialog } from '@/components/DiscardDialog';
import { SplitPane } from '@/components/SplitPane';
import { useServices } from '@/context/ServicesContext';
import { useIsTablet } from '@/hooks/useIsTablet';

import { QueueEditor } from './QueueEditor';
import { QueueList } from './QueueList';

export function QueueListScreen({ navigation }: ScreenProps<'QueueList'>) {
  const { cryptography } = useServices();
  const isTablet = useIsTablet();
  const queues = useQueues().data;
  const [selectedQueueId, setSelectedQueueId] = useState<string>();
  const [blockedQueueId, setBlockedQueueId] = useState<string>();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  // Stored, not derived: a rename reorders the list, and must not switch the editor to another queue.
  if (!selectedQueueId && queues?.[0]) setSelectedQueueId(queues[0].id);

  function selectQueue(queueId: string) {
    if (queueId === selectedQueueId) return;
    if (hasUnsavedInput) setBlockedQueueId(queueId);
    else setSelectedQueueId(queueId);
  }

  // A tablet that rotates or splits to the phone layout keeps its unsaved editor in place of the list.
  if (!isTablet && !hasUnsavedInput) {
    return (
      <QueueList
        onSelect={(queueId) => navigation.navigate('QueueEditor', { queueId })}
        onAdd={() => navigation.navigate('QueueEditor', {})}
      />
    );
  }

  const list = (
    <QueueList
      selectedQueueId={selectedQueueId}
      onSelect={selectQueue}
      onAdd={() => selectQueue(cryptography.createUuid())}
    />
  );
  if (!selectedQueueId) return list;

  return (
    <>
      <SplitPane
        list={isTablet && list}
        detail={
          <QueueEditor
            key={selectedQueueId}
            queueId={selectedQueueId}
            hasBackButton={!isTablet}
            onUnsavedInputChange={setHasUnsavedInput}
          />
        }
      />
      {blockedQueueId && (
        <DiscardDialog
          onConfirm={() => {
            setSelectedQueueId(blockedQueueId);
            setBlockedQueueId(undefined);
          }}
          onCancel={() => setBlockedQueueId(undefined)}
        />
      )}
    </>
  );
}
