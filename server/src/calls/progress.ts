import { formatInstant } from '../routing/callRows';
import { getOfferHolderId, hasOpenRoom, STATUS_BY_PHASE, type RoutedCall } from '../routing/callState';
import { getPhaseDeadlineMs, getStepDeadlineMs } from '../routing/deadlines';
import type { CallRequest } from './schemas';

export type QueueNames = Record<string, string>;

function getNextStep(call: RoutedCall, queueNames: QueueNames): CallRequest['nextStep'] {
  const step = call.route.steps[call.route.level];
  const at = formatInstant(call.phase.name === 'dialed' ? getPhaseDeadlineMs(call) : getStepDeadlineMs(call));
  if (!step || at === null || hasOpenRoom(call) || call.endedAtMs !== null) return null;
  return { at, queueName: queueNames[step.toQueueId ?? ''] ?? null, phone: step.toPhone };
}

function getEndReason({ phase }: RoutedCall): CallRequest['endReason'] {
  if (phase.name === 'cancelled') return 'cancelled';
  return 'reason' in phase ? phase.reason : null;
}

/** The fields of a CallRequest that follow from its routing state. */
export function describeProgress(call: RoutedCall, queueNames: QueueNames) {
  const { phase, route } = call;
  const deadlineAt = formatInstant(getPhaseDeadlineMs(call));
  const isTelephoneLevel = Boolean(route.steps[route.level - 1]?.toPhone);
  return {
    status: STATUS_BY_PHASE[phase.name],
    channel: isTelephoneLevel ? 'phone' : 'video',
    queueId: route.queueId,
    queueName: queueNames[route.queueId ?? ''] ?? null,
    offeredTo: getOfferHolderId(call),
    offerStartedAt: 'startedAtMs' in phase ? formatInstant(phase.startedAtMs) : null,
    offerExpiresAt: 'startedAtMs' in phase ? deadlineAt : null,
    escalationLevel: route.level,
    nextStep: getNextStep(call, queueNames),
    phoneNumber: 'phone' in phase ? phase.phone : null,
    dialedAt: phase.name === 'dialed' ? formatInstant(phase.dialedAtMs) : null,
    rejoinDeadlineAt: hasOpenRoom(call) ? deadlineAt : null,
    endReason: getEndReason(call),
    acknowledgedAt: phase.name === 'missed' ? formatInstant(phase.acknowledgedAtMs) : null,
  } satisfies Partial<CallRequest>;
}
