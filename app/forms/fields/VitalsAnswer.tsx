import { isVitalAnswer, type VitalType } from '@tendline/clinical-rules';
import { use, useState } from 'react';

import { useIsReadOnly } from '@/app/organization/queries';
import { usePatientSummary } from '@/app/patients/queries';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import type { VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { NoteReadingsContext } from '../NoteReadingsContext';
import { useKnownReadings } from '../useKnownReadings';
import type { AnswerInputProps } from './answerInputProps';
import { ReadingCapture } from './ReadingCapture';
import { ReadingOptions } from './ReadingOptions';

interface VitalsAnswerProps extends AnswerInputProps {
  patientId: string;
  type: VitalType;
  onUnsavedChange: (hasUnsavedValue: boolean) => void;
}

/** Picks one of the patient's recent readings, or takes a new one. */
export function VitalsAnswer({
  patientId,
  type,
  field,
  fieldProps,
  value,
  onChange,
  onUnsavedChange,
}: VitalsAnswerProps) {
  const isReadOnly = useIsReadOnly();
  const note = use(NoteReadingsContext);
  const patient = usePatientSummary(patientId).data ?? note.patient;
  const readings = useKnownReadings(patientId, note.readings);
  const [captureState, setCaptureState] = useState<'unused' | 'open' | 'closed'>('unused');

  const isCapturing = captureState === 'open';
  const answer = value !== null && isVitalAnswer(value) ? value : undefined;
  const selectReading = (reading: VitalReading) => onChange({ readingId: reading.id, value: reading.value });

  return (
    // Below an open capture, the error would be off the screen of a small phone.
    <Field {...fieldProps} error={isCapturing ? undefined : fieldProps.error}>
      {!isCapturing && (
        <>
          <ReadingOptions
            field={field}
            type={type}
            readings={readings}
            answer={answer}
            onSelect={selectReading}
          />
          <Button
            isCompact
            variant="secondary"
            icon="activity"
            label={translate(answer ? 'forms.readings.takeNew' : 'forms.readings.take')}
            accessibilityLabel={translate('forms.readings.takeFor', { label: field.label })}
            isDisabled={isReadOnly || !patient}
            onPress={() => setCaptureState('open')}
          />
        </>
      )}
      {patient && captureState !== 'unused' && (
        <ReadingCapture
          patient={patient}
          type={type}
          previousReading={readings.find((reading) => reading.type === type)}
          isOpen={isCapturing}
          error={fieldProps.error}
          onSaved={(reading) => {
            selectReading(reading);
            setCaptureState('closed');
          }}
          onCancel={() => setCaptureState('closed')}
          onUnsavedChange={onUnsavedChange}
        />
      )}
    </Field>
  );
}
