import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { PushDelivery } from './notifications/alerts';
import type { RoomPeer } from './realtime/schemas';

interface RoomPeerEvent {
  callRequestId: string;
  peer: RoomPeer;
  recipients: RoomPeer[];
}

interface DomainEventMap {
  patientChanged: [{ orgId: string; facilityId: string; patientId: string }];
  sessionEnded: [{ orgId: string; userId: string; sessionId: string }];
  userChanged: [{ userId: string }];
  callRequestChanged: [
    { orgId: string; callRequestId: string; facilityId: string; userIds: string[]; queueIds: string[] },
  ];
  queueMembersChanged: [{ queueId: string; addedIds: string[]; removedIds: string[] }];
  roomPeerJoined: [RoomPeerEvent];
  roomPeerLeft: [RoomPeerEvent];
  notificationsCreated: [{ userIds: string[] }];
  pushRequested: [{ orgId: string; deliveries: PushDelivery[] }];
  error: [unknown];
}

/** In-process events. Emit them from `context.afterCommit`, so that listeners see committed data. */
export type DomainEvents = EventEmitter<DomainEventMap>;

export function createDomainEvents(logger: Logger): DomainEvents {
  const events = new EventEmitter<DomainEventMap>({ captureRejections: true });
  events.on('error', (error) => logger.error({ error }, 'Domain event listener failed'));
  return events;
}
