import type { VitalType } from '@tendline/clinical-rules';
import { use, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import { usePatientChart } from '@/app/patients/queries';
import { CriticalPrompt } from '@/app/vitals/CriticalPrompt';
import { OxygenField } from '@/app/vitals/OxygenField';
import { useEscalation } from '@/app/vitals/useEscalation';
import { useVitalsCapture } from '@/app/vitals/useVitalsCapture';
import { ValueCard } from '@/app/vitals/ValueCard';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import type { PatientSummary, VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { EMPTY_DRAFT } from '@/lib/vitals/vitalDraft';

import { NoteReadingsContext } from '../NoteReadingsContext';

interface ReadingCaptureProps {
  patient: PatientSummary;
  type: VitalType;
  previousReading: VitalReading | undefined;
  /** It stays mounted while closed, because the critical prompt follows the save. */
  isOpen: boolean;
  /** Why the form does not move on. */
  error: string | undefined;
  onSaved: (reading: VitalReading) => void;
  onCancel: () => void;
  onUnsavedChange: (hasUnsavedValue: boolean) => void;
}

/** "Take vitals" for one type, inside a form. */
export function ReadingCapture({
  patient,
  type,
  previousReading,
  isOpen,
  error,
  onSaved,
  onCancel,
  onUnsavedChange,
}: ReadingCaptureProps) {
  const { draftId, onBeforeSave } = use(NoteReadingsContext);
  const capture = useVitalsCapture(patient, type, { draftId, onBeforeSave, onSaved });
  const escalation = useEscalation(patient.id);
  const isHistoryUnknown = usePatientChart(patient.id).data === undefined;
  const hasUnsavedValue = capture.hasUnsavedValue(type);
  const isValid = hasUnsavedValue && capture.evaluation.error === null;
  const isSaving = capture.savingType !== null;

  const reportUnsavedValue = useEffectEvent(onUnsavedChange);
  useEffect(() => {
    if (!hasUnsavedValue) return;
    reportUnsavedValue(true);
    return () => reportUnsavedValue(false);
  }, [hasUnsavedValue]);

  function cancelCapture() {
    capture.updateDraft(() => EMPTY_DRAFT);
    onCancel();
  }

  return (
    <>
      {isOpen && (
        <>
          {error ? (
            <Banner
              tone="critical"
              icon="alert-circle"
              title={error}
              trailing={
                isValid &&
                !isSaving && (
                  <TextButton
                    label={translate('forms.readings.save')}
                    color="critical"
                    onPress={() => void capture.saveReading()}
                  />
                )
              }
            />
          ) : null}
          <ValueCard
            capture={capture}
            previousReading={previousReading}
            isHistoryUnknown={isHistoryUnknown}
          />
          {type === 'spo2' && <OxygenField capture={capture} />}
          {capture.saveError && (
            <Banner
              tone="critical"
              icon="alert-circle"
              title={translate('vitals.capture.saveFailed')}
              detail={getErrorMessage(capture.saveError)}
            />
          )}
          <Row isWrapping style={styles.buttons}>
            <Button
              isCompact
              variant="secondary"
              label={translate('common.cancel')}
              onPress={cancelCapture}
            />
            <Button
              isCompact
              label={translate('vitals.capture.save')}
              isDisabled={!isValid}
              isLoading={isSaving}
              onPress={() => void capture.saveReading()}
              style={styles.save}
            />
          </Row>
          <DiscardGuard hasUnsavedInput={hasUnsavedValue} />
        </>
      )}
      {capture.promptedReading && (
        <CriticalPrompt
          patient={patient}
          reading={capture.promptedReading}
          escalation={escalation}
          onClose={capture.closePrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 4 },
  save: { flexGrow: 1 },
});
