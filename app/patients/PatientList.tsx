import { useNavigation } from '@react-navigation/native';

import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { TabHeader } from '@/components/TabHeader';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { NO_PATIENT_FILTER } from '@/store/patientFilterSlice';

import { FilterChips } from './FilterChips';
import { NoMatchCard } from './NoMatchCard';
import { NoPatientsCard } from './NoPatientsCard';
import { PatientRow } from './PatientRow';
import { SearchInput } from './SearchInput';
import { useCanAddPatient } from './useCanAddPatient';
import { usePatientFilter } from './usePatientFilter';
import { usePatientSearch } from './usePatientSearch';

interface PatientListProps {
  selectedPatientId?: string;
  onSelect: (patientId: string) => void;
}

export function PatientList({ selectedPatientId, onSelect }: PatientListProps) {
  const navigation = useNavigation();
  const canAddPatient = useCanAddPatient();
  const { facility, filter, setFilter } = usePatientFilter();
  const { text, setText, search, query, hasNoPatients } = usePatientSearch(filter);
  const filterLabel = filter.facilityId && joinDetails(facility?.name, filter.unit);

  function openForm() {
    // The search would hide the new patient.
    setText('');
    navigation.navigate('PatientForm', {});
  }

  const addButton = canAddPatient && !hasNoPatients && (
    <Button isCompact icon="plus" label={translate('common.add')} onPress={openForm} />
  );
  const noMatchCard = (
    <NoMatchCard
      filter={filterLabel ? { label: filterLabel, onClear: () => setFilter(NO_PATIENT_FILTER) } : undefined}
    />
  );

  return (
    <ScreenFrame
      header={
        <>
          <TabHeader title={translate('common.tabs.Patients')} trailing={addButton} />
          {!hasNoPatients && (
            <>
              <SearchInput text={text} onChange={setText} />
              <FilterChips />
            </>
          )}
        </>
      }
    >
      <PagedList
        query={query}
        scrollResetKey={joinDetails(search, filterLabel)}
        header={<ReadOnlyBanner />}
        emptyState={hasNoPatients ? <NoPatientsCard /> : noMatchCard}
        renderRow={(patient) => (
          <PatientRow
            patient={patient}
            isSelected={patient.id === selectedPatientId}
            onPress={() => onSelect(patient.id)}
          />
        )}
      />
    </ScreenFrame>
  );
}
