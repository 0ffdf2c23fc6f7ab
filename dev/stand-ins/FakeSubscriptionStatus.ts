import type { SubscriptionState, SubscriptionStatus } from '@/services/subscriptionStatus';

/** Returns the server's state until another is forced. */
export class FakeSubscriptionStatus implements SubscriptionStatus {
  private forcedState: SubscriptionState | null = null;
  private readonly listeners = new Set<() => void>();

  getState = (organization: { status: SubscriptionState }) => this.forcedState ?? organization.status;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  getForcedState = () => this.forcedState;

  forceState(state: SubscriptionState | null) {
    this.forcedState = state;
    this.listeners.forEach((listener) => listener());
  }
}
