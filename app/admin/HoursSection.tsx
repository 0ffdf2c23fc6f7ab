import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useIsReadOnly } from '@/app/organization/queries';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { describeHours } from '@/lib/queues/describeHours';
import { getQueueHours, type QueueFormValues } from '@/lib/queues/queueForm';
import { getTimezoneName } from '@/lib/queues/timezones';

import { HoursEditor } from './HoursEditor';
import { useExpansion } from './useExpansion';

export function HoursSection() {
  const colors = useColors();
  const isReadOnly = useIsReadOnly();
  const { control } = useFormContext<QueueFormValues>();
  const { errors } = useFormState({ control });
  const hours = getQueueHours(useWatch({ control, name: 'hours' }));
  const { isExpanded, toggleExpansion } = useExpansion(hours !== null && errors.hours !== undefined);

  return (
    <>
      <SectionHeader
        icon="clock"
        title={translate('queues.hours.title')}
        trailing={
          !isReadOnly && (
            <TextButton
              label={translate(isExpanded ? 'common.done' : 'common.edit')}
              accessibilityLabel={translate(isExpanded ? 'queues.hours.close' : 'queues.hours.edit')}
              onPress={toggleExpansion}
            />
          )
        }
      />
      {isExpanded && !isReadOnly ? (
        <HoursEditor />
      ) : (
        <ListCard>
          <ListRow
            title={describeHours(hours)}
            subtitle={hours ? getTimezoneName(hours.timezone) : translate('queues.hours.alwaysOpenDetail')}
            trailing={!isReadOnly && <Icon name="chevron-down" color={colors.secondaryText} />}
            onPress={isReadOnly ? undefined : toggleExpansion}
          />
        </ListCard>
      )}
    </>
  );
}
