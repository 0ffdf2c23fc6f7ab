import sortBy from 'lodash/sortBy';

import type { PatientSummary } from '@/lib/api/types';

import { CACHE_LIMITS } from './cachePolicy';

export interface WorkLocation {
  facilityId: string | null;
  unit: string | null;
}

interface ChartCandidates {
  patients: PatientSummary[];
  /** Newest first. They need not be among `patients`. */
  recentPatientIds: string[];
  location: WorkLocation;
}

/** The patients whose charts the device keeps, most needed first: the user's unit, recent ones, then the rest. */
export function selectChartPatientIds({ patients, recentPatientIds, location }: ChartCandidates): string[] {
  const isInFacility = ({ facilityId }: PatientSummary) => facilityId === location.facilityId;
  const currentPatients = patients.filter(({ status }) => status !== 'discharged' && status !== 'deceased');
  const unitPatients = currentPatients.filter(
    (patient) => location.unit !== null && isInFacility(patient) && patient.unit === location.unit,
  );
  const facilityFirst = sortBy(currentPatients, (patient) => !isInFacility(patient));

  const patientIds = new Set([
    ...unitPatients.map(({ id }) => id),
    ...recentPatientIds,
    ...facilityFirst.map(({ id }) => id),
  ]);
  return [...patientIds].slice(0, CACHE_LIMITS.chartCount);
}
