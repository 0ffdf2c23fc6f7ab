import { io, type Socket } from 'socket.io-client';

import type { Schemas } from '@/lib/api/types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 5_000;
const CONNECT_TIMEOUT_MS = 10_000;

export interface ServerEvents {
  'call-request:changed': (event: Schemas['CallRequestChangedEvent']) => void;
  'patient:changed': (event: Schemas['PatientChangedEvent']) => void;
  'notification:created': () => void;
  'user:changed': () => void;
  'room:peer-joined': (peer: Schemas['RoomPeer']) => void;
  'room:peer-left': (peer: Schemas['RoomPeer']) => void;
  'room:signal': (message: Schemas['IncomingRoomSignal']) => void;
}

export interface ClientEvents {
  'room:join': (request: { roomToken: string }, reply: (result: Schemas['RoomJoinResult']) => void) => void;
  'room:leave': () => void;
  'room:signal': (message: Schemas['OutgoingRoomSignal']) => void;
}

export type RealtimeSocket = Socket<ServerEvents, ClientEvents>;

export function createSocket(apiUrl: string, token: string): RealtimeSocket {
  return io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

/** Connects `socket` and keeps it connected until the returned function is called or its session is refused. */
export function maintainConnection(socket: RealtimeSocket, onUnauthenticated: () => void): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // socket.io backs off and reconnects after a network failure, but not after the server closes or refuses.
  function retryIfInactive() {
    if (socket.active) return;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), MIN_RECONNECT_DELAY_MS + Math.random() * 2_000);
  }

  function handleConnectError(error: Error) {
    if (error.message === 'unauthenticated') onUnauthenticated();
    else retryIfInactive();
  }

  socket.on('disconnect', retryIfInactive).on('connect_error', handleConnectError).connect();

  return () => {
    clearTimeout(retryTimer);
    socket.off('disconnect', retryIfInactive).off('connect_error', handleConnectError).disconnect();
  };
}
