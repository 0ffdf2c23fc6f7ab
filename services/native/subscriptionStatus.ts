import type { SubscriptionStatus } from '../subscriptionStatus';

export const serverSubscriptionStatus: SubscriptionStatus = {
  getState: (organization) => organization.status,
  subscribe: () => () => undefined,
};
