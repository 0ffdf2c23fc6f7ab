import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { hashPassword } from '../src/auth/passwords';
import type { OrganizationContext, ServerContext } from '../src/context';
import { runInOrganization } from '../src/database/transaction';
import type { Facilities, Organizations, UserRole, Users } from '../src/database/types.generated';
import { insertStarterTemplates } from '../src/templates/starter/insertStarterTemplates';

/** The password of every generated user. The demo's fixed logins are in the root's dev/accounts.json. */
export const GENERATED_USER_PASSWORD = 'generated-user-password';

const LICENSE_TERM_YEARS = 2;
const generatedPasswordHash = await hashPassword(GENERATED_USER_PASSWORD);

export type OrganizationFields = Partial<Insertable<Organizations>>;
export type FacilityFields = Partial<Insertable<Facilities>>;
export type UserFields = Partial<Insertable<Users>> & {
  role: UserRole;
  facilityIds?: string[];
  licensedStates?: string[];
};

export interface FacilityRecord {
  id: string;
  name: string;
}

export interface UserRecord {
  id: string;
  email: string;
  name: string;
}

/** Creates an organization with its templates, then runs `populate` in that organization's transaction. */
export async function insertOrganization<Result>(
  server: ServerContext,
  fields: OrganizationFields,
  populate: (context: OrganizationContext) => Promise<Result>,
): Promise<Result> {
  const { id } = await server.systemDb
    .insertInto('organizations')
    .values({
      name: 'Lakeshore Senior Care',
      supportPhone: '+18005550142',
      supportEmail: 'support@tendline.example',
      ...fields,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return runInOrganization(server, id, async (context) => {
    await insertStarterTemplates(context);
    return populate(context);
  });
}

export function insertFacility(
  { db }: OrganizationContext,
  fields: FacilityFields = {},
): Promise<FacilityRecord> {
  return db
    .insertInto('facilities')
    .values({
      name: 'Maple Grove',
      type: 'snf',
      timezone: 'America/New_York',
      state: 'OH',
      phone: '+16145550110',
      units: ['East', 'West', 'Rehab'],
      ...fields,
    })
    .returning(['id', 'name'])
    .executeTakeFirstOrThrow();
}

export async function insertUser(
  { db, clock }: OrganizationContext,
  fields: UserFields,
): Promise<UserRecord> {
  const { facilityIds = [], licensedStates = [], ...columns } = fields;
  const user = await db
    .insertInto('users')
    .values({
      name: 'Jordan Lee',
      email: `${fields.role}-${randomUUID()}@tendline.example`,
      passwordHash: generatedPasswordHash,
      ...columns,
    })
    .returning(['id', 'email', 'name'])
    .executeTakeFirstOrThrow();

  for (const facilityId of facilityIds) {
    await db.insertInto('userFacilities').values({ userId: user.id, facilityId }).execute();
  }
  const expiresOn = `${clock.now().getUTCFullYear() + LICENSE_TERM_YEARS}-10-31`;
  for (const state of licensedStates) {
    await db.insertInto('userLicenses').values({ userId: user.id, state, expiresOn }).execute();
  }
  return user;
}
