import { useFieldArray } from 'react-hook-form';

import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';

import { TEXT_INPUT_PROPS } from './inputProps';
import { AddRowButton, RemoveRowButton } from './RowButtons';
import { usePatientFormContext } from './usePatientForm';

interface TextRowsProps {
  name: 'allergies' | 'precautions' | 'problems';
  canAddRow?: boolean;
}

/** Each row is a form field from the start, so Save includes whatever was typed in it. */
export function TextRows({ name, canAddRow = true }: TextRowsProps) {
  const { control } = usePatientFormContext();
  const { fields: rows, append, remove } = useFieldArray({ control, name });
  return (
    <>
      {rows.map((row, index) => {
        const label = translate(`patients.form.rows.${name}.label`, { number: index + 1 });
        return (
          <TextField
            {...TEXT_INPUT_PROPS}
            key={row.id}
            control={control}
            name={`${name}.${index}.text`}
            label={label}
            placeholder={translate(`patients.form.rows.${name}.placeholder`)}
            trailing={<RemoveRowButton rowLabel={label} onPress={() => remove(index)} />}
          />
        );
      })}
      {canAddRow && (
        <AddRowButton
          label={translate(`patients.form.rows.${name}.add`)}
          rowCount={rows.length}
          onPress={() => append({ text: '' })}
        />
      )}
    </>
  );
}
