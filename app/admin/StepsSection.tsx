import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useIsReadOnly } from '@/app/organization/queries';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { CallQueue } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { createStep, type QueueFormValues } from '@/lib/queues/queueForm';

import { StepRow } from './StepRow';

export function StepsSection({ otherQueues }: { otherQueues: CallQueue[] }) {
  const isReadOnly = useIsReadOnly();
  const { control } = useFormContext<QueueFormValues>();
  const { errors } = useFormState({ control });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'escalation' });
  const steps = useWatch({ control, name: 'escalation' });
  const isFull = fields.length >= INPUT_LIMITS.escalationStepCount;

  return (
    <>
      <SectionHeader
        icon="git-merge"
        title={translate('queues.steps.title')}
        trailing={
          !isReadOnly &&
          !isFull && (
            <TextButton
              label={translate('queues.steps.add')}
              onPress={() =>
                append(createStep(otherQueues.length > 0 ? 'queue' : 'phone'), { shouldFocus: false })
              }
            />
          )
        }
      />
      <ListCard>
        {fields.map((field, index) => (
          <StepRow
            key={field.id}
            index={index}
            // The watched array gains a new step one render after `fields` does.
            step={steps[index] ?? field}
            hasError={errors.escalation?.[index] !== undefined}
            otherQueues={otherQueues}
            onMoveUp={index > 0 ? () => move(index, index - 1) : undefined}
            onMoveDown={index < fields.length - 1 ? () => move(index, index + 1) : undefined}
            onRemove={() => remove(index)}
          />
        ))}
        <ListRow
          leading={<IconTile icon="bell" tone="neutral" />}
          title={translate('queues.steps.missedTitle')}
          subtitle={translate('queues.steps.missedDetail')}
        />
      </ListCard>
      {fields.length > 0 && <Text variant="caption">{translate('queues.steps.emergentHint')}</Text>}
      {isFull && (
        <Text variant="caption">
          {translate('queues.steps.limit', { count: INPUT_LIMITS.escalationStepCount })}
        </Text>
      )}
    </>
  );
}
