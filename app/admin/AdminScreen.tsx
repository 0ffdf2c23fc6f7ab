import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { useQueues } from '@/app/calls/queries';
import { LockSettingsRow } from '@/app/lock/LockSettingsRow';
import { useFacilities } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { GroupLabel } from '@/components/GroupLabel';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StateCard } from '@/components/StateCard';
import { TabHeader } from '@/components/TabHeader';
import { Tag } from '@/components/Tag';
import { translate } from '@/lib/i18n';
import { getGapLabels } from '@/lib/queues/coverage';

import { FacilityCoverageRow } from './FacilityCoverageRow';
import { OrganizationCard } from './OrganizationCard';
import { FormBuilderRow } from './templates/FormBuilderRow';

function QueuesRow() {
  const navigation = useNavigation();
  const queues = useQueues().data;
  const gapCount = queues?.flatMap(({ coverage }) => getGapLabels(coverage)).length ?? 0;
  return (
    <ListRow
      leading={<IconTile icon="git-merge" />}
      title={translate('queues.title')}
      subtitle={queues && translate('queues.count', { count: queues.length })}
      trailing={
        gapCount > 0 ? (
          <Tag tone="warning" label={translate('queues.coverage.gaps', { count: gapCount })} />
        ) : null
      }
      onPress={() => navigation.navigate('QueueList')}
    />
  );
}

export function AdminScreen() {
  const queryClient = useQueryClient();
  const facilitiesQuery = useFacilities();
  return (
    <ScreenFrame header={<TabHeader title={translate('common.tabs.Admin')} />}>
      <PagedList
        // The header and the rows have queries of their own, which a pull must refresh too.
        query={{ ...facilitiesQuery, refetch: () => queryClient.invalidateQueries() }}
        header={
          <>
            <ReadOnlyBanner />
            <OrganizationCard />
            <GroupLabel title={translate('admin.careDelivery')} />
            <ListCard>
              <QueuesRow />
              <FormBuilderRow />
            </ListCard>
            <GroupLabel title={translate('admin.organization')} />
            <ListCard>
              <LockSettingsRow />
            </ListCard>
            <GroupLabel title={translate('admin.coverageNow')} />
          </>
        }
        renderRow={(facility) => <FacilityCoverageRow facility={facility} />}
        emptyState={
          <StateCard
            icon="map-pin"
            title={translate('admin.noFacilitiesTitle')}
            message={translate('admin.noFacilitiesMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}
