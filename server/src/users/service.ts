import { sql } from 'kysely';
import type { OrganizationContext, RequestContext } from '../context';
import { loadPage, type Page } from '../database/pagination';
import { NotFoundError } from '../errors';
import { selectLicensedStates, userFacilityIds } from './expressions';
import type { UpdateProfileRequest, User, UserQuery } from './schemas';

function selectUsers({ db, clock }: OrganizationContext) {
  return db
    .selectFrom('users')
    .select(['id', 'orgId', 'name', 'email', 'role', 'credential', 'npi', 'phone'])
    .select(['availability', 'active', 'unitSystem', userFacilityIds.as('facilityIds')])
    .select([
      selectLicensedStates(clock).as('licensedStates'),
      sql<User['licenses']>`array(
        select json_build_object('state', state, 'expiresOn', expires_on) from user_licenses
        where user_id = users.id order by state
      )`.as('licenses'),
    ]);
}

export function getUser(context: OrganizationContext, userId: string): Promise<User> {
  return selectUsers(context)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new NotFoundError('user', userId));
}

export function listUsers(context: RequestContext, query: UserQuery): Promise<Page<User>> {
  let users = selectUsers(context);
  if (query.role) users = users.where('role', '=', query.role);
  return loadPage(users, { table: 'users', column: 'name', direction: 'asc' }, query);
}

export async function updateProfile(context: RequestContext, changes: UpdateProfileRequest): Promise<User> {
  await context.db.updateTable('users').set(changes).where('id', '=', context.user.id).execute();
  return getUser(context, context.user.id);
}
