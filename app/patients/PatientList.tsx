import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Button } from '@/components/Button';
import { SearchInput } from '@/components/form/SearchInput';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SplitPane } from '@/components/SplitPane';
import { TabHeader } from '@/components/TabHeader';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { NO_PATIENT_FILTER } from '@/store/patientFilterSlice';

import { FilterChips } from './FilterChips';
import { NoMatchCard } from './NoMatchCard';
import { NoPatientsCard } from './NoPatientsCard';
import { PatientRow } from './PatientRow';
import { SearchIndicator } from './SearchIndicator';
import { useCanAddPatient } from './useCanAddPatient';
import { useIsNarrowPane } from './useIsNarrowPane';
import { usePatientFilter } from './usePatientFilter';
import { usePatientSearch } from './usePatientSearch';

interface PatientListProps {
  selectedPatientId?: string;
  /** Shown beside the list, unless there is no patient to select. */
  detailPane?: ReactNode;
  onSelect: (patientId: string) => void;
}

export function PatientList({ selectedPatientId, detailPane, onSelect }: PatientListProps) {
  const navigation = useNavigation();
  const canAddPatient = useCanAddPatient();
  const isNarrow = useIsNarrowPane();
  const { facility, filter, setFilter } = usePatientFilter();
  const { text, setText, search, query, isSearching, isSavedList, hasNoPatients } = usePatientSearch(filter);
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
      isSavedList={isSavedList}
      filter={filterLabel ? { label: filterLabel, onClear: () => setFilter(NO_PATIENT_FILTER) } : undefined}
    />
  );

  const list = (
    <ScreenFrame
      header={
        <>
          <TabHeader
            title={translate('common.tabs.Patients')}
            trailing={
              <Row gap={12}>
                {isSearching && <SearchIndicator />}
                {addButton}
              </Row>
            }
          />
          {!hasNoPatients && (
            <>
              <SearchInput
                label={translate('patients.search')}
                placeholder={translate('patients.searchPlaceholder')}
                text={text}
                onChange={setText}
              />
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
            receivedAtMs={query.dataUpdatedAt}
            isSelected={patient.id === selectedPatientId}
            isNarrow={isNarrow}
            onSelect={onSelect}
          />
        )}
      />
    </ScreenFrame>
  );
  const hasDetailPane = detailPane && (selectedPatientId || !hasNoPatients);
  return hasDetailPane ? <SplitPane list={list} detail={detailPane} /> : list;
}
