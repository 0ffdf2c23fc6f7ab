import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { isActionAllowed } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { EnterCallButton } from '../EnterCallButton';
import { MissedRequestActions } from '../MissedRequestActions';
import { TelephoneStepActions } from '../TelephoneStepActions';
import { useReplaceWithCallStatus } from '../useReplaceWithCallStatus';
import { CancelButton } from './CancelButton';

/** The footer of the status screen. */
export function StatusActions({ callRequest }: { callRequest: CallRequest }) {
  const navigation = useNavigation();
  const replaceWithCallStatus = useReplaceWithCallStatus();
  const { role } = useCurrentUser();
  const { allowedActions, facility, patient, reason, endedAt } = callRequest;

  if (isActionAllowed(callRequest, 'acknowledge')) {
    return <MissedRequestActions callRequest={callRequest} onRetried={replaceWithCallStatus} />;
  }
  if (allowedActions.length > 0) {
    return (
      <>
        <EnterCallButton callRequest={callRequest} />
        <TelephoneStepActions callRequest={callRequest} />
        {isActionAllowed(callRequest, 'cancel') && !callRequest.phoneNumber && (
          <CancelButton callRequest={callRequest} />
        )}
      </>
    );
  }
  if (role === 'clinician' && endedAt) {
    return (
      <Button
        icon="video"
        label={translate('calls.actions.callBack')}
        onPress={() =>
          navigation.navigate('CallFacility', { facilityId: facility.id, patientId: patient?.id, reason })
        }
      />
    );
  }
  return <Button variant="secondary" label={translate('common.done')} onPress={() => navigation.goBack()} />;
}
