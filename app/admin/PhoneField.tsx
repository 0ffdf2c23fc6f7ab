import { useFormContext } from 'react-hook-form';

import { useIsReadOnly } from '@/app/organization/queries';
import type { FieldProps } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';
import type { QueueFormValues } from '@/lib/queues/queueForm';

interface PhoneFieldProps extends Omit<FieldProps, 'error'> {
  name: 'fallbackPhone' | `escalation.${number}.toPhone`;
}

export function PhoneField(props: PhoneFieldProps) {
  const { control } = useFormContext<QueueFormValues>();
  const isReadOnly = useIsReadOnly();
  return (
    <TextField
      control={control}
      icon="phone"
      placeholder={translate('queues.phonePlaceholder')}
      inputMode="tel"
      // Autofill would offer the admin's own number.
      autoComplete="off"
      returnKeyType="done"
      readOnly={isReadOnly}
      {...props}
    />
  );
}
