import type { Selectable } from 'kysely';
import type { OrganizationContext } from '../context';
import type { CallRequests } from '../database/types.generated';
import {
  callPhaseSchema,
  callRouteSchema,
  getOccupiedUserIds,
  getOfferHolderId,
  STATUS_BY_PHASE,
  type RoutedCall,
} from './callState';
import { getNextDeadlineMs } from './deadlines';

export type CallRow = Selectable<CallRequests> & { facilityState: string };

export function selectCallRows({ db }: OrganizationContext) {
  return db
    .selectFrom('callRequests')
    .innerJoin('facilities', 'facilities.id', 'callRequests.facilityId')
    .selectAll('callRequests')
    .select('facilities.state as facilityState');
}

function parseInstant(instant: string | null): number | null {
  return instant === null ? null : Date.parse(instant);
}

export function formatInstant(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

export function parseCallRow(row: CallRow): RoutedCall {
  const { id, direction, urgency, requesterId, facilityId, facilityState } = row;
  return {
    id,
    direction,
    urgency,
    requesterId,
    facilityId,
    facilityState,
    phase: callPhaseSchema.parse(row.phase),
    route: callRouteSchema.parse(row.route),
    acceptedById: row.acceptedBy,
    createdAtMs: Date.parse(row.createdAt),
    acceptedAtMs: parseInstant(row.acceptedAt),
    startedAtMs: parseInstant(row.startedAt),
    endedAtMs: parseInstant(row.endedAt),
  };
}

/** The columns that routing writes: the state itself, and what queries need to know about it. */
export function getRoutingColumns(call: RoutedCall, nowMs: number) {
  const { phase, route } = call;
  return {
    phase: JSON.stringify(phase),
    route: JSON.stringify(route),
    acceptedBy: call.acceptedById,
    acceptedAt: formatInstant(call.acceptedAtMs),
    startedAt: formatInstant(call.startedAtMs),
    endedAt: formatInstant(call.endedAtMs),
    status: STATUS_BY_PHASE[phase.name],
    currentQueueId: route.queueId,
    offeredTo: getOfferHolderId(call),
    occupiedUserIds: getOccupiedUserIds(call),
    isWaiting: phase.name === 'waiting',
    isActive: call.endedAtMs === null || (phase.name === 'missed' && phase.acknowledgedAtMs === null),
    nextDeadlineAt: formatInstant(getNextDeadlineMs(call, nowMs)),
  };
}
