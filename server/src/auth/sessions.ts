import { createHash, randomBytes } from 'node:crypto';
import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';
import { sql } from 'kysely';
import type { OrganizationContext, RequestContext, ServerContext, TransactionContext } from '../context';
import { precompileQuery, type GetParameter } from '../database/precompiledQuery';
import { restrictToOrganization, runUnrestrictedTransaction } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { userFacilityIds } from '../users/expressions';

const MS_PER_HOUR = 3_600_000;

// A token has 256 random bits, so a fast hash without a salt is sufficient.
function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the session's bearer token. Only its hash is stored. */
export async function createSession(context: OrganizationContext, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const createdAt = context.clock.now();
  const expiresAt = new Date(createdAt.getTime() + context.config.SESSION_TTL_HOURS * MS_PER_HOUR);
  await context.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', createdAt.toISOString())
    .execute();
  await context.db
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), createdAt, expiresAt })
    .execute();
  return token;
}

export async function deleteSession(context: RequestContext): Promise<void> {
  const { orgId, user, session } = context;
  await context.db.deleteFrom('sessions').where('id', '=', session.id).execute();
  context.afterCommit(() =>
    context.events.emit('sessionEnded', { orgId, userId: user.id, sessionId: session.id }),
  );
}

// One statement finds the session and restricts the transaction. Nothing is cached, so a sign-out,
// deactivation, role change or suspension applies to the next request.
const loadSessions = precompileQuery((db, getParameter: GetParameter<{ tokenHash: Buffer; now: string }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('organizations', 'organizations.id', 'sessions.orgId')
    .where('sessions.tokenHash', '=', getParameter('tokenHash'))
    .where('sessions.expiresAt', '>', getParameter('now'))
    .where('users.active', '=', true)
    .select([
      'sessions.id as sessionId',
      'sessions.expiresAt',
      'sessions.orgId',
      'sessions.userId',
      'users.name',
      'users.credential',
      'users.role',
      userFacilityIds.as('facilityIds'),
      'organizations.status',
      'organizations.vitalThresholds',
      restrictToOrganization(sql.ref<string>('sessions.orgId')).as('restriction'),
    ]),
);

async function authenticate(context: TransactionContext, token: string): Promise<RequestContext> {
  const now = context.clock.now().toISOString();
  const [row] = await loadSessions(context.db, { tokenHash: hashToken(token), now });
  if (!row) throw new UnauthorizedError('unauthenticated', 'The bearer token is missing, revoked or expired');

  const { name, credential, role, facilityIds } = row;
  return {
    ...context,
    orgId: row.orgId,
    user: { id: row.userId, name, credential, role, facilityIds },
    session: { id: row.sessionId, expiresAt: row.expiresAt },
    organization: { status: row.status, vitalThresholds: row.vitalThresholds ?? DEFAULT_VITAL_THRESHOLDS },
  };
}

/** Runs `work` in a transaction of the token's user, or throws an UnauthorizedError. */
export function runInSession<Result>(
  server: ServerContext,
  token: string,
  work: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  return runUnrestrictedTransaction(server, async (context) => work(await authenticate(context, token)));
}
