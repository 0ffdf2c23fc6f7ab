import { getVisibleFields, type Answers, type FormSection } from '@tendline/clinical-rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBranchPositions } from '@/lib/forms/branchLayout';

import { AnswerField, FIELD_GAP, type ScrollRequest } from './AnswerField';
import { useWatchedAnswers, type AnswersForm } from './useAnswersForm';
import { useIncrementalCount } from './useIncrementalCount';

interface FormSectionFieldsProps {
  answersForm: AnswersForm;
  section: FormSection;
  /** The visible fields beyond this count are not rendered. */
  fieldLimit: number;
  /** Without it, a vitals field takes a sample value and saves nothing. */
  patientId?: string;
  scrollRequest?: ScrollRequest;
}

/** The visible fields of one section. It renders again only when a field appears or disappears. */
export const FormSectionFields = memo(function FormSectionFields({
  answersForm,
  section,
  fieldLimit,
  patientId,
  scrollRequest,
}: FormSectionFieldsProps) {
  const { fields } = answersForm.form;
  const isInSection = ({ sectionKey }: { sectionKey: string }) => sectionKey === section.key;
  const getFields = (answers: Answers) => getVisibleFields(fields, answers).filter(isInSection);
  const visibleFields = getFields(
    useWatchedAnswers(answersForm, (answers) => getFields(answers).map(({ key }) => key)),
  );
  const branchPositions = getBranchPositions(visibleFields);

  // Hidden fields count too, so that revealing one never unmounts a field at the end.
  const incrementalCount = useIncrementalCount(Math.min(fieldLimit, fields.filter(isInSection).length));
  const requestedIndex = visibleFields.findIndex(({ key }) => key === scrollRequest?.fieldKey);

  return (
    <View style={styles.fields}>
      {visibleFields.slice(0, Math.max(incrementalCount, requestedIndex + 1)).map((field, index) => (
        <AnswerField
          key={field.key}
          answersForm={answersForm}
          field={field}
          branchPosition={branchPositions[index] ?? 'none'}
          patientId={patientId}
          scrollRequest={index === requestedIndex ? scrollRequest : undefined}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  fields: { gap: FIELD_GAP },
});
