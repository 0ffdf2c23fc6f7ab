import type { URGENCIES } from '@tendline/clinical-rules';
import { z } from 'zod';

export const CALL_STATUSES = [
  'queued',
  'ringing',
  'accepted',
  'in_call',
  'completed',
  'missed',
  'cancelled',
] as const;
export const CALL_DIRECTIONS = ['site_to_clinician', 'clinician_to_site'] as const;
export const COMPLETION_REASONS = [
  'ended_by_participant',
  'ended_before_connect',
  'connection_lost',
  'reached_by_phone',
] as const;
export const MISS_REASONS = [
  'no_answer',
  'no_one_available',
  'declined',
  'queue_closed',
  'not_joined',
  'phone_not_dialed',
  'phone_not_reached',
  'phone_outcome_unknown',
] as const;

export type CallStatus = (typeof CALL_STATUSES)[number];
export type CallDirection = (typeof CALL_DIRECTIONS)[number];
export type CompletionReason = (typeof COMPLETION_REASONS)[number];
export type MissReason = (typeof MISS_REASONS)[number];
export type Urgency = (typeof URGENCIES)[number];

// Phases and routes are stored as JSON, so their times are epoch milliseconds and they are parsed on load.
const epochMs = z.number();
const userIds = z.array(z.string());

export const callPhaseSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('waiting') }),
  z.object({ name: z.literal('offered'), clinicianId: z.string(), startedAtMs: epochMs }),
  z.object({ name: z.literal('ringing_site'), startedAtMs: epochMs, declinedIds: userIds }),
  z.object({ name: z.literal('awaiting_dial'), phone: z.string() }),
  z.object({ name: z.literal('dialed'), phone: z.string(), dialedAtMs: epochMs }),
  z.object({ name: z.literal('accepted'), presentIds: userIds, joinDeadlineMs: epochMs }),
  z.object({ name: z.literal('in_call'), presentIds: userIds, rejoinDeadlineMs: epochMs.nullable() }),
  z.object({ name: z.literal('completed'), reason: z.enum(COMPLETION_REASONS) }),
  z.object({ name: z.literal('missed'), reason: z.enum(MISS_REASONS), acknowledgedAtMs: epochMs.nullable() }),
  z.object({ name: z.literal('cancelled') }),
]);

export const escalationStepSchema = z.union([
  z.object({ afterSec: z.number(), toQueueId: z.string(), toPhone: z.null() }),
  z.object({ afterSec: z.number(), toQueueId: z.null(), toPhone: z.string() }),
]);

export const callRouteSchema = z.object({
  /** The original queue's steps when the request was made. `steps[level]` is the pending one. */
  steps: z.array(escalationStepSchema),
  level: z.number(),
  /** The queue that holds the request, or held it last before a telephone step. Null in a call to a site. */
  queueId: z.string().nullable(),
  levelEnteredAtMs: epochMs,
  levelOfferedIds: userIds,
  levelSkippedIds: userIds,
  hasReturnedToLevel: z.boolean(),
  declinedIds: userIds,
  /** Members whose offer ended without a visit, least recent first. */
  unansweredIds: userIds,
});

export type CallPhase = z.infer<typeof callPhaseSchema>;
export type PhaseName = CallPhase['name'];
export type EscalationStep = z.infer<typeof escalationStepSchema>;
export type CallRoute = z.infer<typeof callRouteSchema>;

export interface CallDetails {
  id: string;
  direction: CallDirection;
  urgency: Urgency;
  requesterId: string;
  facilityId: string;
  facilityState: string;
}

export interface RoutedCall extends CallDetails {
  phase: CallPhase;
  route: CallRoute;
  acceptedById: string | null;
  createdAtMs: number;
  acceptedAtMs: number | null;
  startedAtMs: number | null;
  endedAtMs: number | null;
}

export const STATUS_BY_PHASE: Record<PhaseName, CallStatus> = {
  waiting: 'queued',
  offered: 'ringing',
  ringing_site: 'ringing',
  awaiting_dial: 'queued',
  dialed: 'ringing',
  accepted: 'accepted',
  in_call: 'in_call',
  completed: 'completed',
  missed: 'missed',
  cancelled: 'cancelled',
};

export const LEGAL_TRANSITIONS: Record<PhaseName, PhaseName[]> = {
  waiting: ['waiting', 'offered', 'ringing_site', 'awaiting_dial', 'accepted', 'missed', 'cancelled'],
  offered: ['waiting', 'accepted', 'cancelled'],
  ringing_site: ['accepted', 'missed', 'cancelled'],
  awaiting_dial: ['dialed', 'waiting', 'awaiting_dial', 'missed', 'cancelled'],
  dialed: ['completed', 'waiting', 'awaiting_dial', 'missed', 'cancelled'],
  accepted: ['in_call', 'waiting', 'completed', 'missed'],
  in_call: ['completed'],
  completed: [],
  missed: [],
  cancelled: [],
};

export function isFinalPhase(phase: CallPhase): boolean {
  return LEGAL_TRANSITIONS[phase.name].length === 0;
}

export function hasOpenRoom(call: RoutedCall): boolean {
  return call.phase.name === 'accepted' || call.phase.name === 'in_call';
}

export function getOfferHolderId(call: RoutedCall): string | null {
  return call.phase.name === 'offered' ? call.phase.clinicianId : null;
}

/** The clinician who made or accepted `call`. */
export function getClinicianId(call: RoutedCall): string | null {
  return call.direction === 'clinician_to_site' ? call.requesterId : call.acceptedById;
}

/** The users whom `call` keeps from taking another call. An offer does not: taking a call withdraws it. */
export function getOccupiedUserIds(call: RoutedCall): string[] {
  if (call.phase.name === 'ringing_site') return [call.requesterId];
  return hasOpenRoom(call) && call.acceptedById !== null ? [call.requesterId, call.acceptedById] : [];
}

export function getStepQueueIds(steps: EscalationStep[]): string[] {
  return steps.map((step) => step.toQueueId).filter((queueId) => queueId !== null);
}
