import type { FormField } from '@tendline/clinical-rules';

import type { FieldProps } from '@/components/form/Field';
import type { FormValue } from '@/lib/forms/formValues';

export interface AnswerInputProps {
  field: FormField;
  /** The label, hint and error around the input. */
  fieldProps: FieldProps;
  /** Can be of another type, after the field's type was changed in the form builder's preview. */
  value: FormValue;
  onChange: (value: FormValue) => void;
}
