export type SubscriptionState = 'active' | 'suspended';

/** Subscriptions are arranged outside the app, which only reads their state. */
export interface SubscriptionStatus {
  /** `organization` is the latest response of `GET /organization`, which is cached for offline use. */
  getState(organization: { status: SubscriptionState }): SubscriptionState;
  /** Calls `listener` when the state changes without a new response. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
