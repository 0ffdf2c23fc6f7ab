import { VITAL_TYPES } from '@tendline/clinical-rules';

import type { ScreenProps } from '@/app/navigation/routes';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientChart } from '@/app/patients/queries';
import { DiscardGuard } from '@/components/DiscardGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { hasErrorCode } from '@/lib/api/ApiError';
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
  const capture = useVitalsCapture(patientId, initialType, chartQuery.data?.vitals);
  const escalation = useEscalation(patientId);
  const patient = hasErrorCode(chartQuery.error, 'not_found') ? undefined : chartQuery.data?.patient;

  return (
    <Screen
      header={
        <ScreenHeader title={translate('vitals.takeVitals')} subtitle={patient && formatIdentity(patient)} />
      }
      footer={patient && <CaptureFooter capture={capture} />}
    >
      <ReadOnlyBanner />
      <QueryBoundary query={chartQuery}>
        {({ latestVitals }) => (
          <>
            <TypeChips capture={capture} />
            <ValueCard
              capture={capture}
              previousReading={latestVitals.find(({ type }) => type === capture.type)}
            />
            {capture.type === 'spo2' && <OxygenField capture={capture} />}
            <SavedReadings readings={capture.savedReadings} escalation={escalation} />
          </>
        )}
      </QueryBoundary>
      {patient && capture.promptedReading && (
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
