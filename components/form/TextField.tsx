import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

interface TextFieldProps<Values extends FieldValues, Output>
  extends Omit<FieldProps, 'error'>, Omit<InputProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A labelled text input bound to a react-hook-form field, with that field's error. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isOptional,
  hint,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error?.message} style={style}>
      <Input
        ref={ref}
        label={label}
        value={value}
        isInvalid={invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...inputProps}
      />
    </Field>
  );
}
