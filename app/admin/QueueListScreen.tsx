import { useState } from 'react';
import { View } from 'react-native';

import { useQueues } from '@/app/calls/queries';
import type { ScreenProps } from '@/app/navigation/routes';
import { DiscardDialog } from '@/components/DiscardDialog';
import { useServices } from '@/context/ServicesContext';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useIsTablet } from '@/hooks/useIsTablet';

import { QueueEditor } from './QueueEditor';
import { QueueList } from './QueueList';

export function QueueListScreen({ navigation }: ScreenProps<'QueueList'>) {
  const styles = useStyles();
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
  const isEditorShown = isTablet || hasUnsavedInput;
  return (
    <View style={styles.panes}>
      {!isEditorShown && (
        <QueueList
          selectedQueueId={undefined}
          onSelect={(queueId) => navigation.navigate('QueueEditor', { queueId })}
          onAdd={() => navigation.navigate('QueueEditor', {})}
        />
      )}
      {isTablet && (
        <View style={selectedQueueId ? styles.listPane : styles.onlyPane}>
          <QueueList
            selectedQueueId={selectedQueueId}
            onSelect={selectQueue}
            onAdd={() => selectQueue(cryptography.createUuid())}
          />
        </View>
      )}
      {isEditorShown && selectedQueueId && queues && (
        <QueueEditor
          key={selectedQueueId}
          queueId={selectedQueueId}
          hasBackButton={!isTablet}
          onUnsavedInputChange={setHasUnsavedInput}
        />
      )}
      {blockedQueueId && (
        <DiscardDialog
          onConfirm={() => {
            setSelectedQueueId(blockedQueueId);
            setBlockedQueueId(undefined);
          }}
          onCancel={() => setBlockedQueueId(undefined)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '42%', maxWidth: 440, borderRightWidth: 1, borderRightColor: colors.divider },
  onlyPane: { flex: 1 },
}));
