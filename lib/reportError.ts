import type { CrashReporter } from '@/services/crashReporter';

import { hasErrorCode } from './api/ApiError';

let crashReporter: CrashReporter | null = null;

/** The entry point calls this in a build that has crash reports. */
export function setCrashReporter(reporter: CrashReporter | null): void {
  crashReporter = reporter;
}

/** Records a failure that has no screen to show it on. `operation` leaves the device, so it must be a constant. */
export function reportError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.message : String(error)}`);
  // A lost connection is normal at a care site, and not a defect.
  if (!hasErrorCode(error, 'network_error')) crashReporter?.captureError(operation, error);
}
