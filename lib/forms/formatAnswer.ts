import {
  isAnswered,
  isVitalAnswer,
  type Answer,
  type FormField,
  type UnitSystem,
  type VitalAnswer,
} from '@tendline/clinical-rules';

import type { VitalReading } from '@/lib/api/types';
import { formatDate } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';

export interface AnswerFormat {
  unitSystem: UnitSystem;
  /** Where the reading of a vitals answer is looked up. */
  readings: VitalReading[];
}

export function findAnswerReading(answer: Answer | undefined, readings: VitalReading[]) {
  return isVitalAnswer(answer) ? readings.find(({ id }) => id === answer.readingId) : undefined;
}

function formatVitalAnswer(field: FormField, answer: VitalAnswer, { unitSystem, readings }: AnswerFormat) {
  const reading = findAnswerReading(answer, readings);
  if (reading) return formatVitalWithUnit(reading, unitSystem);
  if (!field.vitalType) return String(answer.value);
  const value = formatVitalWithUnit({ type: field.vitalType, value: answer.value }, unitSystem);
  return field.vitalType === 'bp' ? translate('forms.readings.systolic', { value }) : value;
}

/** "Yes", "Hip, Wrist", "2.5 cm" or "138/84 mmHg". Returns null if `answer` is no answer. */
export function formatAnswer(
  field: FormField,
  answer: Answer | undefined,
  format: AnswerFormat,
): string | null {
  if (!isAnswered(answer)) return null;
  if (typeof answer === 'boolean') return translate(answer ? 'forms.yes' : 'forms.no');
  if (typeof answer === 'number') return field.unit ? `${answer} ${field.unit}` : String(answer);
  if (typeof answer === 'string') return field.type === 'date' ? formatDate(answer) : answer.trim();
  // A comma between options would be ambiguous beside a comma within one.
  if (Array.isArray(answer)) return answer.join(answer.some((option) => option.includes(',')) ? '; ' : ', ');
  return formatVitalAnswer(field, answer, format);
}
