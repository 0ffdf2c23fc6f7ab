import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { translate } from '@/lib/i18n';
import type { QueueFormValues } from '@/lib/queues/queueForm';
import { formatTimeOfDay, isOvernight, parseTimeOfDay } from '@/lib/queues/weeklyHours';

import { WeekdayChips } from './WeekdayChips';

interface HoursRowEditorProps {
  index: number;
  /** Undefined for the only row. */
  onRemove: (() => void) | undefined;
}

export function HoursRowEditor({ index, onRemove }: HoursRowEditorProps) {
  const { control } = useFormContext<QueueFormValues>();
  const days = useController({ control, name: `hours.rows.${index}.days` });
  const start = useController({ control, name: `hours.rows.${index}.start` }).field;
  const end = useController({ control, name: `hours.rows.${index}.end` }).field;

  return (
    <Card style={styles.card}>
      <Field label={translate('queues.hours.days')} error={days.fieldState.error?.message}>
        <WeekdayChips days={days.field.value} onChange={days.field.onChange} />
      </Field>
      <Row isWrapping gap={12} style={styles.times}>
        <DateTimeField
          mode="time"
          label={translate('queues.hours.start')}
          value={parseTimeOfDay(start.value)}
          onChange={(date) => start.onChange(formatTimeOfDay(date))}
          style={styles.time}
        />
        <DateTimeField
          mode="time"
          label={translate('queues.hours.end')}
          hint={
            isOvernight({ start: start.value, end: end.value })
              ? translate('queues.hours.endsNextDay')
              : undefined
          }
          value={parseTimeOfDay(end.value)}
          onChange={(date) => end.onChange(formatTimeOfDay(date))}
          style={styles.time}
        />
      </Row>
      {onRemove && (
        <TextButton label={translate('queues.hours.removeRow')} color="critical" onPress={onRemove} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  times: { alignItems: 'flex-start' },
  time: { flexGrow: 1, flexBasis: 140 },
});
