import { useNavigation } from '@react-navigation/native';

import type { ScreenProps } from '@/app/navigation/routes';
import { useFacilities } from '@/app/organization/queries';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary, QueryErrorCard } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateCard } from '@/components/StateCard';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Patient } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';
import { useAppDispatch } from '@/store';
import { includeLocation } from '@/store/patientFilterSlice';

import { usePatientChart } from '../queries';
import { PatientForm } from './PatientForm';

export function PatientFormScreen({ route, navigation }: ScreenProps<'PatientForm'>) {
  const dispatch = useAppDispatch();
  const isTablet = useIsTablet();
  const { patientId } = route.params;

  function openNewChart({ id, facilityId, unit }: Patient) {
    dispatch(includeLocation({ facilityId, unit }));
    if (isTablet) navigation.popTo('Tabs', { screen: 'Patients', params: { patientId: id } });
    else navigation.replace('PatientChart', { patientId: id });
  }

  return patientId ? <EditPatient patientId={patientId} /> : <AddPatient onSaved={openNewChart} />;
}

function AddPatient({ onSaved }: { onSaved: (patient: Patient) => void }) {
  const facilitiesQuery = useFacilities();
  const header = <ScreenHeader title={translate('patients.form.addTitle')} />;

  if (facilitiesQuery.data?.length) {
    return <PatientForm header={header} facilities={facilitiesQuery.data} onSaved={onSaved} />;
  }
  return (
    <Screen header={header}>
      <QueryBoundary query={facilitiesQuery}>
        {() => (
          <StateCard
            icon="map-pin"
            title={translate('patients.form.noFacility.title')}
            message={translate('patients.form.noFacility.message')}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

function EditPatient({ patientId }: { patientId: string }) {
  const navigation = useNavigation();
  const chartQuery = usePatientChart(patientId);
  const facilitiesQuery = useFacilities();
  const patient = chartQuery.data?.patient;
  const header = (
    <ScreenHeader
      title={translate('patients.form.editTitle')}
      subtitle={patient && formatIdentity(patient)}
    />
  );

  if (patient && facilitiesQuery.data) {
    return (
      <PatientForm
        header={header}
        patient={patient}
        facilities={facilitiesQuery.data}
        onSaved={() => navigation.goBack()}
      />
    );
  }
  const missingQuery = patient ? facilitiesQuery : chartQuery;
  return (
    <Screen header={header}>
      {missingQuery.error ? <QueryErrorCard query={missingQuery} /> : <ListSkeleton />}
    </Screen>
  );
}
