import type { FormDefinition } from '@tendline/clinical-rules';
import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import { useAnswersForm, type AnswersForm } from '@/app/forms/useAnswersForm';
import { convertToFormValue, getInputName, parseFormValues, type FormInput } from '@/lib/forms/formValues';

import type { DraftEditor } from './draftEditor';

function getDraftInput(editor: DraftEditor): FormInput {
  return { answers: editor.getContent().answers, unparsedTexts: editor.getDraft()?.unparsedTexts ?? {} };
}

/** A form whose changes go into the draft, and which shows what a merge or another screen puts there. */
export function useDraftAnswersForm(editor: DraftEditor, form: FormDefinition): AnswersForm {
  const { answers, unparsedTexts } = getDraftInput(editor);
  const answersForm = useAnswersForm(form, answers, unparsedTexts);

  useEffect(() => {
    const { fields } = answersForm.form;
    const getFormInput = () => parseFormValues(fields, answersForm.getValues());
    let isUpdatingForm = false;
    let lastInput = getFormInput();

    function updateDraft() {
      const input = getFormInput();
      if (isUpdatingForm || isEqual(input, lastInput)) return;
      lastInput = input;
      editor.changeContent({ answers: input.answers }, input.unparsedTexts);
    }

    // Sets only the fields that differ, so that "6," stays as typed in a number field that holds 6.
    function updateForm() {
      const input = getDraftInput(editor);
      const changedFields = fields.filter(
        (field) => !isEqual(convertToFormValue(field, input), convertToFormValue(field, lastInput)),
      );
      if (changedFields.length === 0) return;
      isUpdatingForm = true;
      for (const field of changedFields) {
        const name = getInputName(field.key);
        const shouldValidate = answersForm.getFieldState(name).invalid;
        answersForm.setValue(name, convertToFormValue(field, input), { shouldValidate });
      }
      isUpdatingForm = false;
      lastInput = getFormInput();
    }

    updateForm();
    const unsubscribeFromForm = answersForm.subscribe({ formState: { values: true }, callback: updateDraft });
    const unsubscribeFromDraft = editor.subscribe(updateForm);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromDraft();
    };
  }, [editor, answersForm]);

  return answersForm;
}
