import type { RoomJoinResult, RoomPeer, RoomSignal, Schemas } from '@/lib/api/types';
import type { RealtimeSocket } from '@/lib/realtime/socket';

export type RoomEvent =
  | { type: 'socket-connected' }
  | { type: 'socket-disconnected' }
  | { type: 'peer-joined'; peer: RoomPeer }
  | { type: 'peer-left'; peer: RoomPeer }
  | { type: 'signal'; peer: RoomPeer; signal: RoomSignal };

/** The part of the socket that carries a visit's signalling. */
export interface RoomChannel {
  isConnected(): boolean;
  joinRoom(roomToken: string): Promise<RoomJoinResult>;
  leaveRoom(): void;
  sendSignal(toPeerId: string, signal: RoomSignal): void;
  subscribe(listener: (event: RoomEvent) => void): () => void;
}

export function createRoomChannel(socket: RealtimeSocket): RoomChannel {
  function subscribe(listener: (event: RoomEvent) => void) {
    const handleConnect = () => listener({ type: 'socket-connected' });
    const handleDisconnect = () => listener({ type: 'socket-disconnected' });
    const handlePeerJoined = (peer: RoomPeer) => listener({ type: 'peer-joined', peer });
    const handlePeerLeft = (peer: RoomPeer) => listener({ type: 'peer-left', peer });
    const handleSignal = ({ from, signal }: Schemas['IncomingRoomSignal']) =>
      listener({ type: 'signal', peer: from, signal });

    socket.on('connect', handleConnect).on('disconnect', handleDisconnect);
    socket.on('room:peer-joined', handlePeerJoined).on('room:peer-left', handlePeerLeft);
    socket.on('room:signal', handleSignal);
    return () => {
      socket.off('connect', handleConnect).off('disconnect', handleDisconnect);
      socket.off('room:peer-joined', handlePeerJoined).off('room:peer-left', handlePeerLeft);
      socket.off('room:signal', handleSignal);
    };
  }

  return {
    isConnected: () => socket.connected,
    joinRoom: (roomToken) => socket.emitWithAck('room:join', { roomToken }),
    leaveRoom() {
      // A disconnected socket has already left, and would send the event on its next connection.
      if (socket.connected) socket.emit('room:leave');
    },
    sendSignal: (toPeerId, signal) => void socket.emit('room:signal', { toPeerId, signal }),
    subscribe,
  };
}
