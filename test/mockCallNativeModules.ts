import { NativeModules } from 'react-native';

// Import this before react-native-webrtc and react-native-incall-manager, which read NativeModules at import.

function getUserMedia(constraints: object, onSuccess: (streamId: string, tracks: object[]) => void) {
  const tracks = Object.keys(constraints).map((kind) => ({ id: `${kind}-track`, kind, enabled: true }));
  onSuccess('local-stream', tracks);
}

NativeModules.WebRTCModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(async () => true),
  getUserMedia: jest.fn(getUserMedia),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
};

NativeModules.InCallManager = { start: jest.fn(), stop: jest.fn() };
