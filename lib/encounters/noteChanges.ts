import {
  removeHiddenAnswers,
  type Answer,
  type FormDefinition,
  type FormField,
} from '@tendline/clinical-rules';

import type { Encounter } from '@/lib/api/types';
import { NOTE_TEXT_NAMES } from '@/lib/drafts/noteDraft';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { findAnswerReading, formatAnswer, type AnswerFormat } from '@/lib/forms/formatAnswer';
import { translate } from '@/lib/i18n';

export type ComparedContent = Pick<Encounter, 'answers' | 'assessment' | 'plan'>;

export interface NoteChange {
  key: string;
  label: string;
  /** Null where the field is blank or hidden. */
  before: string | null;
  after: string | null;
  /** Free text is compared word by word, any other answer as a whole. */
  isFreeText: boolean;
}

// Two readings can have the same value, so the time tells them apart.
function describeAnswer(field: FormField, answer: Answer | undefined, format: AnswerFormat): string | null {
  const text = formatAnswer(field, answer, format);
  const reading = findAnswerReading(answer, format.readings);
  return reading ? joinDetails(text, formatDateTime(reading.takenAt)) : text;
}

/** The fields that read differently in `after`: assessment and plan, then the answers in display order. */
export function getNoteChanges(
  { fields }: FormDefinition,
  before: ComparedContent,
  after: ComparedContent,
  format: AnswerFormat,
): NoteChange[] {
  const texts = NOTE_TEXT_NAMES.map((name) => ({
    key: name,
    label: translate(`encounters.${name}`),
    before: before[name]?.trim() || null,
    after: after[name]?.trim() || null,
    isFreeText: true,
  }));

  const answersBefore = removeHiddenAnswers(fields, before.answers);
  const answersAfter = removeHiddenAnswers(fields, after.answers);
  const answers = fields.map((field) => ({
    key: `answers.${field.key}`,
    label: field.label,
    before: describeAnswer(field, answersBefore[field.key], format),
    after: describeAnswer(field, answersAfter[field.key], format),
    isFreeText: field.type === 'text',
  }));

  return [...texts, ...answers].filter((change) => change.before !== change.after);
}
