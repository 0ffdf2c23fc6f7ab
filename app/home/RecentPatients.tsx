import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { PatientRow } from '@/app/patients/PatientRow';
import { useRecentPatients } from '@/app/patients/queries';
import { ListCard } from '@/components/ListCard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';

export function RecentPatients() {
  const navigation = useNavigation();
  const openChart = useCallback(
    (patientId: string) => navigation.navigate('PatientChart', { patientId }),
    [navigation],
  );
  const query = useRecentPatients();
  const openPatients = () => navigation.navigate('Tabs', { screen: 'Patients' });
  return (
    <>
      <SectionHeader
        icon="users"
        title={translate('home.recentPatients')}
        trailing={<TextButton label={translate('common.seeAll')} onPress={openPatients} />}
      />
      <QueryBoundary query={query}>
        {(patients) =>
          patients.length === 0 ? (
            <EmptySection
              icon="search"
              title={translate('home.noRecentPatients')}
              detail={translate('home.noRecentPatientsDetail')}
              onPress={openPatients}
            />
          ) : (
            <ListCard>
              {patients.map((patient) => (
                <PatientRow
                  key={patient.id}
                  patient={patient}
                  receivedAtMs={query.dataUpdatedAt}
                  onSelect={openChart}
                />
              ))}
            </ListCard>
          )
        }
      </QueryBoundary>
    </>
  );
}
