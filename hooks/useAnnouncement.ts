import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsCovered } from '@/context/LockContext';

/** Reads `message` to screen-reader users when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered]);
}
