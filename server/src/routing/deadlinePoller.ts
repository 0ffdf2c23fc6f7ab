import type { ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { reevaluateRouting } from './service';

export const DEADLINE_POLL_INTERVAL_MS = 250;

// Leaves most of the connection pool to requests.
const WORKER_COUNT = 3;

async function routeOrganization(server: ServerContext, orgId: string): Promise<void> {
  try {
    await runInOrganization(server, orgId, reevaluateRouting);
  } catch (error) {
    // The deadlines stay due, so the next poll tries again, and other organizations are not held up.
    server.logger.error({ error, orgId }, 'Routing of due calls failed');
  }
}

/** Routes each organization that has a deadline in the past. Any number of processes may call it at once. */
export async function routeDueCalls(server: ServerContext): Promise<void> {
  const dueOrganizations = await server.systemDb
    .selectFrom('callRequests')
    .select('orgId')
    .distinct()
    .where('nextDeadlineAt', '<=', server.clock.now().toISOString())
    .execute();

  // The workers share one iterator, so each organization is taken once.
  const iterator = dueOrganizations.values();
  const workers = Array.from({ length: WORKER_COUNT }, async () => {
    for (const { orgId } of iterator) await routeOrganization(server, orgId);
  });
  await Promise.all(workers);
}
