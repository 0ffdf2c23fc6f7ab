import type { BackgroundTasks } from '../backgroundTasks';
import type { ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { reevaluateRouting } from './service';

const POLL_INTERVAL_MS = 250;

// Leaves most of the connection pool to requests.
const MAX_CONCURRENT_POLL_COUNT = 3;

/**
 * Routes each organization that has a deadline in the past. Any number of processes may call it at once.
 * Concurrent calls that share `activeOrgIds` do not wait for the same organization.
 */
export async function routeDueCalls(server: ServerContext, activeOrgIds = new Set<string>()): Promise<void> {
  const dueOrganizations = await server.systemDb
    .selectFrom('callRequests')
    .select('orgId')
    .where('nextDeadlineAt', '<=', server.clock.now().toISOString())
    .groupBy('orgId')
    .orderBy(({ fn }) => fn.min('nextDeadlineAt'))
    .execute();

  for (const { orgId } of dueOrganizations) {
    if (activeOrgIds.has(orgId)) continue;
    activeOrgIds.add(orgId);
    try {
      await runInOrganization(server, orgId, reevaluateRouting);
    } catch (error) {
      // The deadlines stay due, so the next poll tries again.
      server.logger.error({ error, orgId }, 'Routing of due calls failed');
    } finally {
      activeOrgIds.delete(orgId);
    }
  }
}

/** A poll starts even while an earlier one waits for a lock, so one organization does not delay the others. */
export function startDeadlinePoller(server: ServerContext, tasks: BackgroundTasks): void {
  const activeOrgIds = new Set<string>();
  tasks.repeat(POLL_INTERVAL_MS, () => routeDueCalls(server, activeOrgIds), MAX_CONCURRENT_POLL_COUNT);
}
