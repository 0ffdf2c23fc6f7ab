import { useNavigation } from '@react-navigation/native';

import { useCallHistory } from '@/app/calls/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StateCard } from '@/components/StateCard';
import { TabHeader } from '@/components/TabHeader';
import { Tag } from '@/components/Tag';
import type { CallRequest } from '@/lib/api/types';
import { describeCallStatus } from '@/lib/calls/describeCallStatus';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { formatListName } from '@/lib/patients/formatPatient';

export function VisitsScreen() {
  return (
    <ScreenFrame header={<TabHeader title={translate('common.tabs.Visits')} />}>
      <PagedList
        query={useCallHistory()}
        header={<ReadOnlyBanner />}
        renderRow={(callRequest) => <VisitRow callRequest={callRequest} />}
        emptyState={
          <StateCard
            icon="video"
            title={translate('history.emptyTitle')}
            message={translate('history.emptyMessage')}
          />
        }
      />
    </ScreenFrame>
  );
}

function VisitRow({ callRequest }: { callRequest: CallRequest }) {
  const navigation = useNavigation();
  const { id, patient, facility, reason, createdAt } = callRequest;
  const { label, tone, icon } = describeCallStatus(callRequest);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={patient ? formatListName(patient) : facility.name}
      subtitle={joinDetails(formatDateTime(createdAt), reason)}
      trailing={<Tag tone={tone} label={label} />}
      onPress={() => navigation.navigate('CallStatus', { callRequestId: id })}
    />
  );
}
