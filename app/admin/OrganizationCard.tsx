import { StyleSheet, View } from 'react-native';

import { useQueues } from '@/app/calls/queries';
import { useFacilities, useOrganization } from '@/app/organization/queries';
import { HeroCard } from '@/components/HeroCard';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';

import { useClinicians } from './queries';

function Statistic({ label, value = '–' }: { label: string; value: string | number | undefined }) {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={styles.statistic}>
      <Text variant="heading" isTabular>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function OrganizationCard() {
  const organization = useOrganization().data;
  const facilities = useFacilities().data;
  const activeClinicians = useClinicians().data?.filter(({ active }) => active);
  const queues = useQueues().data;
  const openQueueRatio =
    queues &&
    translate('admin.openQueueRatio', {
      openCount: queues.filter(({ isOpen }) => isOpen).length,
      count: queues.length,
    });

  return (
    <HeroCard>
      {organization && <Text variant="subheading">{organization.name}</Text>}
      <Row isWrapping gap={16}>
        <Statistic label={translate('admin.stats.facilities')} value={facilities?.length} />
        <Statistic label={translate('admin.stats.clinicians')} value={activeClinicians?.length} />
        <Statistic label={translate('admin.stats.openQueues')} value={openQueueRatio} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
