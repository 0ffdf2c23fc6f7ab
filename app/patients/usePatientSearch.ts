import { useState } from 'react';

import { NO_PATIENT_FILTER, type PatientFilter } from '@/store/patientFilterSlice';

import { usePatients } from './queries';

export function usePatientSearch({ facilityId, unit }: PatientFilter = NO_PATIENT_FILTER) {
  const [text, setText] = useState('');
  const search = text.trim();
  const { query, isSearching, isSavedList } = usePatients({
    search,
    facilityId: facilityId ?? undefined,
    unit: unit ?? undefined,
  });
  const isCompleteList = !search && !facilityId && !isSearching;

  return {
    text,
    setText,
    query,
    search,
    isSearching,
    isSavedList,
    hasNoPatients: isCompleteList && query.data?.length === 0,
  };
}
