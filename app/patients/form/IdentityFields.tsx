import { SEXES } from '@tendline/clinical-rules';
import moment from 'moment';
import { Controller } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { formatDateOnly, parseDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { FieldRow, fieldRowStyles } from './FieldRow';
import { CODE_INPUT_PROPS, NAME_INPUT_PROPS } from './inputProps';
import { usePatientFormContext } from './usePatientForm';

// Most residents of care facilities are in their seventies or eighties.
const LIKELY_AGE_YEARS = 80;

export function IdentityFields() {
  const { control, setFocus } = usePatientFormContext();
  const sexLabel = translate('patients.fields.sex');
  return (
    <>
      <FieldRow>
        <TextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="givenName"
          label={translate('patients.fields.givenName')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('familyName')}
          style={fieldRowStyles.field}
        />
        <TextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="familyName"
          label={translate('patients.fields.familyName')}
          style={fieldRowStyles.field}
        />
      </FieldRow>
      <Controller
        control={control}
        name="birthDate"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={translate('patients.fields.birthDate')}
            value={field.value ? parseDateOnly(field.value) : null}
            initialValue={moment().subtract(LIKELY_AGE_YEARS, 'years').startOf('year').toDate()}
            maximumDate={moment().endOf('day').toDate()}
            error={fieldState.error?.message}
            onChange={(date) => field.onChange(formatDateOnly(date))}
          />
        )}
      />
      <Controller
        control={control}
        name="sex"
        render={({ field, fieldState }) => (
          <Field label={sexLabel} error={fieldState.error?.message}>
            <SegmentedControl
              label={sexLabel}
              options={SEXES.map((value) => ({ value, label: translate(`clinical.sexes.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="mrn"
        {...CODE_INPUT_PROPS}
        label={translate('patients.fields.mrn')}
      />
    </>
  );
}
