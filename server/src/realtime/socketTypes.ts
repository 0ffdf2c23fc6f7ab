import type { Server, Socket } from 'socket.io';
import type { CallActor } from '../routing/permissions';
import type { Connection } from './presence';
import type { ClientToServerEvents, ServerToClientEvents } from './schemas';

export interface PatientChange {
  orgId: string;
  facilityId: string;
  patientId: string;
}

interface InterServerEvents {
  'patients:changed': (changes: PatientChange[]) => void;
}

export interface SocketData {
  token: string;
  sessionId: string;
  connection: Connection;
  actor: CallActor;
}

export type SocketServer = Server<ClientToServerEvents, ServerToClientEvents, InterServerEvents, SocketData>;
export type UserSocket = Socket<ClientToServerEvents, ServerToClientEvents, InterServerEvents, SocketData>;
