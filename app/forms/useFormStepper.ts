import { getVisibleSections, type FormField, type FormSection } from '@tendline/clinical-rules';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getUnsavedReadingName } from '@/lib/forms/formValues';
import { playHaptic } from '@/lib/haptics';

import { useWatchedAnswers, type AnswersForm } from './useAnswersForm';

/** Several screens of fields. Each rendered field adds to the layout that follows a keystroke. */
const FIELD_PAGE_SIZE = 36;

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
  const [fieldLimit, setFieldLimit] = useState(FIELD_PAGE_SIZE);
  const answers = useWatchedAnswers(answersForm, (current) => getVisibleSections(form, current));
  const sections = getVisibleSections(form, answers);

  // A section can lose its last visible field while it is open. The next one then replaces it.
  const requestedIndex = form.sections.findIndex(({ key }) => key === position.sectionKey);
  const section: FormSection | undefined =
    requestedIndex === -1
      ? undefined
      : form.sections.slice(requestedIndex).find((other) => sections.includes(other));
  const stepIndex = section ? sections.indexOf(section) : sections.length;
  const nextSection = position.isCorrection ? undefined : sections[stepIndex + 1];
  const previousSection = sections[stepIndex - 1];
  const getSectionFields = (key: string | undefined) =>
    form.fields.filter(({ sectionKey }) => sectionKey === key);
  const sectionFields = getSectionFields(section?.key);

  function openStep(nextPosition: StepPosition) {
    Keyboard.dismiss();
    setPosition(nextPosition);
  }

  /** Resolves to whether `fields` are valid, and otherwise shows the first that is not. */
  async function checkFields(fields: FormField[]): Promise<boolean> {
    const [invalidField] = await answersForm.validateFields(fields);
    if (!invalidField) return true;
    playHaptic('error');
    const invalidIndex = getSectionFields(invalidField.sectionKey).indexOf(invalidField);
    setFieldLimit((limit) => Math.max(limit, invalidIndex + FIELD_PAGE_SIZE));
    openStep({
      sectionKey: invalidField.sectionKey,
      invalidFieldKey: invalidField.key,
      isCorrection: position.isCorrection || !section,
    });
    return false;
  }

  /** Only a typed reading that is not saved stops it. Every other input keeps its value when its section closes. */
  function leaveSection(nextSectionKey: string | null) {
    const fieldsWithUnsavedReading = sectionFields.filter(({ key }) =>
      answersForm.getValues(getUnsavedReadingName(key)),
    );
    if (fieldsWithUnsavedReading.length > 0) void checkFields(fieldsWithUnsavedReading);
    else openStep({ sectionKey: nextSectionKey });
  }

  return {
    answersForm,
    position,
    /** Undefined on the review step. */
    section,
    stepIndex,
    sectionCount: sections.length,
    /** How many of the section's visible fields to render. */
    fieldLimit,
    raiseFieldLimit: () => {
      if (fieldLimit < sectionFields.length) setFieldLimit((limit) => limit + FIELD_PAGE_SIZE);
    },
    hasPreviousStep: previousSection !== undefined,
    isReviewNext: nextSection === undefined,
    openReviewStep: () => leaveSection(null),
    correctSection: (sectionKey: string) => openStep({ sectionKey, isCorrection: true }),
    async openNextStep() {
      if (await checkFields(sectionFields)) openStep({ sectionKey: nextSection?.key ?? null });
    },
    openPreviousStep: () => {
      if (previousSection) leaveSection(previousSection.key);
    },
    checkAllSections: () => checkFields(form.fields),
  };
}
