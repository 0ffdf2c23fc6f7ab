import type { RoomJoinResult, RoomSignal } from '@/lib/api/types';
import {
  ANSWERING_PEER,
  createCallFixture,
  createDeferred,
  flushPromises,
  LOCAL_USER_ID,
  OFFERING_PEER,
  startCall,
  startConnectedCall,
} from '@/test/callSessionFixture';

import { ATTEMPT_TIMEOUT_MS, MAX_FAILURE_COUNT, OFFLINE_TIMEOUT_MS, RETRY_DELAY_MS } from './roomConnection';

const OFFER: RoomSignal = { kind: 'description', type: 'offer', sdp: 'remote-offer' };
const ALL_ATTEMPTS_MS = MAX_FAILURE_COUNT * (ATTEMPT_TIMEOUT_MS + RETRY_DELAY_MS);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('joining', () => {
  test('waits in an empty room without timing out', async () => {
    const { session } = await startCall();

    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(session.getState().status).toBe('waiting');
  });

  test('starts connecting when the other participant joins', async () => {
    const { session, channel } = await startCall();

    channel.emit({ type: 'peer-joined', peer: ANSWERING_PEER });

    expect(session.getState().status).toBe('connecting');
  });

  test('links once to a peer that is both listed and announced', async () => {
    const { channel, callTransport } = await startCall([ANSWERING_PEER]);

    channel.emit({ type: 'peer-joined', peer: ANSWERING_PEER });

    expect(callTransport.peerConnections).toHaveLength(1);
  });

  test("does not link to the local user's previous peer", async () => {
    const { callTransport } = await startCall([{ peerId: 'peer-0', userId: LOCAL_USER_ID }]);

    expect(callTransport.peerConnections).toEqual([]);
  });

  test("answers an offer that arrives before the join's acknowledgement", async () => {
    const { channel, startSession, receiveSignal } = createCallFixture();
    const joinResult = createDeferred<RoomJoinResult>();
    jest.spyOn(channel, 'joinRoom').mockReturnValue(joinResult.promise);
    await startSession();

    await receiveSignal(OFFERING_PEER, OFFER);
    joinResult.resolve(channel.getJoinResult());
    await flushPromises();

    expect(channel.sentSignals).toMatchObject([{ signal: { type: 'answer' } }]);
  });

  test('joins when a socket that was down at the start connects', async () => {
    const { channel, startSession } = createCallFixture();
    channel.isSocketConnected = false;
    await startSession();

    channel.setConnected(true);
    await flushPromises();

    expect(channel.roomTokens).toEqual(['token-1']);
  });
});

describe('recovery', () => {
  test('rejoins with a fresh token after the socket reconnects', async () => {
    const { channel } = await startConnectedCall();

    channel.setConnected(false);
    channel.setConnected(true);
    await flushPromises();

    expect(channel.roomTokens).toEqual(['token-1', 'token-2']);
  });

  test('rejoins with a fresh token after the peer connection fails', async () => {
    const { channel, peerConnection } = await startConnectedCall();

    peerConnection.emitConnectionState('failed');
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(channel.roomTokens).toEqual(['token-1', 'token-2']);
  });

  test('rejoins when the peer connection stays disconnected', async () => {
    const { channel, peerConnection } = await startConnectedCall();

    peerConnection.emitConnectionState('disconnected');
    await jest.advanceTimersByTimeAsync(ATTEMPT_TIMEOUT_MS + RETRY_DELAY_MS);

    expect(channel.roomTokens).toHaveLength(2);
  });

  test('keeps a peer connection that recovers by itself', async () => {
    const { session, peerConnection } = await startConnectedCall();

    peerConnection.emitConnectionState('disconnected');
    peerConnection.emitConnectionState('connected');
    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(session.getState().status).toBe('connected');
  });

  test('removes the remote stream and reports reconnecting when the peer leaves', async () => {
    const { session, channel } = await startConnectedCall();

    channel.emit({ type: 'peer-left', peer: ANSWERING_PEER });

    expect(session.getState()).toMatchObject({ status: 'reconnecting', remoteMedia: null });
  });

  test('replaces the peer connection when the other side restarts', async () => {
    const { channel, callTransport } = await startConnectedCall();

    channel.emit({ type: 'peer-joined', peer: OFFERING_PEER });

    expect(callTransport.peerConnections.map(({ connectionState }) => connectionState)).toEqual([
      'closed',
      'new',
    ]);
  });

  test('a connection resets the failure count', async () => {
    const { session, callTransport } = await startConnectedCall();

    for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
      callTransport.getLatestPeerConnection().emitConnectionState('failed');
      await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
      callTransport.getLatestPeerConnection().emitConnectionState('connected');
    }

    expect(session.getState().status).toBe('connected');
  });
});

