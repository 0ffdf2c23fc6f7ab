import type { RoomSignal } from '@/lib/api/types';
import {
  ANSWERING_PEER,
  createCallFixture,
  createDeferred,
  flushPromises,
  ICE_SERVERS,
  OFFERING_PEER,
  startCall,
  startConnectedCall,
} from '@/test/callSessionFixture';
import { FakePeerConnection, FakeStream } from '@/test/fakeCallTransport';

const OFFER: RoomSignal = { kind: 'description', type: 'offer', sdp: 'remote-offer' };
const ANSWER: RoomSignal = { kind: 'description', type: 'answer', sdp: 'remote-answer' };
const CANDIDATE = { candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

test('the side with the smaller peerId sends the offer', async () => {
  const { channel } = await startCall([ANSWERING_PEER]);

  expect(channel.sentSignals).toEqual([
    { toPeerId: ANSWERING_PEER.peerId, signal: { kind: 'description', type: 'offer', sdp: 'local-offer' } },
  ]);
});

test('the side with the larger peerId sends only an answer', async () => {
  const { channel, receiveSignal } = await startCall([OFFERING_PEER]);

  await receiveSignal(OFFERING_PEER, OFFER);

  expect(channel.sentSignals).toEqual([
    { toPeerId: OFFERING_PEER.peerId, signal: { kind: 'description', type: 'answer', sdp: 'local-answer' } },
  ]);
});

test("uses the room token's ICE servers", async () => {
  const { peerConnection } = await startConnectedCall();

  expect(peerConnection.iceServers).toEqual(ICE_SERVERS);
});

test('sends the microphone and camera tracks', async () => {
  const { peerConnection } = await startConnectedCall();

  expect(peerConnection.sentTracks).toHaveLength(2);
});

test("an offer without a camera still asks for the peer's video", async () => {
  const { permissions, callTransport, startSession } = createCallFixture([ANSWERING_PEER]);
  permissions.deniedNames.add('camera');

  await startSession();

  expect(callTransport.getLatestPeerConnection().receiveOnlyKinds).toEqual(['video']);
});

test('sends local candidates, but not the end-of-candidates marker', async () => {
  const { channel, callTransport } = await startCall([OFFERING_PEER]);

  callTransport.getLatestPeerConnection().emitCandidate({ candidate: 'candidate:1', sdpMid: '0' });
  callTransport.getLatestPeerConnection().emitCandidate(null);

  expect(channel.sentSignals.map(({ signal }) => signal)).toEqual([
    { kind: 'candidate', candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: null },
  ]);
});

test('applies a candidate that arrived before the description', async () => {
  const { callTransport, receiveSignal } = await startCall([OFFERING_PEER]);

  await receiveSignal(OFFERING_PEER, { kind: 'candidate', ...CANDIDATE });
  await receiveSignal(OFFERING_PEER, OFFER);

  expect(callTransport.getLatestPeerConnection().remoteCandidates).toEqual([CANDIDATE]);
});

test('keeps the connection when one candidate is rejected', async () => {
  const { session, peerConnection, receiveSignal } = await startConnectedCall();
  await receiveSignal(ANSWERING_PEER, ANSWER);
  jest.spyOn(peerConnection, 'addIceCandidate').mockRejectedValue(new Error('Invalid candidate'));

  await receiveSignal(ANSWERING_PEER, { kind: 'candidate', ...CANDIDATE });

  expect(session.getState().status).toBe('connected');
});

test('ignores a duplicate answer', async () => {
  const { session, receiveSignal } = await startConnectedCall();

  await receiveSignal(ANSWERING_PEER, ANSWER);
  await receiveSignal(ANSWERING_PEER, ANSWER);

  expect(session.getState().status).toBe('connected');
});

test('ignores an offer from the peer that has to answer', async () => {
  const { peerConnection, receiveSignal } = await startConnectedCall();

  await receiveSignal(ANSWERING_PEER, OFFER);

  expect(peerConnection.remoteDescription).toBeNull();
});

test('does not send an offer that completes after the peer left', async () => {
  const localDescription = createDeferred<void>();
  jest.spyOn(FakePeerConnection.prototype, 'setLocalDescription').mockReturnValue(localDescription.promise);
  const { session, channel } = await startCall([ANSWERING_PEER]);

  channel.emit({ type: 'peer-left', peer: ANSWERING_PEER });
  localDescription.resolve();
  await flushPromises();

  expect(channel.sentSignals).toEqual([]);
  expect(session.getState().status).toBe('waiting');
});

test.each([
  ['user' as const, true],
  [null, false],
])('a remote stream with cameraFacing=%s has hasVideo=%s', async (cameraFacing, hasVideo) => {
  const { session, callTransport } = await startCall([ANSWERING_PEER]);
  const stream = new FakeStream(cameraFacing);

  callTransport.getLatestPeerConnection().emitRemoteStream(stream);

  expect(session.getState()).toMatchObject({ remoteMedia: { stream, hasVideo } });
});
