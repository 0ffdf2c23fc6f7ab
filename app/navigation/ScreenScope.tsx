import type { ReactNode } from 'react';

import { ScreenErrorBoundary } from '@/app/recovery/ScreenErrorBoundary';
import { StaleDataScope } from '@/components/StaleDataScope';

/** What each screen has of its own: an error boundary, and one banner for all its stale data. */
export function ScreenScope({ children }: { children: ReactNode }) {
  return (
    <ScreenErrorBoundary>
      <StaleDataScope>{children}</StaleDataScope>
    </ScreenErrorBoundary>
  );
}
