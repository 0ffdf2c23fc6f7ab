import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useColors } from '@/hooks/useColors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { Facility } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { getStateName } from '@/lib/queues/states';

interface FacilityFieldProps {
  facilities: Facility[];
  selectedId: string | undefined;
  error?: string;
  onSelect: (facilityId: string) => void;
}

/** A facility in a state where the clinician has no license is listed with that reason, and cannot be picked. */
export function FacilityField({ facilities, selectedId, error, onSelect }: FacilityFieldProps) {
  const colors = useColors();
  const { licensedStates } = useCurrentUser();
  return (
    <Field label={translate('calls.facility.facility')} error={error}>
      <ListCard>
        {facilities.map(({ id, name, state }) => {
          const isSelected = id === selectedId;
          return licensedStates.includes(state) ? (
            <ListRow
              key={id}
              role="radio"
              aria-checked={isSelected}
              title={name}
              subtitle={translate('calls.facility.licensed', { state: getStateName(state) })}
              isSelected={isSelected}
              leading={<IconTile icon="home" isFilled={isSelected} />}
              trailing={<Icon name={isSelected ? 'check-circle' : 'circle'} color={colors.primary} />}
              onPress={() => onSelect(id)}
            />
          ) : (
            <ListRow
              key={id}
              accessible
              title={name}
              subtitle={translate('calls.facility.notLicensed', { state: getStateName(state) })}
              leading={<IconTile icon="lock" tone="neutral" />}
            />
          );
        })}
      </ListCard>
    </Field>
  );
}
