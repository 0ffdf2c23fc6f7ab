import type { RoomJoinResult, RoomPeer, RoomSignal } from '@/lib/api/types';
import { CallSession } from '@/lib/calls/callSession';
import type { RoomChannel, RoomEvent } from '@/lib/calls/roomChannel';

import { createFakeServices } from './fakeServices';

export const LOCAL_USER_ID = 'local-user';
const LOCAL_PEER_ID = 'peer-5';

/** Sorts after the local peerId, so the local side sends the offer. */
export const ANSWERING_PEER: RoomPeer = { peerId: 'peer-9', userId: 'remote-user' };
/** Sorts before the local peerId, so this peer sends the offer. */
export const OFFERING_PEER: RoomPeer = { peerId: 'peer-1', userId: 'remote-user' };
export const ICE_SERVERS = [{ urls: ['turn:turn.example.test'], username: 'user', credential: 'password' }];

class FakeRoomChannel implements RoomChannel {
  isSocketConnected = true;
  isInRoom = false;
  peers: RoomPeer[] = [];
  readonly roomTokens: string[] = [];
  readonly sentSignals: { toPeerId: string; signal: RoomSignal }[] = [];
  private readonly listeners = new Set<(event: RoomEvent) => void>();

  isConnected() {
    return this.isSocketConnected;
  }

  async joinRoom(roomToken: string): Promise<RoomJoinResult> {
    this.roomTokens.push(roomToken);
    this.isInRoom = true;
    return this.getJoinResult();
  }

  getJoinResult(): RoomJoinResult {
    return { status: 'joined', peerId: LOCAL_PEER_ID, peers: this.peers };
  }

  leaveRoom() {
    this.isInRoom = false;
  }

  sendSignal(toPeerId: string, signal: RoomSignal) {
    this.sentSignals.push({ toPeerId, signal });
  }

  subscribe(listener: (event: RoomEvent) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emit(event: RoomEvent) {
    this.listeners.forEach((listener) => listener(event));
  }

  setConnected(isConnected: boolean) {
    this.isSocketConnected = isConnected;
    this.emit({ type: isConnected ? 'socket-connected' : 'socket-disconnected' });
  }
}

export function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/** Requires Jest's fake timers. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** A session that has not started, in a room that holds `peers`. */
export function createCallFixture(peers: RoomPeer[] = []) {
  const { callTransport, permissions } = createFakeServices('http://api.example.test');
  const channel = new FakeRoomChannel();
  channel.peers = peers;
  let tokenCount = 0;
  const fetchRoomToken = jest.fn(async () => {
    tokenCount += 1;
    return {
      roomToken: `token-${tokenCount}`,
      expiresAt: '2030-01-01T00:00:00.000Z',
      iceServers: ICE_SERVERS,
    };
  });
  const session = new CallSession({
    callTransport,
    permissions,
    channel,
    userId: LOCAL_USER_ID,
    fetchRoomToken,
  });

  async function startSession() {
    void session.start();
    await flushPromises();
  }

  async function receiveSignal(peer: RoomPeer, signal: RoomSignal) {
    channel.emit({ type: 'signal', peer, signal });
    await flushPromises();
  }

  return { session, callTransport, permissions, channel, fetchRoomToken, startSession, receiveSignal };
}

export async function startCall(peers: RoomPeer[] = []) {
  const fixture = createCallFixture(peers);
  await fixture.startSession();
  return fixture;
}

export async function startConnectedCall() {
  const fixture = await startCall([ANSWERING_PEER]);
  const peerConnection = fixture.callTransport.getLatestPeerConnection();
  peerConnection.emitRemoteStream();
  peerConnection.emitConnectionState('connected');
  return { ...fixture, peerConnection };
}
