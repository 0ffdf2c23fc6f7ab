import { CODE_STATUSES } from '@tendline/clinical-rules';
import { useController } from 'react-hook-form';

import { SelectField } from '@/components/form/SelectField';
import { translate } from '@/lib/i18n';

import { usePatientFormContext } from './usePatientForm';

export function CodeStatusField() {
  const { control } = usePatientFormContext();
  const { field } = useController({ control, name: 'codeStatus' });
  return (
    <SelectField
      label={translate('patients.fields.codeStatus')}
      options={[
        { value: null, label: translate('patients.notRecorded') },
        ...CODE_STATUSES.map((value) => ({ value, label: translate(`clinical.codeStatuses.${value}`) })),
      ]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
