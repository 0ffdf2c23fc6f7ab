import accounts from '../../dev/accounts.json';
import { hashPassword } from '../src/auth/passwords';
import type { ServerContext } from '../src/context';
import { populateDemoOrganization } from './demoOrganization';
import { getCyclicItem } from './random';
import { insertOrganization } from './records';

/** Creates the demo organization with the logins of the root's dev/accounts.json, unless they exist. */
export async function seedDemoIfMissing(server: ServerContext): Promise<void> {
  const existingUser = await server.systemDb
    .selectFrom('users')
    .select('id')
    .where(
      'email',
      'in',
      accounts.map(({ email }) => email),
    )
    .executeTakeFirst();
  if (existingUser) return;

  await insertOrganization(server, {}, async (context) => {
    const { caregivers, clinicians, admin } = await populateDemoOrganization(context);
    const usersInAccountOrder = [caregivers[0], ...clinicians, admin];
    for (const [index, user] of usersInAccountOrder.entries()) {
      const { email, password, role } = getCyclicItem(accounts, index);
      await context.db
        .updateTable('users')
        .set({
          email,
          passwordHash: await hashPassword(password),
          availability: role === 'clinician' ? 'available' : 'offline',
        })
        .where('id', '=', user.id)
        .execute();
    }
  });
}
