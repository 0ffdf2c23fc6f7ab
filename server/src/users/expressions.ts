import { sql, type RawBuilder } from 'kysely';
import { getUtcDate, type Clock } from '../clock';

/** The facility IDs of the enclosing query's `users` row. */
export const userFacilityIds = sql<
  string[]
>`array(select facility_id from user_facilities where user_id = users.id order by facility_id)`;

/** The states in which the enclosing query's `users` row has an unexpired license. */
export function selectLicensedStates(clock: Clock): RawBuilder<string[]> {
  return sql`array(
    select state from user_licenses where user_id = users.id and expires_on >= ${getUtcDate(clock)} order by state
  )`;
}
