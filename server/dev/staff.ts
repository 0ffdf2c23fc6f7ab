import type { OrganizationContext } from '../src/context';
import { insertUser } from './records';
import type { SeededOrganization } from './seededOrganization';

type Staff = Pick<SeededOrganization, 'admin' | 'caregivers' | 'clinicians' | 'unlicensedClinician'>;

/** Staffs facilities in Ohio. The unlicensed clinician is licensed in Indiana only. */
export async function insertStaff(context: OrganizationContext, facilityIds: string[]): Promise<Staff> {
  const insertCaregiver = (name: string, credential: string) =>
    insertUser(context, { role: 'caregiver', name, credential, facilityIds });
  const insertClinician = (name: string, credential: string, phone: string, licensedStates: string[]) =>
    insertUser(context, {
      role: 'clinician',
      name,
      credential,
      phone,
      licensedStates,
      facilityIds: licensedStates.includes('OH') ? facilityIds : [],
    });

  return {
    admin: await insertUser(context, { role: 'admin', name: 'Alex Morgan' }),
    caregivers: [await insertCaregiver('Dana Ruiz', 'RN'), await insertCaregiver('Tessa Brooks', 'LPN')],
    clinicians: [
      await insertClinician('Priya Nair', 'NP', '+16145550131', ['IN', 'OH']),
      await insertClinician('Marcus Hale', 'MD', '+16145550132', ['IN', 'OH']),
    ],
    unlicensedClinician: await insertClinician('Owen Park', 'PA', '+13175550133', ['IN']),
  };
}
