import type { ScreenProps } from '@/app/navigation/routes';
import { useFacilities } from '@/app/organization/queries';
import { usePatientSummary } from '@/app/patients/queries';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { CallFacilityForm } from './CallFacilityForm';

export function CallFacilityScreen({ route }: ScreenProps<'CallFacility'>) {
  const { facilityId, patientId, reason } = route.params;
  return patientId ? (
    <PatientCall patientId={patientId} reason={reason} />
  ) : (
    <FacilityCall facilityId={facilityId} reason={reason} />
  );
}

function PatientCall({ patientId, reason }: { patientId: string; reason?: string }) {
  const patientQuery = usePatientSummary(patientId);
  const patient = patientQuery.data;
  if (patient) return <FacilityCall facilityId={patient.facilityId} patient={patient} reason={reason} />;
  return (
    <Screen header={<ScreenHeader title={translate('calls.facility.title')} />}>
      <QueryBoundary query={patientQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

interface FacilityCallProps {
  /** Fixes the facility. Without it, the clinician picks one. */
  facilityId?: string;
  patient?: PatientSummary;
  reason?: string;
}

function FacilityCall({ facilityId, patient, reason }: FacilityCallProps) {
  const facilitiesQuery = useFacilities();
  const facilities = facilitiesQuery.data?.filter(({ id }) => !facilityId || id === facilityId) ?? [];
  const header = (
    <ScreenHeader title={translate('calls.facility.title')} subtitle={patient && formatIdentity(patient)} />
  );

  if (facilities.length > 0) {
    return (
      <CallFacilityForm header={header} facilities={facilities} patient={patient} initialReason={reason} />
    );
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={facilitiesQuery}>
        {() => (
          <StateCard
            icon="home"
            title={translate('calls.facility.noFacilities')}
            message={translate('calls.facility.noFacilitiesDetail')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
