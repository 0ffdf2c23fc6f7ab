import { insertAuditEvent } from '../audit/service';
import type { RequestContext, ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { getUser } from '../users/service';
import { verifyPassword } from './passwords';
import type { LoginRequest, LoginResponse } from './schemas';
import { createSession, deleteSession } from './sessions';

async function authenticateAccount(
  server: ServerContext,
  { email, password }: LoginRequest,
  ipAddress: string,
) {
  await server.loginLimiter.consumeAttempt(email, ipAddress);

  const account = await server.systemDb
    .selectFrom('users')
    .select(['id', 'orgId', 'passwordHash'])
    .where('email', '=', email)
    .where('active', '=', true)
    .executeTakeFirst();
  const isPasswordValid = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordValid) {
    throw new UnauthorizedError('invalid_credentials', 'email and password match no active user');
  }

  await server.loginLimiter.resetAttempts(email, ipAddress);
  return { id: account.id, orgId: account.orgId };
}

export async function logIn(
  server: ServerContext,
  credentials: LoginRequest,
  ipAddress: string,
): Promise<LoginResponse> {
  const account = await authenticateAccount(server, credentials, ipAddress);
  return runInOrganization(server, account.orgId, async (context) => {
    const user = await getUser(context, account.id);
    await insertAuditEvent({ ...context, user }, { action: 'user.login', entityId: user.id });
    return { token: await createSession(context, user.id), user };
  });
}

/** Unlocks a device that already has a session. It shares the login's attempt limits. */
export async function verifyCredentials(
  server: ServerContext,
  credentials: LoginRequest,
  ipAddress: string,
): Promise<void> {
  const account = await authenticateAccount(server, credentials, ipAddress);
  await runInOrganization(server, account.orgId, (context) =>
    insertAuditEvent({ ...context, user: account }, { action: 'user.verify_password', entityId: account.id }),
  );
}

export async function logOut(context: RequestContext): Promise<void> {
  await deleteSession(context);
  await insertAuditEvent(context, { action: 'user.logout', entityId: context.user.id });
}
