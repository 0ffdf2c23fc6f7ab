import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipScroller } from '@/components/ChipScroller';
import { OptionSheet } from '@/components/form/OptionSheet';
import { translate } from '@/lib/i18n';
import { NO_PATIENT_FILTER } from '@/store/patientFilterSlice';

import { usePatientFilter } from './usePatientFilter';

export function FilterChips() {
  const { facilities, facility, filter, setFilter } = usePatientFilter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasFacilityChoice = facilities.length > 1;
  if (!hasFacilityChoice && !facility?.units.length) return null;

  const facilityTitle = translate('patients.fields.facilityId');
  const facilityLabel = facility?.name ?? translate('patients.allFacilities');
  const filterWithoutUnit = hasFacilityChoice ? { ...filter, unit: null } : NO_PATIENT_FILTER;

  return (
    <>
      <ChipScroller>
        {hasFacilityChoice ? (
          <Chip
            role="button"
            label={facilityLabel}
            accessibilityLabel={`${facilityTitle}, ${facilityLabel}`}
            trailingIcon="chevron-down"
            isSelected={facility !== undefined}
            onPress={() => setIsPickerOpen(true)}
          />
        ) : (
          <Chip
            role="checkbox"
            label={translate('patients.allUnits')}
            isSelected={filter.unit === null}
            onPress={() => setFilter(filterWithoutUnit)}
          />
        )}
        {facility?.units.map((unit) => (
          <Chip
            key={unit}
            role="checkbox"
            label={unit}
            isSelected={unit === filter.unit}
            onPress={() =>
              setFilter(unit === filter.unit ? filterWithoutUnit : { facilityId: facility.id, unit })
            }
          />
        ))}
      </ChipScroller>
      {isPickerOpen && (
        <OptionSheet
          title={facilityTitle}
          options={[
            { value: null, label: translate('patients.allFacilities') },
            ...facilities.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={filter.facilityId}
          onSelect={(facilityId) => setFilter({ facilityId, unit: null })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
