import uniq from 'lodash/uniq';
import { useController } from 'react-hook-form';

import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Facility } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { FieldRow, fieldRowStyles } from './FieldRow';
import { CODE_INPUT_PROPS } from './inputProps';
import { usePatientFormContext } from './usePatientForm';

export function LocationFields({ facilities }: { facilities: Facility[] }) {
  const user = useCurrentUser();
  const { control } = usePatientFormContext();
  const { field: facilityField, fieldState: facilityState } = useController({ control, name: 'facilityId' });
  const { field: unitField } = useController({ control, name: 'unit' });
  const facilityUnits = facilities.find(({ id }) => id === facilityField.value)?.units ?? [];
  // A patient can be in a unit that the facility no longer lists.
  const units = unitField.value ? uniq([...facilityUnits, unitField.value]) : facilityUnits;
  // Only an admin can move a patient to or from a facility that is not their own.
  const isOwnFacility = (id: string) => user.role === 'admin' || user.facilityIds.includes(id);
  const isFacilityLocked = Boolean(facilityField.value) && !isOwnFacility(facilityField.value);
  const facilityOptions = facilities
    .filter(({ id }) => isOwnFacility(id) || id === facilityField.value)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <>
      <SelectField
        label={translate('patients.fields.facilityId')}
        options={facilityOptions}
        isDisabled={isFacilityLocked}
        value={facilityField.value}
        error={facilityState.error?.message}
        onChange={(facilityId) => {
          if (facilityId !== facilityField.value) unitField.onChange(null);
          facilityField.onChange(facilityId);
        }}
      />
      <FieldRow>
        {units.length > 0 && (
          <SelectField
            isOptional
            label={translate('patients.fields.unit')}
            options={[
              { value: null, label: translate('patients.form.noUnit') },
              ...units.map((unit) => ({ value: unit, label: unit })),
            ]}
            value={unitField.value}
            onChange={unitField.onChange}
            style={fieldRowStyles.field}
          />
        )}
        <TextField
          {...CODE_INPUT_PROPS}
          isOptional
          control={control}
          name="room"
          label={translate('patients.fields.room')}
          style={fieldRowStyles.field}
        />
      </FieldRow>
    </>
  );
}
