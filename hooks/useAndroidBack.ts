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
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
