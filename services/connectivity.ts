/** Whether the Tendline server can be reached. Wi-Fi without a route to it counts as disconnected. */
export interface Connectivity {
  /** Resolves at once to the last known state, which is true until a check fails. */
  isConnected(): Promise<boolean>;
  /** Calls `listener` on each change, not on subscription. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
