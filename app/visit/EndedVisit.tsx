import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { formatDuration } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { CallNotice } from './CallNotice';
import { getRoutesAfterVisit } from './getRoutesAfterVisit';

const NOTICE_DURATION_MS = 1_500;

function describeEnd({ startedAt, endedAt, endReason }: CallRequest): string {
  if (endReason === 'connection_lost') return translate('visit.ended.connectionLost');
  if (!startedAt || !endedAt) return translate('visit.ended.notConnected');
  return translate('visit.ended.duration', {
    duration: formatDuration(Date.parse(endedAt) - Date.parse(startedAt)),
  });
}

/** Says briefly that the call is over, then takes the room off the stack. */
export function EndedVisit({ callRequest }: { callRequest: CallRequest }) {
  const navigation = useNavigation<ScreenProps<'VisitRoom'>['navigation']>();
  const { key: roomKey } = useRoute();
  const { role } = useCurrentUser();

  const leaveRoom = useEffectEvent(() => {
    const { id: callRequestId, status, encounterId } = callRequest;
    const destination =
      role === 'clinician' && status === 'completed' && encounterId
        ? { name: 'Encounter', params: { encounterId } }
        : { name: 'CallStatus', params: { callRequestId } };
    const routes = getRoutesAfterVisit(navigation.getState().routes, roomKey, destination);
    navigation.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  });

  useEffect(() => {
    const timer = setTimeout(() => leaveRoom(), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <CallNotice icon="phone-off" title={translate('visit.ended.title')} message={describeEnd(callRequest)} />
  );
}
