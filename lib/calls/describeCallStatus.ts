import type { Tone } from '@/constants/colors';
import type { CallRequest, UserSummary } from '@/lib/api/types';
import { formatPhoneNumber, formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { getCallStage, type CallStage } from './callStage';

const STAGE_STYLES = {
  queued: { tone: 'info', icon: 'clock' },
  ringing: { tone: 'info', icon: 'phone-call' },
  ringing_site: { tone: 'info', icon: 'phone-outgoing' },
  awaiting_dial: { tone: 'warning', icon: 'phone' },
  dialed: { tone: 'warning', icon: 'phone-call' },
  accepted: { tone: 'primary', icon: 'video' },
  in_call: { tone: 'primary', icon: 'video' },
  completed: { tone: 'primary', icon: 'check' },
  missed: { tone: 'critical', icon: 'phone-missed' },
  cancelled: { tone: 'neutral', icon: 'x' },
} as const satisfies Record<CallStage, { tone: Tone; icon: string }>;

/** A word or two, for a row or a tag. */
export function describeCallStatus(callRequest: CallRequest) {
  const stage = getCallStage(callRequest);
  return { label: translate(`calls.stages.${stage}`), ...STAGE_STYLES[stage] };
}

function formatParticipant(user: UserSummary | null): string {
  return user ? formatUserName(user) : translate('calls.aClinician');
}

/** One sentence that says where the request stands, such as "Ringing Priya Nair, NP". */
export function formatCallHeadline(callRequest: CallRequest): string {
  const { direction, endReason, facility, offeredToUser, acceptedByUser, phoneNumber } = callRequest;
  const stage = getCallStage(callRequest);
  const facilityName = facility.name;
  if (stage === 'missed' && direction === 'clinician_to_site') {
    return translate('calls.headlines.siteMissed', { facilityName });
  }
  if (endReason === 'reached_by_phone') return translate('calls.headlines.reachedByPhone');
  if (endReason === 'ended_before_connect') return translate('calls.headlines.endedBeforeConnect');
  return translate(`calls.headlines.${stage}`, {
    facilityName,
    name: formatParticipant(acceptedByUser ?? offeredToUser),
    phoneNumber: formatPhoneNumber(phoneNumber ?? ''),
  });
}

/** Why the request ended, where the headline leaves that open. */
export function formatEndReason({ endReason }: CallRequest): string | null {
  switch (endReason) {
    case null:
    case 'cancelled':
    case 'ended_by_participant':
    case 'ended_before_connect':
    case 'reached_by_phone':
      return null;
    default:
      return translate(`calls.endReasons.${endReason}`);
  }
}

/** "Maple Grove, OH" */
export function formatFacility({ facility }: CallRequest): string {
  return `${facility.name}, ${facility.state}`;
}
