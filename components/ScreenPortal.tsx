import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Portal } from 'react-native-paper';

/**
 * Paper renders a portal's children at its host, outside the screen's error boundary, where a failure would
 * unmount the whole app and end a visit. This throws it again inside the screen.
 */
export function ScreenPortal({ children }: { children: ReactNode }) {
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  if (failure) throw failure.error;

  return (
    <Portal>
      <ErrorBoundary fallback={null} onError={(error) => setFailure({ error })}>
        {children}
      </ErrorBoundary>
    </Portal>
  );
}
