import { useEffect } from 'react';

import { NoticeSheet } from '@/app/calls/NoticeSheet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PatientAlerts } from '@/components/PatientAlerts';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PatientSummary } from '@/lib/api/types';
import { formatTime } from '@/lib/format/time';
import { playHaptic } from '@/lib/haptics';
import { translate } from '@/lib/i18n';
import { formatFullName } from '@/lib/patients/formatPatient';
import { formatLabelledVital } from '@/lib/vitals/formatVital';
import { isOnDeviceOnly } from '@/lib/vitals/localReadings';

import type { Escalation } from './useEscalation';
import type { PromptedReading } from './useVitalsCapture';

interface CriticalPromptProps {
  patient: PatientSummary;
  reading: PromptedReading;
  escalation: Escalation;
  onClose: () => void;
}

function getSaveState({ reading: { uploadStatus }, isSaved }: PromptedReading) {
  if (!isSaved) return 'notSaved';
  if (!uploadStatus) return 'saved';
  return uploadStatus === 'uploading' ? 'uploading' : 'savedOnDevice';
}

export function CriticalPrompt({
  patient,
  reading: promptedReading,
  escalation,
  onClose,
}: CriticalPromptProps) {
  const { unitSystem } = useCurrentUser();
  const { reading, isSaved } = promptedReading;
  const title = translate('vitals.prompt.title', {
    reading: formatLabelledVital(reading, unitSystem),
    severity: translate(`vitals.prompt.severities.${reading.flag}`),
  });
  const name = formatFullName(patient);
  const detail = translate(`vitals.prompt.${getSaveState(promptedReading)}`, {
    name,
    time: formatTime(reading.takenAt),
  });
  useEffect(() => playHaptic('warning'), []);

  // The sheet is drawn above every screen, so it closes before the next one opens.
  const closeBefore = (action: () => void) => () => {
    onClose();
    action();
  };

  return (
    <NoticeSheet icon="alert-triangle" tone="critical" title={title} detail={detail} onClose={onClose}>
      {isOnDeviceOnly(reading) && (
        <Banner tone="warning" icon="cloud-off" title={translate('vitals.prompt.notOnChart', { name })} />
      )}
      {!isSaved && (
        <Banner tone="critical" icon="alert-circle" title={translate('vitals.prompt.saveAgain')} />
      )}
      <PatientAlerts patient={patient} />
      {escalation.status === 'available' && (
        <Button
          variant="critical"
          icon="video"
          label={translate('vitals.requestClinician')}
          onPress={closeBefore(() => escalation.requestClinician(reading, true))}
        />
      )}
      {escalation.status === 'requested' && (
        <>
          <Banner tone="info" icon="radio" title={translate('vitals.prompt.alreadyRequested')} />
          <Button
            label={translate('vitals.prompt.viewRequest')}
            onPress={closeBefore(escalation.viewRequest)}
          />
        </>
      )}
      {escalation.status === 'in_visit' && (
        <>
          <Banner tone="info" icon="video" title={translate('vitals.prompt.inVisit')} />
          {escalation.returnToVisit && (
            <Button
              label={translate('vitals.prompt.backToVisit')}
              onPress={closeBefore(escalation.returnToVisit)}
            />
          )}
        </>
      )}
      <Button
        variant="secondary"
        label={translate(escalation.status === 'available' ? 'common.notNow' : 'vitals.prompt.continue')}
        onPress={onClose}
      />
    </NoticeSheet>
  );
}
