import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PatientSummary } from '@/lib/api/types';

/** Null matches every patient. A unit is set only together with its facility. */
export interface PatientFilter {
  facilityId: string | null;
  unit: string | null;
}

export const NO_PATIENT_FILTER: PatientFilter = { facilityId: null, unit: null };

/** The patient list's filter, persisted because staff work in one unit for a whole shift. */
export const patientFilterSlice = createSlice({
  name: 'patientFilter',
  initialState: NO_PATIENT_FILTER,
  reducers: {
    setPatientFilter: (_filter, action: PayloadAction<PatientFilter>) => action.payload,
    /** Clears the part of the filter that would exclude a patient at this location. */
    includeLocation(filter, { payload }: PayloadAction<Pick<PatientSummary, 'facilityId' | 'unit'>>) {
      if (filter.facilityId !== payload.facilityId) return NO_PATIENT_FILTER;
      return filter.unit === payload.unit ? filter : { ...filter, unit: null };
    },
  },
});

export const { setPatientFilter, includeLocation } = patientFilterSlice.actions;
