import { isVitalAnswer, removeHiddenAnswers, type Answers } from '@tendline/clinical-rules';
import { StyleSheet } from 'react-native';

import { AnswerSummary } from '@/app/forms/AnswerSummary';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { Encounter, FormTemplate, VitalReading } from '@/lib/api/types';
import { describeOrigin } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';

import { LabelledText } from './LabelledText';
import { NoteReadings } from './NoteReadings';

interface NoteFindingsProps {
  /** Undefined while only this device has the note. */
  encounter: Encounter | undefined;
  template: FormTemplate;
  answers: Answers;
  /** The readings that the answers can refer to. */
  readings: VitalReading[];
  onEditSection?: (sectionKey: string) => void;
}

/** What the bedside found: the reason for the call, the answers, and the readings that no answer shows. */
export function NoteFindings({ encounter, template, answers, readings, onEditSection }: NoteFindingsProps) {
  const answerReadingIds = Object.values(removeHiddenAnswers(template.fields, answers))
    .filter(isVitalAnswer)
    .map(({ readingId }) => readingId);
  const otherReadings = encounter?.vitals.filter(({ id }) => !answerReadingIds.includes(id)) ?? [];
  return (
    <>
      {encounter && (
        <Text variant="caption" style={styles.origin}>
          {describeOrigin(encounter)}
        </Text>
      )}
      {encounter?.reason ? (
        <Card>
          <LabelledText label={translate('encounters.reason')} text={encounter.reason} />
        </Card>
      ) : null}
      <AnswerSummary form={template} answers={answers} readings={readings} onEditSection={onEditSection} />
      <NoteReadings
        title={translate(answerReadingIds.length > 0 ? 'encounters.otherReadings' : 'encounters.readings')}
        readings={otherReadings}
      />
    </>
  );
}

const styles = StyleSheet.create({
  origin: { marginBottom: -4 },
});
