import type { Answers, FormDefinition, FormField } from '@tendline/clinical-rules';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type Resolver, type UseFormReturn } from 'react-hook-form';

import { convertToFormValues, getInputName, parseFormValues, type FormValues } from '@/lib/forms/formValues';
import { getInputErrors } from '@/lib/forms/inputErrors';

type FormMethods = Pick<
  UseFormReturn<FormValues>,
  'control' | 'getFieldState' | 'getValues' | 'setValue' | 'subscribe' | 'trigger'
>;

/** A form being filled in. Its identity changes only with `form`, so it does not defeat `memo`. */
export interface AnswersForm extends FormMethods {
  form: FormDefinition;
  /** Includes the answers of hidden fields, which return when their field does. */
  getAnswers: () => Answers;
  /** Shows the errors of `fields`, or of the whole form, and resolves to the invalid fields in display order. */
  validateFields: (fields?: FormField[]) => Promise<FormField[]>;
}

function createResolver(fields: FormField[]): Resolver<FormValues> {
  return (values) => {
    const errors = [...getInputErrors(fields, values)].map(
      ([fieldKey, message]) => [getInputName(fieldKey), { type: 'validate', message }] as const,
    );
    return errors.length === 0 ? { values, errors: {} } : { values: {}, errors: Object.fromEntries(errors) };
  };
}

export function useAnswersForm(
  form: FormDefinition,
  initialAnswers: Answers = {},
  initialUnparsedTexts: Record<string, string> = {},
): AnswersForm {
  const [defaultValues] = useState(() =>
    convertToFormValues(form.fields, { answers: initialAnswers, unparsedTexts: initialUnparsedTexts }),
  );
  const { control, getFieldState, getValues, setValue, subscribe, trigger } = useForm<FormValues>({
    defaultValues,
    resolver: createResolver(form.fields),
  });

  return useMemo(
    () => ({
      form,
      control,
      getFieldState,
      getValues,
      setValue,
      subscribe,
      trigger,
      getAnswers: () => parseFormValues(form.fields, getValues()).answers,
      async validateFields(fields = form.fields) {
        await trigger(fields.map(({ key }) => getInputName(key)));
        const errors = getInputErrors(form.fields, getValues());
        return fields.filter(({ key }) => errors.has(key));
      },
    }),
    [form, control, getFieldState, getValues, setValue, subscribe, trigger],
  );
}

/** The current answers. The caller renders again only when the result of `select` changes. */
export function useWatchedAnswers(answersForm: AnswersForm, select: (answers: Answers) => unknown): Answers {
  const { control, form } = answersForm;
  useWatch({
    control,
    compute: (values: FormValues) => select(parseFormValues(form.fields, values).answers),
  });
  return answersForm.getAnswers();
}
