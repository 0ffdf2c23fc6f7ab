import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';

import { FieldRow, fieldRowStyles } from './FieldRow';
import { NAME_INPUT_PROPS, TEXT_INPUT_PROPS } from './inputProps';
import { usePatientFormContext } from './usePatientForm';

export function RepresentativeFields() {
  const { control, setFocus } = usePatientFormContext();
  return (
    <>
      <TextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="representative.name"
        label={translate('patients.form.representative.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('representative.relationship')}
      />
      <FieldRow>
        <TextField
          {...TEXT_INPUT_PROPS}
          control={control}
          name="representative.relationship"
          label={translate('patients.form.representative.relationship')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('representative.phone')}
          style={fieldRowStyles.field}
        />
        <TextField
          {...TEXT_INPUT_PROPS}
          control={control}
          name="representative.phone"
          label={translate('patients.form.representative.phone')}
          inputMode="tel"
          style={fieldRowStyles.field}
        />
      </FieldRow>
    </>
  );
}
