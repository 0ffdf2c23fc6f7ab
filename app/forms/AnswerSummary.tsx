import {
  getVisibleFields,
  type Answer,
  type Answers,
  type FormDefinition,
  type FormField,
} from '@tendline/clinical-rules';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FlagLabel } from '@/app/vitals/FlagLabel';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { VitalReading } from '@/lib/api/types';
import { findAnswerReading, formatAnswer } from '@/lib/forms/formatAnswer';
import { translate } from '@/lib/i18n';
import { describeReadingContext } from '@/lib/vitals/describeReading';

import { useIncrementalCount } from './useIncrementalCount';

interface AnswerSummaryProps {
  form: FormDefinition;
  answers: Answers;
  readings: VitalReading[];
  /** Adds Edit to each section, and lists the unanswered questions too. */
  onEditSection?: (sectionKey: string) => void;
}

/** The answers of the visible fields by section, read-only. Renders nothing if there is none to list. */
export function AnswerSummary({ form, answers, readings, onEditSection }: AnswerSummaryProps) {
  const listedFields = getVisibleFields(form.fields, answers).filter(
    ({ key }) => onEditSection || key in answers,
  );
  const renderedFields = listedFields.slice(0, useIncrementalCount(form.fields.length));

  return form.sections.map(({ key: sectionKey, title }) => {
    const fields = renderedFields.filter((field) => field.sectionKey === sectionKey);
    if (fields.length === 0) return null;
    return (
      <Fragment key={sectionKey}>
        <Row isSpread style={styles.heading}>
          <Text role="heading" variant="overline" style={styles.title}>
            {title}
          </Text>
          {onEditSection && (
            <View style={styles.action}>
              <TextButton
                label={translate('common.edit')}
                accessibilityLabel={translate('forms.editSection', { title })}
                onPress={() => onEditSection(sectionKey)}
              />
            </View>
          )}
        </Row>
        <ListCard>
          {fields.map((field) => (
            <AnswerRow
              key={field.key}
              field={field}
              answer={answers[field.key]}
              reading={findAnswerReading(answers[field.key], readings)}
            />
          ))}
        </ListCard>
      </Fragment>
    );
  });
}

interface AnswerRowProps {
  field: FormField;
  answer: Answer | undefined;
  reading: VitalReading | undefined;
}

const AnswerRow = memo(function AnswerRow({ field, answer, reading }: AnswerRowProps) {
  const { unitSystem } = useCurrentUser();
  const text = formatAnswer(field, answer, { unitSystem, readings: reading ? [reading] : [] });
  return (
    <View accessible style={styles.row}>
      <Text variant="caption">{field.label}</Text>
      <Row isWrapping>
        <Text selectable color={text === null ? 'placeholder' : 'text'} style={styles.answer}>
          {text ?? translate('forms.notAnswered')}
        </Text>
        {reading && <FlagLabel reading={reading} />}
      </Row>
      {reading && <Text variant="caption">{describeReadingContext(reading)}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { marginTop: 8, marginBottom: -2 },
  title: { flex: 1 },
  action: { marginVertical: -12 },
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 10 },
  answer: { flexShrink: 1 },
});
