import {
  getAnswerProblems,
  getVisibleFields,
  INPUT_LIMITS,
  type AnswerProblemCode,
  type FormField,
} from '@tendline/clinical-rules';

import { translate } from '@/lib/i18n';

import { getUnsavedReadingName, parseFormValues, type FormValues } from './formValues';

function describeProblem({ type, min, max }: FormField, code: AnswerProblemCode): string {
  switch (code) {
    case 'required':
      return translate(type === 'vitals' ? 'forms.problems.readingRequired' : 'forms.problems.required');
    case 'below_minimum':
    case 'above_maximum':
      if (max === undefined) return translate('forms.problems.belowMinimum', { min });
      if (min === undefined) return translate('forms.problems.aboveMaximum', { max });
      return translate('forms.problems.outOfRange', { min, max });
    case 'too_long':
      return translate('forms.problems.tooLong', { maxLength: INPUT_LIMITS.freeTextLength });
    case 'invalid_value':
    case 'unknown_field':
      return translate('forms.problems.invalid');
  }
}

/** The error message of each visible field that has one, by field key, in display order. */
export function getInputErrors(fields: FormField[], values: FormValues): Map<string, string> {
  const { answers, unparsedTexts } = parseFormValues(fields, values);
  const problemCodes = new Map(
    getAnswerProblems(fields, answers).map(({ fieldKey, code }) => [fieldKey, code]),
  );
  const errors = new Map<string, string>();
  for (const field of getVisibleFields(fields, answers)) {
    const { key } = field;
    const code = problemCodes.get(key);
    if (values[getUnsavedReadingName(key)]) errors.set(key, translate('forms.problems.unsavedReading'));
    else if (key in unparsedTexts) errors.set(key, translate('forms.problems.notNumber'));
    else if (code) errors.set(key, describeProblem(field, code));
  }
  return errors;
}
