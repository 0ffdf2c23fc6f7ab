import { useNavigation } from '@react-navigation/native';

import { useQueues } from '@/app/calls/queries';
import { useFacilities } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { useAppSelector } from '@/store';

import { GreetingCard } from './GreetingCard';

/** How many clinicians can answer the facility that the user works in: the one that their patient list shows. */
function useSiteSummary(): string {
  const filteredFacilityId = useAppSelector((state) => state.patientFilter.facilityId);
  const facilities = useFacilities().data;
  const facility = facilities?.find(({ id }) => id === filteredFacilityId) ?? facilities?.[0];
  const queues = useQueues(facility?.id);
  const queue = queues.isError ? undefined : queues.data?.find(({ id }) => id === facility?.defaultQueueId);
  return joinDetails(
    facility?.name,
    queue && translate('home.availableCount', { count: queue.availableCount }),
  );
}

export function SiteGreeting() {
  const navigation = useNavigation();
  return (
    <GreetingCard summary={useSiteSummary()}>
      <Button
        icon="video"
        label={translate('home.requestClinician')}
        onPress={() => navigation.navigate('PatientPicker')}
      />
    </GreetingCard>
  );
}
