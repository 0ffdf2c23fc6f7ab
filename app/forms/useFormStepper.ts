import { getVisibleSections, type FormField, type FormSection } from '@tendline/clinical-rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getUnsavedReadingName } from '@/lib/forms/formValues';
import { playHaptic } from '@/lib/haptics';

import { useWatchedAnswers, type AnswersForm } from './useAnswersForm';

export interface StepPosition {
  /** Null is the review step. */
  sectionKey: string | null;
  /** The field to scroll to. Otherwise the step opens at its top. */
  invalidFieldKey?: string;
  /** The section was opened from the review step, and returns to it. */
  isCorrection?: boolean;
}

export type FormStepper = ReturnType<typeof useFormStepper>;

/** Moves through the sections that have a visible field, and then to the review step. */
export function useFormStepper(answersForm: AnswersForm, initialSectionKey?: string | null) {
  const { form } = answersForm;
  const [position, setPosition] = useState<StepPosition>({
    sectionKey: initialSectionKey === undefined ? (form.sections[0]?.key ?? null) : initialSectionKey,
  });
  const answers = useWatchedAnswers(answersForm, (current) => getVisibleSections(form, current));
  const sections = getVisibleSections(form, answers);

  // A section can lose its last visible field while it is open. The next one then takes its place.
  const requestedIndex = form.sections.findIndex(({ key }) => key === position.sectionKey);
  const section: FormSection | undefined =
    requestedIndex === -1
      ? undefined
      : form.sections.slice(requestedIndex).find((other) => sections.includes(other));
  const stepIndex = section ? sections.indexOf(section) : sections.length;
  const nextSection = position.isCorrection ? undefined : sections[stepIndex + 1];
  const previousSection = sections[stepIndex - 1];
  const sectionFields = form.fields.filter(({ sectionKey }) => sectionKey === section?.key);

  function openStep(nextPosition: StepPosition) {
    Keyboard.dismiss();
    setPosition(nextPosition);
  }

  /** Resolves to whether `fields` are valid, and otherwise shows the first that is not. */
  async function checkFields(fields: FormField[]): Promise<boolean> {
    const [invalidField] = await answersForm.validateFields(fields);
    if (!invalidField) return true;
    playHaptic('error');
    openStep({
      sectionKey: invalidField.sectionKey,
      invalidFieldKey: invalidField.key,
      isCorrection: position.isCorrection || !section,
    });
    return false;
  }

  return {
    answersForm,
    position,
    /** Undefined on the review step. */
    section,
    stepIndex,
    sectionCount: sections.length,
    hasPreviousStep: previousSection !== undefined,
    isReviewNext: nextSection === undefined,
    openSection: (sectionKey: string | null) => openStep({ sectionKey }),
    correctSection: (sectionKey: string) => openStep({ sectionKey, isCorrection: true }),
    async openNextStep() {
      if (await checkFields(sectionFields)) openStep({ sectionKey: nextSection?.key ?? null });
    },
    async openPreviousStep() {
      // Every other input keeps its value when its section closes.
      const fieldsWithUnsavedReading = sectionFields.filter(({ key }) =>
        answersForm.getValues(getUnsavedReadingName(key)),
      );
      if (fieldsWithUnsavedReading.length > 0) await checkFields(fieldsWithUnsavedReading);
      else if (previousSection) openStep({ sectionKey: previousSection.key });
    },
    checkAllSections: () => checkFields(form.fields),
  };
}
