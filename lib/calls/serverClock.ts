// A property of the device, not of a session: a shared tablet's clock can be minutes off.
let offsetMs: number | undefined;
let estimatedOffsetMs = 0;

/** Call it with the `serverTime` of a response, as soon as the response arrives. */
export function recordServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** Applies until `recordServerTime` is called, which needs a call request. */
export function setEstimatedOffset(estimateMs: number): void {
  estimatedOffsetMs = estimateMs;
}

export function getServerNow(deviceNowMs = Date.now()): number {
  return deviceNowMs + (offsetMs ?? estimatedOffsetMs);
}
