import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { CallActor } from '../routing/permissions';
import type { Connection } from './presence';
import type { ClientToServerEvents, ServerToClientEvents } from './schemas';

export interface SocketData {
  token: string;
  sessionId: string;
  connection: Connection;
  actor: CallActor;
}

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<ClientToServerEvents, ServerToClientEvents, DefaultEventsMap, SocketData>;
