/**
 * Resolves at the first SIGINT or SIGTERM. The handlers stay, because a terminal and a parent process may
 * each deliver the signal, and the second must not interrupt the shutdown.
 */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
