import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsCovered } from '@/context/LockContext';

/** Consumes Android's back button while the caller is mounted and neither a screen nor the lock covers it. */
export function useAndroidBack(onBack: () => void): void {
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  useBackHandler(isFocused && !isCovered, onBack);
}

/** Consumes Android's back button while `isEnabled`. For a caller that is outside the navigator. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    if (isEnabled) onBack();
    return isEnabled;
  });
  // The newest listener runs first. Subscribing again after an unlock would put a screen before its dialog.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
