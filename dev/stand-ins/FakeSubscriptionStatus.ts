import { createEmitter } from '@/lib/createEmitter';
import type { SubscriptionState, SubscriptionStatus } from '@/services/subscriptionStatus';

/** Returns the server's state until another is forced. */
export class FakeSubscriptionStatus implements SubscriptionStatus {
  private forcedState: SubscriptionState | null = null;
  private readonly emitter = createEmitter();

  getState = (organization: { status: SubscriptionState }) => this.forcedState ?? organization.status;

  subscribe = this.emitter.subscribe;

  getForcedState = () => this.forcedState;

  forceState(state: SubscriptionState | null) {
    this.forcedState = state;
    this.emitter.emit();
  }
}
