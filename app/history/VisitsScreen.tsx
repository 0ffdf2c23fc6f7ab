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
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { describeCallStatus } from '@/lib/calls/describeCallStatus';
import { formatUserName, joinDetails } from '@/lib/format/text';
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
  const user = useCurrentUser();
  const { id, patient, facility, reason, createdAt, requester, acceptedByUser } = callRequest;
  const counterpart = requester.id === user.id ? acceptedByUser : requester;
  const details = joinDetails(formatDateTime(createdAt), counterpart && formatUserName(counterpart));
  const { label, tone, icon } = describeCallStatus(callRequest);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={patient ? formatListName(patient) : facility.name}
      titleTag={<Tag tone={tone} label={label} />}
      subtitle={reason ? `${reason}\n${details}` : details}
      trailing={false}
      onPress={() => navigation.navigate('CallStatus', { callRequestId: id })}
    />
  );
}
