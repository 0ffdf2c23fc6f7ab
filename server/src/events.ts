import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';

interface DomainEventMap {
  patientChanged: [{ orgId: string; facilityId: string; patientId: string }];
  sessionEnded: [{ orgId: string; userId: string; sessionId: string }];
  error: [unknown];
}

/** In-process events. Emit them from `context.afterCommit`, so that listeners see committed data. */
export type DomainEvents = EventEmitter<DomainEventMap>;

export function createDomainEvents(logger: Logger): DomainEvents {
  const events = new EventEmitter<DomainEventMap>({ captureRejections: true });
  events.on('error', (error) => logger.error({ error }, 'Domain event listener failed'));
  return events;
}