describe('after the other side restarts', () => {
  async function startRestartedCall() {
    const fixture = await startConnectedCall();
    fixture.channel.emit({ type: 'peer-joined', peer: OFFERING_PEER });
    fixture.callTransport.getLatestPeerConnection().emitConnectionState('connected');
    return fixture;
  }

  test("ignores the previous peer's late departure", async () => {
    const { session, channel } = await startRestartedCall();

    channel.emit({ type: 'peer-left', peer: ANSWERING_PEER });

    expect(session.getState().status).toBe('connected');
  });

  test("ignores the previous peer's late signal", async () => {
    const { callTransport, receiveSignal } = await startRestartedCall();

    await receiveSignal(ANSWERING_PEER, OFFER);

    expect(callTransport.peerConnections.map(({ remoteDescription }) => remoteDescription)).toEqual([
      null,
      null,
    ]);
  });

  test("ignores the previous peer connection's late failure", async () => {
    const { session, peerConnection } = await startRestartedCall();

    peerConnection.emitConnectionState('failed');

    expect(session.getState().status).toBe('connected');
  });
});

describe('failure', () => {
  test('fails when negotiation never completes', async () => {
    const { session } = await startCall([ANSWERING_PEER]);

    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(session.getState()).toEqual({ status: 'failed', reason: 'connection_failed' });
  });

  test('fails when the join is never acknowledged', async () => {
    const { session, channel, startSession } = createCallFixture();
    jest.spyOn(channel, 'joinRoom').mockReturnValue(createDeferred<RoomJoinResult>().promise);
    await startSession();

    await jest.advanceTimersByTimeAsync(ALL_ATTEMPTS_MS);

    expect(session.getState()).toEqual({ status: 'failed', reason: 'connection_failed' });
  });

  test('fails when every join is refused', async () => {
    const { session, channel, startSession } = createCallFixture();
    jest.spyOn(channel, 'joinRoom').mockResolvedValue({ status: 'refused', code: 'unauthenticated' });
    await startSession();

    await jest.advanceTimersByTimeAsync(MAX_FAILURE_COUNT * RETRY_DELAY_MS);

    expect(session.getState()).toEqual({ status: 'failed', reason: 'connection_failed' });
  });

  test('retries a failed room token request', async () => {
    const { session, fetchRoomToken, startSession } = createCallFixture();
    fetchRoomToken.mockRejectedValueOnce(new Error('Network Error'));
    await startSession();

    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect(session.getState().status).toBe('waiting');
  });

  test('fails when the socket stays down for the rejoin window', async () => {
    const { session, channel } = await startConnectedCall();

    channel.setConnected(false);
    await jest.advanceTimersByTimeAsync(OFFLINE_TIMEOUT_MS);

    expect(session.getState()).toEqual({ status: 'failed', reason: 'offline' });
  });

  test('stops when the local user joins on another device', async () => {
    const { session, channel } = await startConnectedCall();

    channel.emit({ type: 'peer-joined', peer: { peerId: 'peer-7', userId: LOCAL_USER_ID } });

    expect(session.getState()).toEqual({ status: 'failed', reason: 'joined_elsewhere' });
  });
});
