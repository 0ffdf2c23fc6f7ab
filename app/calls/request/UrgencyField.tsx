import { URGENCIES, type Urgency } from '@tendline/clinical-rules';
import { useController, type Control } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { CallFormValues } from '@/lib/calls/callForm';
import { translate } from '@/lib/i18n';

export function UrgencyField({ control, hint }: { control: Control<CallFormValues>; hint?: string }) {
  const { field } = useController({ control, name: 'urgency' });
  const label = translate('calls.request.urgency');
  return (
    <Field label={label} hint={hint}>
      <SegmentedControl<Urgency>
        label={label}
        options={URGENCIES.map((value) => ({ value, label: translate(`clinical.urgencies.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
