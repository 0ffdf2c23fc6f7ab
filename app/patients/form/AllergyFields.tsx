import type { AllergyStatus } from '@tendline/clinical-rules';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/form/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { translate } from '@/lib/i18n';

import { TextRows } from './TextRows';
import { usePatientFormContext } from './usePatientForm';

const STATUS_ORDER: AllergyStatus[] = ['not_recorded', 'none_known', 'recorded'];

export function AllergyFields() {
  const { control, setValue, trigger } = usePatientFormContext();
  const { field, fieldState } = useController({ control, name: 'allergyStatus' });
  const label = translate('patients.fields.allergies');
  const rows = useWatch({ control, name: 'allergies' });

  // The form revalidates only the changed field, but a change to the rows can resolve this field's error.
  useEffect(() => {
    if (fieldState.invalid) void trigger('allergyStatus');
  }, [rows, fieldState.invalid, trigger]);

  // Typed allergies stay when the answer changes, and the schema asks the user to settle the contradiction.
  function changeStatus(status: AllergyStatus) {
    const typedRows = rows.filter(({ text }) => text.trim());
    const needsFirstRow = status === 'recorded' && typedRows.length === 0;
    setValue('allergies', needsFirstRow ? [{ text: '' }] : typedRows, { shouldDirty: true });
    field.onChange(status);
  }

  return (
    <>
      <Field label={label} error={fieldState.error?.message}>
        <SegmentedControl
          label={label}
          options={STATUS_ORDER.map((value) => ({
            value,
            label: translate(`patients.form.allergyStatuses.${value}`),
          }))}
          value={field.value}
          onChange={changeStatus}
        />
      </Field>
      <TextRows name="allergies" canAddRow={field.value === 'recorded'} />
    </>
  );
}
