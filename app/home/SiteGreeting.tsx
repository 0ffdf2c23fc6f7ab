import { useNavigation } from '@react-navigation/native';

import { useQueues } from '@/app/calls/queries';
import { useFacilities, useOrganization } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { GreetingCard } from './GreetingCard';

/** For a user of one facility, how many clinicians would answer it. Otherwise the organization's size. */
function useSiteSummary(): string {
  const organization = useOrganization().data;
  const facilities = useFacilities().data;
  const onlyFacility = facilities?.length === 1 ? facilities[0] : undefined;
  const queues = useQueues(onlyFacility?.id);

  if (!facilities) return '';
  if (!onlyFacility) {
    return joinDetails(organization?.name, translate('home.facilityCount', { count: facilities.length }));
  }
  const queue = queues.isError
    ? undefined
    : queues.data?.find(({ id }) => id === onlyFacility.defaultQueueId);
  return joinDetails(
    onlyFacility.name,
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
