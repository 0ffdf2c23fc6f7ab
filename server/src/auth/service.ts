import { insertAuditEvent } from '../audit/service';
import type { RequestContext, ServerContext } from '../context';
import { runInOrganization } from '../database/transaction';
import { UnauthorizedError } from '../errors';
import { getUser } from '../users/service';
import { verifyPassword } from './passwords';
import type { LoginRequest, LoginResponse } from './schemas';
import { createSession, deleteSession } from './sessions';

export async function logIn(
  server: ServerContext,
  { email, password }: LoginRequest,
  ipAddress: string,
): Promise<LoginResponse> {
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
  return runInOrganization(server, account.orgId, async (context) => {
    const user = await getUser(context, account.id);
    await insertAuditEvent({ ...context, user }, { action: 'user.login', entityId: user.id });
    return { token: await createSession(context, user.id), user };
  });
}

export async function logOut(context: RequestContext): Promise<void> {
  await deleteSession(context);
  await insertAuditEvent(context, { action: 'user.logout', entityId: context.user.id });
}
