import { randomUUID } from 'node:crypto';
import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';
import type { OrganizationContext, RequestContext } from '../src/context';
import { getUser } from '../src/users/service';

/** Lets seeds call the real services as a user, so that seeded records obey the same rules and are audited. */
export async function createUserContext(
  context: OrganizationContext,
  userId: string,
): Promise<RequestContext> {
  return {
    ...context,
    user: await getUser(context, userId),
    session: { id: randomUUID(), expiresAt: context.clock.now().toISOString() },
    organization: { status: 'active', vitalThresholds: DEFAULT_VITAL_THRESHOLDS },
  };
}

/** Returns `context` with its clock stopped `hourCount` hours in the past. */
export function rewindClock(context: RequestContext, hourCount: number): RequestContext {
  const now = new Date(context.clock.now().getTime() - hourCount * 3_600_000);
  return { ...context, clock: { now: () => now } };
}
