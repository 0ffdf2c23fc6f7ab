/** What the development panel can force. Shared by the panel and the proxy in dev/fake-api/faultProxy.ts. */
export const FAULT_MODES = ['none', 'delay', '401', '403', '503', 'airplane'] as const;

export type FaultMode = (typeof FAULT_MODES)[number];

/** GET returns `{ mode }` and PUT sets it. The proxy answers here in every mode. */
export const FAULT_MODE_PATH = '/dev/fault-mode';
