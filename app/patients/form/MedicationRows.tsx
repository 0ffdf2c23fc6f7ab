import { useFieldArray } from 'react-hook-form';

import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';

import { FieldRow, fieldRowStyles } from './FieldRow';
import { TEXT_INPUT_PROPS } from './inputProps';
import { AddRowButton, RemoveRowButton } from './RowButtons';
import { usePatientFormContext } from './usePatientForm';

export function MedicationRows() {
  const { control, setFocus } = usePatientFormContext();
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'medications' });
  return (
    <>
      {rows.map((row, index) => {
        const number = index + 1;
        const label = translate('patients.form.medication.name', { number });
        return (
          <Card key={row.id}>
            <FieldRow>
              <TextField
                {...TEXT_INPUT_PROPS}
                control={control}
                name={`medications.${index}.name`}
                label={label}
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus(`medications.${index}.dose`)}
                trailing={<RemoveRowButton rowLabel={label} onPress={() => remove(index)} />}
                style={fieldRowStyles.wideField}
              />
              <TextField
                {...TEXT_INPUT_PROPS}
                control={control}
                name={`medications.${index}.dose`}
                label={translate('patients.form.medication.dose')}
                aria-label={translate('patients.form.medication.doseOf', { number })}
                placeholder={translate('patients.form.medication.dosePlaceholder')}
                autoCapitalize="none"
                style={fieldRowStyles.wideField}
              />
            </FieldRow>
          </Card>
        );
      })}
      <AddRowButton
        label={translate('patients.form.medication.add')}
        rowCount={rows.length}
        onPress={() => append({ name: '', dose: '', product: null })}
      />
    </>
  );
}
