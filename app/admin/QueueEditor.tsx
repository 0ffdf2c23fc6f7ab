import { useEffect, useEffectEvent, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useQueues } from '@/app/calls/queries';
import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { translate } from '@/lib/i18n';
import { describeHours } from '@/lib/queues/describeHours';
import { getQueueHours } from '@/lib/queues/queueForm';

import { MemberPicker } from './MemberPicker';
import { QueueFields } from './QueueFields';
import { SaveStateBanner } from './SaveStateBanner';
import { useQueueForm } from './useQueueForm';

interface QueueEditorProps {
  /** An ID that no queue has yet creates one. Mount the editor after `useQueues` has loaded. */
  queueId: string;
  hasBackButton?: boolean;
  onSaved?: () => void;
  onUnsavedInputChange?: (hasUnsavedInput: boolean) => void;
}

export function QueueEditor({ queueId, hasBackButton, onSaved, onUnsavedInputChange }: QueueEditorProps) {
  const isReadOnly = useIsReadOnly();
  const queues = useQueues().data ?? [];
  const queue = queues.find(({ id }) => id === queueId);
  const { form, saveState, submit } = useQueueForm(queueId, queue);
  const hours = useWatch({ control: form.control, name: 'hours' });
  const [isPickingMembers, setIsPickingMembers] = useState(false);
  const { isDirty } = form.formState;

  const isSaved = saveState.status === 'saved' && !isDirty;
  const handleSaved = useEffectEvent(() => onSaved?.());
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);
  useEffect(() => onUnsavedInputChange?.(isDirty), [isDirty, onUnsavedInputChange]);

  return (
    <FormProvider {...form}>
      {/* Hidden, not unmounted, so that the scroll position and the open rows survive the picker. */}
      <View style={isPickingMembers ? styles.hidden : styles.shown}>
        <Screen
          header={
            <ScreenHeader
              title={queue?.name ?? translate('queues.newQueue')}
              subtitle={describeHours(getQueueHours(hours))}
              hasBackButton={hasBackButton}
            />
          }
          footer={
            !isReadOnly && (
              <>
                <SaveStateBanner saveState={saveState} />
                <Button
                  label={translate('queues.save')}
                  isLoading={saveState.status === 'saving'}
                  onPress={submit}
                />
              </>
            )
          }
        >
          <QueueFields
            queueId={queueId}
            savedMembers={queue?.members ?? []}
            otherQueues={queues.filter(({ id }) => id !== queueId)}
            onEditMembers={() => {
              Keyboard.dismiss();
              setIsPickingMembers(true);
            }}
          />
        </Screen>
      </View>
      {isPickingMembers && <MemberPicker onClose={() => setIsPickingMembers(false)} />}
      <DiscardGuard hasUnsavedInput={isDirty} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
