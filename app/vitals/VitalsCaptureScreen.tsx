import { VITAL_TYPES, type VitalType } from '@tendline/clinical-rules';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientChart } from '@/app/patients/queries';
import { DiscardGuard } from '@/components/DiscardGuard';
import { QueryBoundary, StaleDataBanner } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { hasErrorCode } from '@/lib/api/ApiError';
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
  const chartQuery = usePatientChart(patientId);
  const patient = hasErrorCode(chartQuery.error, 'not_found') ? undefined : chartQuery.data?.patient;

  if (patient) return <CaptureForm patient={patient} initialType={initialType} chartQuery={chartQuery} />;
  return (
    <Screen header={<ScreenHeader title={translate('vitals.takeVitals')} />}>
      <QueryBoundary query={chartQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

interface CaptureFormProps {
  patient: PatientSummary;
  initialType: VitalType;
  chartQuery: ReturnType<typeof usePatientChart>;
}

function CaptureForm({ patient, initialType, chartQuery }: CaptureFormProps) {
  const capture = useVitalsCapture(patient, initialType);
  const escalation = useEscalation(patient.id);
  const previousReading = chartQuery.data?.latestVitals.find(({ type }) => type === capture.type);

  return (
    <Screen
      header={<ScreenHeader title={translate('vitals.takeVitals')} subtitle={formatIdentity(patient)} />}
      footer={<CaptureFooter capture={capture} />}
    >
      <ReadOnlyBanner />
      <StaleDataBanner query={chartQuery} />
      <TypeChips capture={capture} />
      <ValueCard capture={capture} previousReading={previousReading} />
      {capture.type === 'spo2' && <OxygenField capture={capture} />}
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
