/** Records the failure of background work that has no screen to show it on. Logs no request or patient data. */
export function reportError(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.message : String(error)}`);
}
