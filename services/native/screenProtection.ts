import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { reportError } from '@/lib/reportError';

import type { ScreenProtection } from '../screenProtection';

const MAX_BLUR_INTENSITY = 1;

function reportFailure(error: unknown) {
  reportError('Screen protection', error);
}

export function createNativeScreenProtection(): ScreenProtection {
  let isStarted = false;
  let videoCount = 0;

  function applyProtection() {
    // Android's FLAG_SECURE is reported to blank WebRTC video. It also hides the app in the app switcher,
    // so it returns while a visit is in the background.
    const isLifted = Platform.OS === 'android' && videoCount > 0 && AppState.currentState === 'active';
    const update = isStarted && !isLifted ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    update.catch(reportFailure);
  }

  return {
    startProtection() {
      isStarted = true;
      applyProtection();
      if (Platform.OS === 'ios') enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(reportFailure);
      // Also retries on iOS, which refuses the protection until the app's window is on screen.
      const subscription = AppState.addEventListener('change', applyProtection);
      return () => {
        subscription.remove();
        // Android can recreate the activity. The library protects the new window only after this reset.
        isStarted = false;
        applyProtection();
      };
    },

    allowVideo() {
      videoCount += 1;
      applyProtection();
      return () => {
        videoCount -= 1;
        applyProtection();
      };
    },
  };
}
