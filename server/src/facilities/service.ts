import { sql } from 'kysely';
import type { RequestContext } from '../context';
import { loadPage, type Page, type PageQuery } from '../database/pagination';
import { NotFoundError } from '../errors';
import type { Facility } from './schemas';

function selectAccessibleFacilities({ db, user }: RequestContext) {
  const facilities = db
    .selectFrom('facilities')
    .select(['id', 'name', 'type', 'timezone', 'state', 'phone', 'units', 'defaultQueueId']);
  return user.role === 'caregiver'
    ? facilities.where('id', '=', sql<string>`any(${user.facilityIds})`)
    : facilities;
}

export function getAccessibleFacility(context: RequestContext, facilityId: string): Promise<Facility> {
  return selectAccessibleFacilities(context)
    .where('id', '=', facilityId)
    .executeTakeFirstOrThrow(() => new NotFoundError('facility', facilityId));
}

export function listFacilities(context: RequestContext, query: PageQuery): Promise<Page<Facility>> {
  return loadPage(
    selectAccessibleFacilities(context),
    { table: 'facilities', column: 'name', direction: 'asc' },
    query,
  );
}
