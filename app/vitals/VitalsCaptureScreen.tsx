import { VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientChart, usePatientSummary } from '@/app/patients/queries';
import { DiscardGuard } from '@/components/DiscardGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { CaptureFooter } from './CaptureFooter';
import { CriticalPrompt } from './CriticalPrompt';
import { OxygenField } from './OxygenField';
import { SavedReadings } from './SavedReadings';
import { TypeChips } from './TypeChips';
import { useEscalation } from './useEscalation';
import { useVitalsCapture } from './useVitalsCapture';
import { ValueCard } from './ValueCard';

export function VitalsCaptureScreen({ route }: ScreenProps<'VitalsCapture'>) {
  const { patientId, type: initialType = 'spo2' } = route.params;
  const patientQuery = usePatientSummary(patientId);
  const patient = patientQuery.data;

  if (patient) return <CaptureForm patient={patient} initialType={initialType} />;
  return (
    <Screen header={<ScreenHeader title={translate('vitals.takeVitals')} />}>
      <QueryBoundary query={patientQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

interface CaptureFormProps {
  patient: PatientSummary;
  initialType: VitalType;
}

function CaptureForm({ patient, initialType }: CaptureFormProps) {
  const capture = useVitalsCapture(patient, initialType);
  const escalation = useEscalation(patient.id);
  const chart = usePatientChart(patient.id).data;

  return (
    <Screen
      header={<ScreenHeader title={translate('vitals.takeVitals')} subtitle={formatIdentity(patient)} />}
      footer={<CaptureFooter capture={capture} />}
    >
      <ReadOnlyBanner />
      <TypeChips capture={capture} />
      <ValueCard
        capture={capture}
        previousReading={chart?.latestVitals.find(({ type }) => type === capture.type)}
        isHistoryUnknown={!chart}
      />
      {capture.type === 'spo2' && <OxygenField capture={capture} />}
      {/* Below the inputs, which must stay above the keyboard. */}
      <StalePatientBanner patientId={patient.id} />
      <SavedReadings readings={capture.savedReadings} escalation={escalation} />
      {capture.promptedReading && (
        <CriticalPrompt
          patient={patient}
          reading={capture.promptedReading}
          escalation={escalation}
          onClose={capture.closePrompt}
        />
      )}
      <DiscardGuard hasUnsavedInput={VITAL_TYPES.some(capture.hasUnsavedValue)} />
    </Screen>
  );
}

/** Observes the query itself, so that a refetch does not render the whole form. */
function StalePatientBanner({ patientId }: { patientId: string }) {
  return <StaleDataBanner query={usePatientSummary(patientId)} />;
}
