import { sql, type Expression, type RawBuilder } from 'kysely';
import type { AfterCommitCallback, OrganizationContext, ServerContext, TransactionContext } from '../context';

/** An expression that, when selected, restricts the rest of the transaction to one organization. */
export function restrictToOrganization(orgId: string | Expression<string>): RawBuilder<string> {
  return sql`set_config('role', 'tendline_app', true) || set_config('app.org_id', ${orgId}::text, true)`;
}

/** `work` must select `restrictToOrganization` first. Features use `runInOrganization` or `runInSession`. */
export async function runUnrestrictedTransaction<Result>(
  server: ServerContext,
  work: (context: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const { config, logger, clock, events, pushProviders } = server;
  const callbacks: AfterCommitCallback[] = [];
  const afterCommit = (callback: AfterCommitCallback) => void callbacks.push(callback);

  const result = await server.systemDb
    .transaction()
    .execute((db) => work({ config, logger, clock, events, pushProviders, db, afterCommit }));

  for (const callback of callbacks) {
    try {
      await callback();
    } catch (error) {
      // The write is committed, so the client must still be told that it succeeded.
      logger.error({ error }, 'After-commit callback failed');
    }
  }
  return result;
}

/** Runs work that has no signed-in user, such as a timer, in one organization's transaction. */
export function runInOrganization<Result>(
  server: ServerContext,
  orgId: string,
  work: (context: OrganizationContext) => Promise<Result>,
): Promise<Result> {
  return runUnrestrictedTransaction(server, async (context) => {
    await sql`select ${restrictToOrganization(orgId)}`.execute(context.db);
    return work({ ...context, orgId });
  });
}
