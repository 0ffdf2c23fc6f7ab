export const CALL_EVENT_TYPES = [
  'requested',
  'offered',
  'skipped',
  'declined',
  'offer_timed_out',
  'offer_withdrawn',
  'queue_closed',
  'escalated',
  'dialed',
  'phone_unanswered',
  'accepted',
  'returned_to_queue',
  'connected',
  'disconnected',
  'reconnected',
  'completed',
  'missed',
  'cancelled',
] as const;

export const SKIP_REASONS = [
  'inactive',
  'not_licensed',
  'offline',
  'busy',
  'in_another_call',
  'unreachable',
] as const;

export type CallEventType = (typeof CALL_EVENT_TYPES)[number];
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface TimelineEvent {
  callId: string;
  type: CallEventType;
  userId?: string | null;
  queueId?: string | null;
  phone?: string | null;
  reason?: SkipReason;
}
