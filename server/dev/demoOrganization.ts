import { insertAuditEvent } from '../src/audit/service';
import type { OrganizationContext, RequestContext } from '../src/context';
import type { Patient } from '../src/patients/schemas';
import { insertCallHistory } from './demo/calls';
import { insertNotes } from './demo/notes';
import { findPatientByMrn, insertResidents } from './demo/patients';
import { MAPLE_GROVE_RESIDENTS, OAK_TERRACE_RESIDENTS, RIVERBEND_RESIDENTS } from './demo/residents';
import { insertDemoQueues } from './queues';
import { GENERATED_USER_PASSWORD, insertFacility, insertUser } from './records';
import type { SeededOrganization } from './seededOrganization';
import { insertStaff } from './staff';
import { createUserContext, rewindClock } from './userContext';

const RECENTLY_OPENED_MRNS = ['20418', '19877', '21003', '18550', '17324'];

async function insertFacilities(context: OrganizationContext) {
  return {
    mapleGrove: await insertFacility(context),
    oakTerrace: await insertFacility(context, {
      name: 'Oak Terrace',
      type: 'assisted',
      phone: '+19375550120',
      units: ['Garden', 'Terrace', 'Memory Care'],
    }),
    riverbend: await insertFacility(context, {
      name: 'Riverbend',
      state: 'IN',
      timezone: 'America/Indiana/Indianapolis',
      phone: '+13175550125',
      units: ['North', 'South'],
    }),
  };
}

async function insertChartViews(context: RequestContext, patients: Patient[]): Promise<void> {
  for (const [index, mrn] of RECENTLY_OPENED_MRNS.entries()) {
    const entityId = findPatientByMrn(patients, mrn).id;
    await insertAuditEvent(rewindClock(context, (index + 1) / 4), { action: 'chart.view', entityId });
  }
}

/** Three facilities in two states, with 60 fictional patients and two weeks of history that end now. */
export async function populateDemoOrganization(context: OrganizationContext): Promise<SeededOrganization> {
  const { mapleGrove, oakTerrace, riverbend } = await insertFacilities(context);
  const staff = await insertStaff(context, [mapleGrove.id, oakTerrace.id]);
  const riverbendCaregiver = await insertUser(context, {
    role: 'caregiver',
    name: 'Luis Ortega',
    credential: 'RN',
    facilityIds: [riverbend.id],
  });
  const ohioClinician = await insertUser(context, {
    role: 'clinician',
    name: 'Helen Cho',
    credential: 'DO',
    licensedStates: ['OH'],
    facilityIds: [oakTerrace.id],
  });
  const queues = await insertDemoQueues(context, {
    night: [staff.clinicians[0].id, staff.unlicensedClinician.id],
    backup: [staff.clinicians[1].id, ohioClinician.id],
    weekday: [ohioClinician.id],
  });

  const caregiver = await createUserContext(context, staff.caregivers[0].id);
  const clinician = await createUserContext(context, staff.clinicians[0].id);
  const patients = await insertResidents(caregiver, mapleGrove.id, MAPLE_GROVE_RESIDENTS);
  await insertResidents(
    await createUserContext(context, staff.caregivers[1].id),
    oakTerrace.id,
    OAK_TERRACE_RESIDENTS,
  );
  await insertResidents(
    await createUserContext(context, riverbendCaregiver.id),
    riverbend.id,
    RIVERBEND_RESIDENTS,
  );
  await insertCallHistory({ caregiver, clinician }, patients, queues.backup.id);
  await insertNotes(caregiver, clinician, patients);
  await insertChartViews(caregiver, patients);

  return { password: GENERATED_USER_PASSWORD, facility: mapleGrove, ...staff, queues };
}
