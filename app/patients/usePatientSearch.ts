import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { NO_PATIENT_FILTER, type PatientFilter } from '@/store/patientFilterSlice';

import { usePatients } from './queries';

const SEARCH_DEBOUNCE_MS = 200;

export function usePatientSearch({ facilityId, unit }: PatientFilter = NO_PATIENT_FILTER) {
  const [text, setText] = useState('');
  const [search] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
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
