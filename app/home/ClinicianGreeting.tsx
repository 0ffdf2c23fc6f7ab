import { useNavigation } from '@react-navigation/native';

import { useQueues, useSetAvailability } from '@/app/calls/queries';
import { useIsReadOnly } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { GreetingCard } from './GreetingCard';

const AVAILABILITIES = ['available', 'busy', 'offline'] as const;

export function ClinicianGreeting() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isReadOnly = useIsReadOnly();
  const setAvailability = useSetAvailability();
  const ownQueues = useQueues().data?.filter(({ memberIds }) => memberIds.includes(user.id));
  const summary = joinDetails(
    ownQueues && (ownQueues.map(({ name }) => name).join(', ') || translate('home.noQueue')),
    user.licensedStates.join(', ') || translate('home.noLicense'),
  );

  return (
    <GreetingCard summary={summary}>
      <SegmentedControl
        label={translate('home.availability')}
        options={AVAILABILITIES.map((value) => ({ value, label: translate(`common.availability.${value}`) }))}
        value={setAvailability.isPending ? setAvailability.variables : user.availability}
        isDisabled={isReadOnly}
        onChange={setAvailability.mutate}
      />
      <ErrorBanner error={setAvailability.error} />
      <Button
        variant="secondary"
        isCompact
        icon="phone-outgoing"
        label={translate('home.callFacility')}
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate('CallFacility', {})}
      />
    </GreetingCard>
  );
}
