import { DialButton } from '@/app/calls/DialButton';
import { useServerNow } from '@/app/calls/useServerNow';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import type { CallRequest } from '@/lib/api/types';
import type { CallFailureReason, CallState } from '@/lib/calls/callSession';
import { formatUserName } from '@/lib/format/text';
import { formatDuration } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { CallNotice } from './CallNotice';
import { MicrophoneDenied } from './MicrophoneDenied';
import { useCounterpart } from './useCounterpart';

const FAILURE_ICONS: Record<Exclude<CallFailureReason, 'microphone_denied'>, IconName> = {
  microphone_unavailable: 'mic-off',
  offline: 'wifi-off',
  connection_failed: 'video-off',
  joined_elsewhere: 'smartphone',
};

interface CallStateNoticeProps {
  callRequest: CallRequest;
  state: CallState;
  onRetry: () => void;
}

/** Explains why the other participant's video is not on screen. */
export function CallStateNotice({ callRequest, state, onRetry }: CallStateNoticeProps) {
  const { user, phoneNumber } = useCounterpart(callRequest);
  const name = user ? formatUserName(user) : callRequest.facility.name;
  const phoneButton = phoneNumber && <DialButton variant="secondary" phoneNumber={phoneNumber} />;

  switch (state.status) {
    case 'idle':
    case 'starting':
    case 'connecting':
      return <ConnectingNotice />;
    case 'waiting':
      return (
        <CallNotice
          avatarName={user?.name}
          title={translate('visit.waiting.title', { name })}
          message={translate('visit.waiting.message')}
        />
      );
    case 'connected':
      return <CallNotice avatarName={user?.name} title={name} message={translate('visit.audioOnly')} />;
    case 'reconnecting':
      return (
        <CallNotice
          title={translate('visit.reconnecting.title')}
          message={<RejoinCountdown deadlineAt={callRequest.rejoinDeadlineAt} />}
        >
          {phoneButton}
        </CallNotice>
      );
    case 'failed':
      if (state.reason === 'microphone_denied') {
        return <MicrophoneDenied onRetry={onRetry}>{phoneButton}</MicrophoneDenied>;
      }
      return (
        <CallNotice
          icon={FAILURE_ICONS[state.reason]}
          title={translate(`visit.failures.${state.reason}.title`)}
          message={translate(`visit.failures.${state.reason}.message`)}
        >
          <Button icon="refresh-cw" label={translate('common.retry')} onPress={onRetry} />
          {phoneButton}
        </CallNotice>
      );
  }
}

export function ConnectingNotice() {
  return (
    <CallNotice title={translate('visit.connecting.title')} message={translate('visit.connecting.message')} />
  );
}

function RejoinCountdown({ deadlineAt }: { deadlineAt: string | null }) {
  const nowMs = useServerNow();
  // The side that is offline cannot fetch the deadline.
  if (!deadlineAt) return translate('visit.reconnecting.message');
  return translate('visit.reconnecting.countdown', {
    duration: formatDuration(Date.parse(deadlineAt) - nowMs),
  });
}
