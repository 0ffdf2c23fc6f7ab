import InCallManager from 'react-native-incall-manager';

let isActive = false;

export function startCallAudioSession(): void {
  // 'video' selects the loudspeaker and leaves the proximity sensor off.
  InCallManager.start({ media: 'video' });
  isActive = true;
}

export function stopCallAudioSession(): void {
  InCallManager.stop();
  isActive = false;
}

export function isCallAudioSessionActive(): boolean {
  return isActive;
}
