import { useFacilities } from '@/app/organization/queries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch, useAppSelector } from '@/store';
import { setPatientFilter, type PatientFilter } from '@/store/patientFilterSlice';

/** The remembered filter, without a facility or unit that is no longer among the user's choices. */
export function usePatientFilter() {
  const dispatch = useAppDispatch();
  const { role, facilityIds } = useCurrentUser();
  const storedFilter = useAppSelector((state) => state.patientFilter);
  const facilitiesQuery = useFacilities();

  const facilities = (facilitiesQuery.data ?? []).filter(
    ({ id }) => role === 'admin' || facilityIds.includes(id),
  );
  const selectedFacility = facilities.find(({ id }) => id === storedFilter.facilityId);
  const validFilter: PatientFilter = {
    facilityId: selectedFacility?.id ?? null,
    unit: selectedFacility?.units.find((unit) => unit === storedFilter.unit) ?? null,
  };

  return {
    facilities,
    /** The selected facility, or the user's only one. */
    facility: facilities.length === 1 ? facilities[0] : selectedFacility,
    // Using the stored filter until the facilities load avoids a first, unfiltered list.
    filter: facilitiesQuery.isPending ? storedFilter : validFilter,
    setFilter: (filter: PatientFilter) => dispatch(setPatientFilter(filter)),
  };
}
