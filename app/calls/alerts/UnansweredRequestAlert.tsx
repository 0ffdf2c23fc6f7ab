import { useEffect, useEffectEvent } from 'react';

import { useLockControls } from '@/app/lock/LockControlsContext';
import { Button } from '@/components/Button';
import { useIsLocked } from '@/context/LockContext';
import type { CallRequest } from '@/lib/api/types';
import { describeCallStatus, formatCallHeadline } from '@/lib/calls/describeCallStatus';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatListName } from '@/lib/patients/formatPatient';

import { openCallStatus, useViewedRequestId } from '../callNavigation';
import { EmergencyBanner } from '../EmergencyBanner';
import { NoticeSheet } from '../NoticeSheet';
import { TelephoneStepActions } from '../TelephoneStepActions';
import { useRinger } from './useRinger';

const SHEET_RING_DURATION_MS = 30_000;
const STATUS_SCREEN_RING_DURATION_MS = 4_000;

interface UnansweredRequestAlertProps {
  callRequest: CallRequest;
  onClose: () => void;
}

/** Tells the requester that their request was missed, or that it now needs a telephone call. */
export function UnansweredRequestAlert(props: UnansweredRequestAlertProps) {
  const isLocked = useIsLocked();
  const isViewed = useViewedRequestId() === props.callRequest.id && !isLocked;
  return isViewed ? <StatusScreenRing {...props} /> : <UnansweredRequestSheet {...props} />;
}

/** The status screen already says what happened, but its user may be looking at the patient. */
function StatusScreenRing({ onClose }: UnansweredRequestAlertProps) {
  useRinger();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const timer = setTimeout(() => close(), STATUS_SCREEN_RING_DURATION_MS);
    return () => {
      clearTimeout(timer);
      close();
    };
  }, []);
  return null;
}

function UnansweredRequestSheet({ callRequest, onClose }: UnansweredRequestAlertProps) {
  const { runWhenUnlocked } = useLockControls();
  const isLocked = useIsLocked();
  const { id, reason, urgency, direction } = callRequest;
  const patient = isLocked ? null : callRequest.patient;
  const { icon, tone } = describeCallStatus(callRequest);
  useRinger(SHEET_RING_DURATION_MS);

  function viewRequest() {
    onClose();
    runWhenUnlocked({ callRequestId: id, purpose: 'view', run: () => openCallStatus(id) });
  }

  return (
    <NoticeSheet
      icon={icon}
      tone={tone}
      title={formatCallHeadline(callRequest)}
      detail={
        isLocked
          ? translate('lock.calls.unlockToView')
          : joinDetails(patient && formatListName(patient), reason)
      }
      onClose={onClose}
    >
      {direction === 'site_to_clinician' && <EmergencyBanner urgency={urgency} patient={patient} />}
      {callRequest.phoneNumber && !isLocked ? (
        <TelephoneStepActions callRequest={callRequest} onDial={viewRequest} />
      ) : (
        <Button label={translate('calls.actions.viewRequest')} onPress={viewRequest} />
      )}
      <Button variant="secondary" label={translate('common.notNow')} onPress={onClose} />
    </NoticeSheet>
  );
}
