import { useNavigation } from '@react-navigation/native';

import { useQueues } from '@/app/calls/queries';
import { useFacilities } from '@/app/organization/queries';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import type { Facility } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { getStateName } from '@/lib/queues/states';

import { AvailableCountTag } from './AvailableCountTag';

/** Who would be rung if this facility asked for a clinician now. */
export function FacilityCoverageRow({ facility }: { facility: Facility }) {
  const navigation = useNavigation();
  // The count depends only on the state, so the facilities of one state share a query.
  const firstInState = useFacilities().data?.find(({ state }) => state === facility.state) ?? facility;
  const { data: queues, error } = useQueues(firstInState.id);
  const queue = queues?.find(({ id }) => id === facility.defaultQueueId);

  function renderStatus() {
    if (!facility.defaultQueueId) return <Tag tone="warning" label={translate('admin.noDefaultQueue')} />;
    // An old count would read as coverage that may no longer exist.
    if (error) return <Tag icon="help-circle" label={translate('admin.statusUnknown')} />;
    return queue && <AvailableCountTag queue={queue} />;
  }

  return (
    <ListRow
      leading={<IconTile icon="map-pin" />}
      title={facility.name}
      titleTag={renderStatus()}
      subtitle={joinDetails(getStateName(facility.state), queue?.name)}
      trailing={false}
      onPress={queue && (() => navigation.navigate('QueueEditor', { queueId: queue.id }))}
    />
  );
}
