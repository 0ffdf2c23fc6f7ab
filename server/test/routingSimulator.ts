import {
  getOccupiedUserIds,
  getOfferHolderId,
  STATUS_BY_PHASE,
  type CallDetails,
  type EscalationStep,
  type RoutedCall,
} from '../src/routing/callState';
import type { ActionInput, RoutingCommand } from '../src/routing/commands';
import { getNextDeadlineMs } from '../src/routing/deadlines';
import { decideRouting } from '../src/routing/decideRouting';
import type { CallActor, Rejection } from '../src/routing/permissions';
import type { QueueMember, RoutingQueue, RoutingState } from '../src/routing/routingPass';
import type { CallEventType, TimelineEvent } from '../src/routing/timeline';

/** A Monday, 12:00 UTC. */
export const START_MS = Date.parse('2027-01-11T12:00:00Z');
export const CAREGIVER_IDS = ['nurse', 'aide'];
export const PHONE = '+16145550142';

export function buildMember(id: string, overrides: Partial<QueueMember> = {}): QueueMember {
  return {
    id,
    active: true,
    availability: 'available',
    licensedStates: ['OH'],
    idleSinceMs: 0,
    isReachable: true,
    isEngagedElsewhere: false,
    ...overrides,
  };
}

export function buildQueue(...members: QueueMember[]): RoutingQueue {
  return { hours: null, members };
}

export function buildQueueStep(afterSec: number, toQueueId = 'backup'): EscalationStep {
  return { afterSec, toQueueId, toPhone: null };
}

export function buildPhoneStep(afterSec: number): EscalationStep {
  return { afterSec, toQueueId: null, toPhone: PHONE };
}

type RequestOptions = Partial<CallDetails> & { queueId?: string; steps?: EscalationStep[] };

/** Drives `decideRouting` in memory the way the server drives it from PostgreSQL. */
export class RoutingSimulator {
  nowMs = START_MS;
  state: RoutingState;
  readonly events: TimelineEvent[] = [];
  onDecision?: () => void;

  constructor(queues: Record<string, RoutingQueue>) {
    this.state = {
      calls: [],
      queues: new Map(Object.entries(queues)),
      siteCaregiverIds: new Map([['facility', CAREGIVER_IDS]]),
    };
  }

  request({ queueId = 'primary', steps = [], ...overrides }: RequestOptions = {}): string {
    const details = this.buildDetails(overrides);
    this.apply({ type: 'start', actor: this.getActor(details.requesterId), details, queueId, steps });
    return details.id;
  }

  callSite(requesterId: string): { callId: string; rejection: Rejection | null } {
    const details = this.buildDetails({ direction: 'clinician_to_site', requesterId });
    const actor = this.getActor(requesterId);
    return {
      callId: details.id,
      rejection: this.apply({ type: 'start', actor, details, queueId: null, steps: [] }),
    };
  }

  act(callId: string, userId: string, action: ActionInput): Rejection | null {
    return this.apply({ ...action, callId, actor: this.getActor(userId) });
  }

  connect(callId: string, clinicianId: string): void {
    this.act(callId, clinicianId, { type: 'accept' });
    this.act(callId, clinicianId, { type: 'join' });
    this.act(callId, this.getCall(callId).requesterId, { type: 'join' });
  }

  updateMember(memberId: string, changes: Partial<QueueMember>): void {
    for (const member of this.getMemberships(memberId)) Object.assign(member, changes);
    this.apply({ type: 'reevaluate' });
  }

  /** Moves the clock, and stops at each deadline on the way as the poller does. */
  advance(durationMs: number): void {
    const targetMs = this.nowMs + durationMs;
    while (this.nowMs < targetMs) {
      const deadlines = this.state.calls.map((call) => getNextDeadlineMs(call, this.nowMs) ?? Infinity);
      const nextMs = Math.min(targetMs, ...deadlines);
      if (nextMs <= this.nowMs) throw new Error(`deadlineMs=${nextMs} is not after nowMs=${this.nowMs}`);
      this.nowMs = nextMs;
      this.apply({ type: 'reevaluate' });
    }
  }

  apply(command: RoutingCommand): Rejection | null {
    const decision = decideRouting(this.state, command, this.nowMs);
    this.state.calls = decision.calls;
    this.events.push(...decision.events);
    for (const member of decision.releasedIds.flatMap((id) => this.getMemberships(id))) {
      member.idleSinceMs = this.nowMs;
    }
    this.onDecision?.();
    return decision.rejection;
  }

  getCall(callId: string): RoutedCall {
    const call = this.state.calls.find(({ id }) => id === callId);
    if (!call) throw new Error(`Unknown callId=${callId}`);
    return call;
  }

  getStatus(callId: string) {
    return STATUS_BY_PHASE[this.getCall(callId).phase.name];
  }

  getOfferHolderId(callId: string): string | null {
    return getOfferHolderId(this.getCall(callId));
  }

  getEvents(callId: string, type: CallEventType): TimelineEvent[] {
    return this.events.filter((event) => event.callId === callId && event.type === type);
  }

  getOfferedIds(callId: string) {
    return this.getEvents(callId, 'offered').map((event) => event.userId);
  }

  getMemberships(memberId: string): QueueMember[] {
    return [...this.state.queues.values()].flatMap((queue) =>
      queue.members.filter(({ id }) => id === memberId),
    );
  }

  private buildDetails(overrides: Partial<CallDetails>): CallDetails {
    return {
      id: `call-${this.state.calls.length}`,
      direction: 'site_to_clinician',
      urgency: 'urgent',
      requesterId: 'nurse',
      facilityId: 'facility',
      facilityState: 'OH',
      ...overrides,
    };
  }

  private getActor(id: string): CallActor {
    const queues = [...this.state.queues].filter(([, queue]) =>
      queue.members.some((member) => member.id === id),
    );
    return {
      id,
      role: CAREGIVER_IDS.includes(id) ? 'caregiver' : 'clinician',
      facilityIds: ['facility'],
      queueIds: queues.map(([queueId]) => queueId),
      licensedStates: this.getMemberships(id)[0]?.licensedStates ?? [],
      isInCall: this.state.calls.flatMap(getOccupiedUserIds).includes(id),
    };
  }
}
