import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextButton } from '@/components/TextButton';
import type { CallQueue } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeHours } from '@/lib/queues/describeHours';
import { getWaitTimeOptions } from '@/lib/queues/describeStep';
import type { QueueFormValues } from '@/lib/queues/queueForm';

import { PhoneField } from './PhoneField';

const TARGET_TYPES = ['queue', 'phone'] as const;

export interface StepEditorProps {
  index: number;
  otherQueues: CallQueue[];
  /** Undefined for the first step. */
  onMoveUp: (() => void) | undefined;
  /** Undefined for the last step. */
  onMoveDown: (() => void) | undefined;
  onRemove: () => void;
}

export function StepEditor({ index, otherQueues, onMoveUp, onMoveDown, onRemove }: StepEditorProps) {
  const { control, clearErrors } = useFormContext<QueueFormValues>();
  const afterSec = useController({ control, name: `escalation.${index}.afterSec` }).field;
  const targetType = useController({ control, name: `escalation.${index}.targetType` }).field;
  const toQueueId = useController({ control, name: `escalation.${index}.toQueueId` });

  return (
    <View style={styles.editor}>
      <SelectField
        label={translate('queues.steps.waitTime')}
        hint={translate(index === 0 ? 'queues.steps.firstWaitHint' : 'queues.steps.laterWaitHint')}
        options={getWaitTimeOptions(afterSec.value)}
        value={afterSec.value}
        onChange={afterSec.onChange}
      />
      {otherQueues.length > 0 && (
        <Field label={translate('queues.steps.targetType')}>
          <SegmentedControl
            label={translate('queues.steps.targetType')}
            options={TARGET_TYPES.map((value) => ({
              value,
              label: translate(`queues.steps.targetTypes.${value}`),
            }))}
            value={targetType.value}
            onChange={(value) => {
              clearErrors(`escalation.${index}`);
              targetType.onChange(value);
            }}
          />
        </Field>
      )}
      {targetType.value === 'queue' ? (
        <SelectField
          label={translate('queues.steps.queue')}
          error={toQueueId.fieldState.error?.message}
          options={otherQueues.map(({ id, name, hours }) => ({
            value: id,
            label: name,
            detail: describeHours(hours),
          }))}
          value={toQueueId.field.value}
          onChange={toQueueId.field.onChange}
        />
      ) : (
        <PhoneField name={`escalation.${index}.toPhone`} label={translate('queues.steps.phone')} />
      )}
      <Row isSpread isWrapping>
        <TextButton label={translate('queues.steps.remove')} color="critical" onPress={onRemove} />
        <Row>
          {onMoveUp && (
            <IconButton icon="arrow-up" label={translate('queues.steps.moveUp')} onPress={onMoveUp} />
          )}
          {onMoveDown && (
            <IconButton icon="arrow-down" label={translate('queues.steps.moveDown')} onPress={onMoveDown} />
          )}
        </Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
});
