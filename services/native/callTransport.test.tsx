import '@/test/mockCallNativeModules';

import { render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { nativeCallTransport } from './callTransport';

const { WebRTCModule, InCallManager } = NativeModules;
const { VideoView } = nativeCallTransport;

beforeEach(() => jest.clearAllMocks());

test('opens the microphone and the requested camera', async () => {
  await nativeCallTransport.openLocalStream('user');

  expect(WebRTCModule.getUserMedia.mock.lastCall[0]).toEqual({
    audio: {},
    video: { facingMode: 'user', width: 1280, height: 720, frameRate: 30 },
  });
});

test('opens only the microphone when cameraFacing is null', async () => {
  await nativeCallTransport.openLocalStream(null);

  expect(WebRTCModule.getUserMedia.mock.lastCall[0]).toEqual({ audio: {} });
});

test('releases both native tracks of a closed stream', async () => {
  nativeCallTransport.closeLocalStream(await nativeCallTransport.openLocalStream('user'));

  expect(WebRTCModule.mediaStreamTrackRelease.mock.calls).toEqual([['audio-track'], ['video-track']]);
});

test('switches the camera of the existing video track', async () => {
  await nativeCallTransport.switchCamera(await nativeCallTransport.openLocalStream('user'), 'environment');

  expect(WebRTCModule.mediaStreamTrackApplyConstraints).toHaveBeenCalledWith(
    'video-track',
    expect.objectContaining({ facingMode: 'environment' }),
  );
});

test('passes the ICE servers to the native peer connection', () => {
  const iceServers = [{ urls: ['turn:turn.example.test'], username: 'user', credential: 'password' }];

  nativeCallTransport.createPeerConnection(iceServers);

  expect(WebRTCModule.peerConnectionInit).toHaveBeenCalledWith({ iceServers }, expect.any(Number));
});

test('starts the audio session in video mode', () => {
  nativeCallTransport.startAudioSession();

  expect(InCallManager.start).toHaveBeenCalledWith('video', true, '');
});

test('stops the audio session', () => {
  nativeCallTransport.stopAudioSession();

  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test.each([
  [true, 1],
  [false, 0],
])('renders a stream with isSelfView=%s at zOrder=%i', async (isSelfView, zOrder) => {
  const stream = await nativeCallTransport.openLocalStream('user');

  render(<VideoView stream={stream} accessibilityLabel="Video" objectFit="cover" isSelfView={isSelfView} />);

  expect(screen.getByLabelText('Video').props).toMatchObject({ streamURL: 'local-stream', zOrder });
});
