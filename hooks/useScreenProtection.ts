import { useEffect } from 'react';

import type { ScreenProtection } from '@/services/screenProtection';

/** Blocks screenshots and hides the app in the app switcher while the calling component is mounted. */
export function useScreenProtection(screenProtection: ScreenProtection): void {
  useEffect(() => screenProtection.startProtection(), [screenProtection]);
}
