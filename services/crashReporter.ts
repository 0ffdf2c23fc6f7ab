export interface CrashReporter {
  /** Sends `operation` as it is, and of `error` only its type, code and stack. Never throws. */
  captureError(operation: string, error: unknown): void;
}
