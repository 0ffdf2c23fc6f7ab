import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import {
  AppState,
  Platform,
  Vibration,
  type AppStateStatus,
  type NativeEventSubscription,
} from 'react-native';

import ringtone from '@/assets/sounds/ringtone.wav';
import { reportError } from '@/lib/reportError';

import type { Ringer } from '../ringer';
import { isCallAudioSessionActive } from './callAudioSession';

/** Android's format: a delay, then alternating vibration and pause durations. */
export const RING_VIBRATION_PATTERN_MS = [0, 800, 400, 800, 1200];

// iOS vibrates for a fixed duration, and reads each number as the interval before the next vibration.
const IOS_RING_VIBRATION_PATTERN_MS = [0, 1000, 2000];

function createRingtonePlayer(): AudioPlayer {
  // By default, iOS deactivates the audio session 100 ms after pause(), which silences a call just accepted.
  const player = createAudioPlayer(ringtone, { keepAudioSessionActive: true });
  player.loop = true;
  return player;
}

export function createNativeRinger(): Ringer {
  let appStateSubscription: NativeEventSubscription | null = null;
  let isAlerting = false;
  let player: AudioPlayer | null = null;

  async function playRingtone() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (isAlerting && !player) {
      player = createRingtonePlayer();
      player.play();
    }
  }

  function startAlert() {
    if (isAlerting) return;
    isAlerting = true;
    Vibration.vibrate(
      Platform.OS === 'ios' ? IOS_RING_VIBRATION_PATTERN_MS : RING_VIBRATION_PATTERN_MS,
      true,
    );
    // Changing the audio mode during a visit would turn its microphone off.
    if (isCallAudioSessionActive()) return;
    playRingtone().catch((error: unknown) => reportError('Ringtone playback', error));
  }

  function stopAlert() {
    if (!isAlerting) return;
    isAlerting = false;
    Vibration.cancel();
    player?.pause();
    player?.remove();
    player?.release();
    player = null;
  }

  // Android suspends JavaScript timers in the background, so nothing there would end the ring.
  function handleAppState(appState: AppStateStatus) {
    if (appState === 'background') stopAlert();
    else startAlert();
  }

  return {
    startRinging() {
      appStateSubscription ??= AppState.addEventListener('change', handleAppState);
      handleAppState(AppState.currentState);
    },

    stopRinging() {
      appStateSubscription?.remove();
      appStateSubscription = null;
      stopAlert();
    },
  };
}
