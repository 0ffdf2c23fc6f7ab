import { sql } from 'kysely';

/** The facility IDs of the enclosing query's `users` row. */
export const userFacilityIds = sql<
  string[]
>`array(select facility_id from user_facilities where user_id = users.id order by facility_id)`;
