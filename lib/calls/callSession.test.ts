import type { RoomToken } from '@/lib/api/types';
import {
  createCallFixture,
  createDeferred,
  flushPromises,
  startConnectedCall,
} from '@/test/callSessionFixture';

import { OFFLINE_TIMEOUT_MS } from './roomConnection';

const RELEASED_DEVICES = { openStreams: [], isAudioSessionActive: false };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

describe('local media', () => {
  test('starts the audio session and the front camera', async () => {
    const { callTransport } = await startConnectedCall();

    expect(callTransport).toMatchObject({
      isAudioSessionActive: true,
      openStreams: [{ cameraFacing: 'user' }],
    });
  });

  test('joins with audio only when the camera is denied', async () => {
    const { session, permissions, startSession } = createCallFixture();
    permissions.deniedNames.add('camera');

    await startSession();

    expect(session.getState()).toMatchObject({ status: 'waiting', localMedia: { cameraStatus: 'denied' } });
  });

  test('joins with audio only when the camera does not open', async () => {
    const { session, callTransport, startSession } = createCallFixture();
    jest.spyOn(callTransport, 'openLocalStream').mockRejectedValueOnce(new Error('NotReadableError'));

    await startSession();

    expect(session.getState()).toMatchObject({
      status: 'waiting',
      localMedia: { cameraStatus: 'unavailable' },
    });
  });

  test('fails when the microphone is denied', async () => {
    const { session, permissions, startSession } = createCallFixture();
    permissions.deniedNames.add('microphone');

    await startSession();

    expect(session.getState()).toEqual({ status: 'failed', reason: 'microphone_denied' });
  });

  test('fails when the microphone does not open', async () => {
    const { session, callTransport, startSession } = createCallFixture();
    jest.spyOn(callTransport, 'openLocalStream').mockRejectedValue(new Error('NotReadableError'));

    await startSession();

    expect(session.getState()).toEqual({ status: 'failed', reason: 'microphone_unavailable' });
  });
});

describe('controls', () => {
  test('muting disables only the audio track', async () => {
    const { session, callTransport } = await startConnectedCall();

    session.setMuted(true);

    expect(callTransport.openStreams).toMatchObject([
      { audioTrack: { enabled: false }, videoTrack: { enabled: true } },
    ]);
  });

  test('a restart keeps the user muted', async () => {
    const { session, callTransport, startSession } = await startConnectedCall();
    session.setMuted(true);

    await startSession();

    expect(callTransport.openStreams).toMatchObject([{ audioTrack: { enabled: false } }]);
  });

  test('switches to the back camera', async () => {
    const { session, callTransport } = await startConnectedCall();

    await session.switchCamera();

    expect(callTransport.openStreams).toMatchObject([{ cameraFacing: 'environment' }]);
  });

  test('keeps cameraFacing when the switch fails', async () => {
    const { session, callTransport } = await startConnectedCall();
    jest.spyOn(callTransport, 'switchCamera').mockRejectedValue(new Error('OverconstrainedError'));

    await expect(session.switchCamera()).rejects.toThrow('OverconstrainedError');

    expect(session.getState()).toMatchObject({ cameraFacing: 'user' });
  });
});

describe('release', () => {
  test('stop releases the devices, the peer connection and the room', async () => {
    const { session, callTransport, channel, peerConnection } = await startConnectedCall();

    session.stop();

    expect(callTransport).toMatchObject(RELEASED_DEVICES);
    expect(peerConnection.connectionState).toBe('closed');
    expect(channel.isInRoom).toBe(false);
  });

  test('a failure releases the devices', async () => {
    const { callTransport, channel } = await startConnectedCall();

    channel.setConnected(false);
    await jest.advanceTimersByTimeAsync(OFFLINE_TIMEOUT_MS);

    expect(callTransport).toMatchObject(RELEASED_DEVICES);
  });

  test('stop during the microphone prompt shows no camera prompt', async () => {
    const { session, permissions } = createCallFixture();

    const startPromise = session.start();
    session.stop();
    await startPromise;

    expect(permissions.requestedNames).toEqual(['microphone']);
  });

  test('closes a stream that opens after stop', async () => {
    const { session, callTransport, startSession } = createCallFixture();
    const stream = await callTransport.openLocalStream('user');
    const openResult = createDeferred<typeof stream>();
    jest.spyOn(callTransport, 'openLocalStream').mockReturnValue(openResult.promise);
    await startSession();

    session.stop();
    openResult.resolve(stream);
    await flushPromises();

    expect(callTransport).toMatchObject(RELEASED_DEVICES);
  });

  test('does not join with a token that arrives after stop', async () => {
    const { session, channel, fetchRoomToken, startSession } = createCallFixture();
    const roomToken = createDeferred<RoomToken>();
    fetchRoomToken.mockReturnValueOnce(roomToken.promise);
    await startSession();

    session.stop();
    roomToken.resolve(await fetchRoomToken());
    await flushPromises();

    expect(channel.roomTokens).toEqual([]);
  });

  test('does not rejoin when the socket reconnects after stop', async () => {
    const { session, channel } = await startConnectedCall();
    session.stop();

    channel.setConnected(true);
    await flushPromises();

    expect(channel.roomTokens).toEqual(['token-1']);
  });

  test('two overlapping starts hold one stream', async () => {
    const { session, callTransport } = createCallFixture();

    await Promise.all([session.start(), session.start()]);

    expect(callTransport.openStreams).toHaveLength(1);
  });
});
