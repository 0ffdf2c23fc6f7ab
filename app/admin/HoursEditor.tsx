import { useController, useFieldArray, useFormContext } from 'react-hook-form';

import { useFacilities } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { SelectField } from '@/components/form/SelectField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { translate } from '@/lib/i18n';
import { createHoursRow, type QueueFormValues } from '@/lib/queues/queueForm';
import { getTimezoneOptions } from '@/lib/queues/timezones';
import { WEEK_DAYS } from '@/lib/queues/weeklyHours';

import { HoursRowEditor } from './HoursRowEditor';

// The API accepts 70 intervals, which is 10 rows of 7 days.
const MAX_ROW_COUNT = 10;

export function HoursEditor() {
  const { control, getValues } = useFormContext<QueueFormValues>();
  const facilityTimezones = useFacilities().data?.map((facility) => facility.timezone) ?? [];
  const isAlwaysOpen = useController({ control, name: 'hours.isAlwaysOpen' }).field;
  const timezone = useController({ control, name: 'hours.timezone' });
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'hours.rows' });

  function addRow() {
    const usedDays = getValues('hours.rows').flatMap(({ days }) => days);
    append(createHoursRow(WEEK_DAYS.filter((day) => !usedDays.includes(day))));
  }

  return (
    <>
      <SegmentedControl
        label={translate('queues.hours.title')}
        options={[
          { value: 'alwaysOpen', label: translate('queues.hours.alwaysOpen') },
          { value: 'scheduled', label: translate('queues.hours.scheduled') },
        ]}
        value={isAlwaysOpen.value ? 'alwaysOpen' : 'scheduled'}
        onChange={(value) => isAlwaysOpen.onChange(value === 'alwaysOpen')}
      />
      {!isAlwaysOpen.value && (
        <>
          {rows.map(({ id }, index) => (
            <HoursRowEditor
              key={id}
              index={index}
              onRemove={rows.length > 1 ? () => remove(index) : undefined}
            />
          ))}
          {rows.length < MAX_ROW_COUNT && (
            <Button
              isCompact
              variant="secondary"
              icon="plus"
              label={translate('queues.hours.addRow')}
              onPress={addRow}
            />
          )}
          <SelectField
            label={translate('queues.hours.timezone')}
            hint={translate('queues.hours.closedHint')}
            error={timezone.fieldState.error?.message}
            options={getTimezoneOptions([...facilityTimezones, timezone.field.value])}
            value={timezone.field.value}
            onChange={timezone.field.onChange}
          />
        </>
      )}
    </>
  );
}
