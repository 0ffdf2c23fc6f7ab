import type { QueueHours } from '../queues/hours';
import {
  getClinicianId,
  isFinalPhase,
  LEGAL_TRANSITIONS,
  type CallPhase,
  type CompletionReason,
  type MissReason,
  type RoutedCall,
} from './callState';
import type { TimelineEvent } from './timeline';

export interface QueueMember {
  id: string;
  active: boolean;
  availability: 'available' | 'busy' | 'offline';
  licensedStates: string[];
  idleSinceMs: number;
  isReachable: boolean;
  /** In a call, or holding an offer, that is not among `RoutingState.calls`. */
  isEngagedElsewhere: boolean;
}

export interface RoutingQueue {
  hours: QueueHours | null;
  members: QueueMember[];
}

/** The part of one organization that a decision can depend on. */
export interface RoutingState {
  calls: RoutedCall[];
  queues: Map<string, RoutingQueue>;
  /** By facility ID: the reachable caregivers who are not in a call. */
  siteCaregiverIds: Map<string, string[]>;
}

/** The working copy of one decision. The rules mutate it; `decideRouting` never exposes its input to them. */
export interface RoutingPass extends RoutingState {
  nowMs: number;
  events: TimelineEvent[];
  /** Clinicians whose call ended in this pass, which restarts their idle time. */
  releasedIds: Set<string>;
}

export function getCurrentQueue(state: RoutingState, call: RoutedCall): RoutingQueue {
  const queue = call.route.queueId === null ? undefined : state.queues.get(call.route.queueId);
  if (!queue)
    throw new Error(`queueId=${call.route.queueId} of callId=${call.id} is not in the routing state`);
  return queue;
}

export function recordEvent(pass: RoutingPass, call: RoutedCall, event: Omit<TimelineEvent, 'callId'>): void {
  pass.events.push({ callId: call.id, ...event });
}

export function enterPhase(pass: RoutingPass, call: RoutedCall, phase: CallPhase): void {
  if (!LEGAL_TRANSITIONS[call.phase.name].includes(phase.name)) {
    throw new Error(`Illegal transition from ${call.phase.name} to ${phase.name} for callId=${call.id}`);
  }
  call.phase = phase;
  if (isFinalPhase(phase)) call.endedAtMs = pass.nowMs;
}

export function missCall(pass: RoutingPass, call: RoutedCall, reason: MissReason): void {
  enterPhase(pass, call, { name: 'missed', reason, acknowledgedAtMs: null });
  recordEvent(pass, call, { type: 'missed' });
}

export function completeCall(
  pass: RoutingPass,
  call: RoutedCall,
  reason: CompletionReason,
  userId: string | null,
): void {
  enterPhase(pass, call, { name: 'completed', reason });
  recordEvent(pass, call, { type: 'completed', userId });
  const clinicianId = getClinicianId(call);
  if (clinicianId !== null) pass.releasedIds.add(clinicianId);
}
