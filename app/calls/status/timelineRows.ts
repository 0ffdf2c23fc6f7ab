import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/colors';
import type { CallEvent, CallRequest } from '@/lib/api/types';
import { getCallStage } from '@/lib/calls/callStage';
import { formatPhoneNumber, formatUserName, joinDetails } from '@/lib/format/text';
import { formatTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

export interface TimelineRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  time: string;
  isCurrent?: boolean;
}

const EVENT_STYLES: Record<CallEvent['type'], { icon: IconName; tone: Tone }> = {
  requested: { icon: 'check', tone: 'primary' },
  offered: { icon: 'phone', tone: 'neutral' },
  skipped: { icon: 'user-x', tone: 'neutral' },
  declined: { icon: 'phone-off', tone: 'neutral' },
  offer_timed_out: { icon: 'phone-missed', tone: 'neutral' },
  offer_withdrawn: { icon: 'phone-missed', tone: 'neutral' },
  queue_closed: { icon: 'moon', tone: 'neutral' },
  escalated: { icon: 'corner-down-right', tone: 'warning' },
  dialed: { icon: 'phone-outgoing', tone: 'primary' },
  phone_unanswered: { icon: 'phone-missed', tone: 'neutral' },
  accepted: { icon: 'user-check', tone: 'primary' },
  returned_to_queue: { icon: 'rotate-ccw', tone: 'warning' },
  connected: { icon: 'video', tone: 'primary' },
  disconnected: { icon: 'wifi-off', tone: 'warning' },
  reconnected: { icon: 'wifi', tone: 'primary' },
  completed: { icon: 'check', tone: 'primary' },
  missed: { icon: 'alert-triangle', tone: 'critical' },
  cancelled: { icon: 'x', tone: 'neutral' },
};

const OFFER_OUTCOMES: CallEvent['type'][] = ['declined', 'offer_timed_out', 'offer_withdrawn', 'accepted'];

/** The queue's name or the telephone number of an escalation step. */
export function formatStepTarget({ queueName, phone }: Pick<CallEvent, 'queueName' | 'phone'>): string {
  return phone ? formatPhoneNumber(phone) : (queueName ?? '');
}

function describeEvent(event: CallEvent, callRequest: CallRequest): { title: string; detail: string } {
  const { type, user, reason } = event;
  const userName = user && formatUserName(user);
  const target = formatStepTarget(event);
  const title = translate(`calls.events.${type}`, { target });
  switch (type) {
    case 'requested': {
      const isSiteCall = callRequest.direction === 'clinician_to_site';
      return { title: isSiteCall ? translate('calls.events.siteCalled') : title, detail: callRequest.reason };
    }
    case 'skipped': {
      const { state } = callRequest.facility;
      return {
        title,
        detail: joinDetails(userName, reason && translate(`calls.skipReasons.${reason}`, { state })),
      };
    }
    case 'escalated':
      return { title, detail: '' };
    default:
      return { title, detail: userName ?? target };
  }
}

function getRingingRow(callRequest: CallRequest): TimelineRow {
  const { offeredToUser, facility } = callRequest;
  return {
    id: 'ringing',
    icon: 'phone-call',
    tone: 'primary',
    title: translate('calls.events.ringing'),
    detail: offeredToUser ? formatUserName(offeredToUser) : facility.name,
    time: translate('common.time.now'),
    isCurrent: true,
  };
}

/** Oldest first. An offer and its outcome share one row. */
export function getTimelineRows(callRequest: CallRequest): TimelineRow[] {
  const { timeline } = callRequest;
  const stage = getCallStage(callRequest);
  const isRinging = stage === 'ringing' || stage === 'ringing_site';
  const hasOutcome = (index: number) =>
    timeline.slice(index).some(({ type }) => OFFER_OUTCOMES.includes(type));

  const rows = timeline
    .filter(({ type }, index) => type !== 'offered' || !(isRinging || hasOutcome(index)))
    .map((event) => ({
      id: event.id,
      time: formatTime(event.at),
      ...EVENT_STYLES[event.type],
      ...describeEvent(event, callRequest),
    }));
  return isRinging ? [...rows, getRingingRow(callRequest)] : rows;
}
