import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration, type AppStateStatus } from 'react-native';

import { startCallAudioSession, stopCallAudioSession } from './callAudioSession';
import { createNativeRinger } from './ringer';

const mockPlayer = { loop: false, play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn() };

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Vibration, 'vibrate').mockImplementation();
  jest.spyOn(Vibration, 'cancel').mockImplementation();
  stopCallAudioSession();
});

async function startRinger() {
  const ringer = createNativeRinger();
  ringer.startRinging();
  await jest.runAllTimersAsync();
  return ringer;
}

function emitAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

test('loops the ringtone and the vibration', async () => {
  await startRinger();

  expect(mockPlayer.loop).toBe(true);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('is audible in silent mode', async () => {
  await startRinger();

  expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
});

test('leaves the audio session active for the call that follows', async () => {
  await startRinger();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
});

test('stops the vibration and releases the player', async () => {
  const ringer = await startRinger();

  ringer.stopRinging();

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
  expect(mockPlayer.release).toHaveBeenCalledTimes(1);
});

test('stops the vibration when the app goes to the background', async () => {
  await startRinger();

  emitAppState('background');

  expect(Vibration.cancel).toHaveBeenCalledTimes(1);
});

test('rings again when the app returns to the foreground', async () => {
  await startRinger();
  emitAppState('background');

  emitAppState('active');
  await jest.runAllTimersAsync();

  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
});

test('ignores a second start', async () => {
  const ringer = await startRinger();

  ringer.startRinging();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

test('does not play when stopped while the audio mode is being set', async () => {
  const ringer = createNativeRinger();

  ringer.startRinging();
  ringer.stopRinging();
  await jest.runAllTimersAsync();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('only vibrates during a visit', async () => {
  startCallAudioSession();

  await startRinger();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).not.toHaveBeenCalled();
});
