import {
  convertToMeasurement,
  convertToUnit,
  getDisplayUnit,
  isVitalAnswer,
  parseDecimal,
  type VitalType,
} from '@tendline/clinical-rules';
import { useState } from 'react';

import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';

import type { AnswerInputProps } from './answerInputProps';
import { NumberAnswer } from './TypedAnswer';

const SAMPLE_READING_ID = 'sample';

/** A vitals field without a patient: it takes a value so that rules can be tried, and saves no reading. */
export function SampleVitalsAnswer({
  type,
  field,
  fieldProps,
  value,
  onChange,
}: AnswerInputProps & { type: VitalType }) {
  const unit = getDisplayUnit(type, useCurrentUser().unitSystem);
  const [text, setText] = useState(() =>
    value !== null && isVitalAnswer(value) ? String(convertToUnit(type, value.value, unit)) : '',
  );

  function changeText(nextText: string) {
    setText(nextText);
    const number = parseDecimal(nextText);
    if (number === null) return onChange(null);
    onChange({
      readingId: SAMPLE_READING_ID,
      value: convertToMeasurement({ type, value: number, unit }).value,
    });
  }

  return (
    <NumberAnswer
      field={{ ...field, unit }}
      fieldProps={{
        ...fieldProps,
        action: undefined,
        hint: translate('forms.readings.sampleHint'),
      }}
      value={text}
      onChange={(nextValue) => changeText(typeof nextValue === 'string' ? nextValue : '')}
    />
  );
}
