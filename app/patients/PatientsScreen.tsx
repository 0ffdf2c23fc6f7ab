import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { ChartPane } from '@/app/chart/ChartPane';
import type { TabRoutes } from '@/app/navigation/routes';
import { useIsTablet } from '@/hooks/useIsTablet';

import { PatientList } from './PatientList';

export function PatientsScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Patients'>) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const selectedPatientId = route.params?.patientId;

  function openChart(patientId: string) {
    Keyboard.dismiss();
    if (isTablet) tabNavigation.setParams({ patientId });
    else navigation.navigate('PatientChart', { patientId });
  }

  if (!isTablet) return <PatientList onSelect={openChart} />;
  return (
    <PatientList
      selectedPatientId={selectedPatientId}
      detailPane={<ChartPane patientId={selectedPatientId} />}
      onSelect={openChart}
    />
  );
}
