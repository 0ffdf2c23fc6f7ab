import { useCallback } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { GroupLabel } from '@/components/GroupLabel';
import { ListCard } from '@/components/ListCard';
import { SearchInput } from '@/components/form/SearchInput';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { translate } from '@/lib/i18n';

import { NoMatchCard } from './NoMatchCard';
import { NoPatientsCard } from './NoPatientsCard';
import { PatientRow } from './PatientRow';
import { useRecentPatients } from './queries';
import { SearchIndicator } from './SearchIndicator';
import { usePatientSearch } from './usePatientSearch';

/** Ignores the list's remembered filter, which must not hide a patient who needs a clinician. */
export function PatientPickerScreen({ navigation }: ScreenProps<'PatientPicker'>) {
  const { data: recentPatients = [], dataUpdatedAt: recentUpdatedAt } = useRecentPatients();
  const { text, setText, search, query, isSearching, isSavedList, hasNoPatients } = usePatientSearch();

  const selectPatient = useCallback(
    (patientId: string) => navigation.replace('RequestClinician', { patientId }),
    [navigation],
  );
  const recentSection = !search && recentPatients.length > 0 && (
    <>
      <GroupLabel title={translate('patients.picker.recent')} />
      <ListCard>
        {recentPatients.map((patient) => (
          <PatientRow
            key={patient.id}
            patient={patient}
            receivedAtMs={recentUpdatedAt}
            onSelect={selectPatient}
          />
        ))}
      </ListCard>
      <GroupLabel title={translate('patients.picker.all')} />
    </>
  );

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader
            title={translate('chart.actions.requestClinician')}
            subtitle={translate('patients.picker.subtitle')}
            trailing={isSearching && <SearchIndicator />}
          />
          {!hasNoPatients && (
            <SearchInput
              label={translate('patients.search')}
              placeholder={translate('patients.searchPlaceholder')}
              text={text}
              onChange={setText}
            />
          )}
        </>
      }
    >
      <PagedList
        query={query}
        scrollResetKey={search}
        header={
          <>
            <StaleDataBanner isPrimary />
            {recentSection}
          </>
        }
        emptyState={hasNoPatients ? <NoPatientsCard /> : <NoMatchCard isSavedList={isSavedList} />}
        renderRow={(patient) => (
          <PatientRow patient={patient} receivedAtMs={query.dataUpdatedAt} onSelect={selectPatient} />
        )}
      />
    </ScreenFrame>
  );
}
