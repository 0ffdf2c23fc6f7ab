import type { OrganizationContext } from '../src/context';
import { insertTestQueues } from './queues';
import { GENERATED_USER_PASSWORD, insertFacility } from './records';
import type { SeededOrganization } from './seededOrganization';
import { insertStaff } from './staff';

/** One facility with staff and queues, and no patients. */
export async function populateEmptyOrganization(context: OrganizationContext): Promise<SeededOrganization> {
  const facility = await insertFacility(context);
  const staff = await insertStaff(context, [facility.id]);
  const [primaryClinician, backupClinician] = staff.clinicians;
  const queues = await insertTestQueues(context, {
    primaryMemberIds: [primaryClinician.id, staff.unlicensedClinician.id],
    backupMemberIds: [backupClinician.id],
  });
  return { password: GENERATED_USER_PASSWORD, facility, ...staff, queues };
}
