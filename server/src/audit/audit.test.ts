import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import {
  createEncounter,
  createOrganizationWithPatient,
  createReading,
  createSignedEncounter,
  createSubmittedEncounter,
  NOTE,
} from '../../test/builders';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import type { AuditEvent } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

type Organization = Awaited<ReturnType<typeof createOrganizationWithPatient>>;

async function listActions({ admin, patient }: Organization): Promise<string[]> {
  const { items } = await admin.get<Page<AuditEvent>>(`/audit-events?patientId=${patient.id}`);
  return items.map((event) => event.action);
}

test('a chart view records who saw which patient', async () => {
  const { admin, caregiver, patient, orgId } = await createOrganizationWithPatient(server);
  server.clock.advance(1000);

  await caregiver.get(`/patients/${patient.id}/chart`);

  expect(await admin.get('/audit-events?limit=1')).toMatchObject({
    items: [
      {
        orgId,
        userId: caregiver.id,
        userName: caregiver.name,
        action: 'chart.view',
        entity: 'patient',
        entityId: patient.id,
      },
    ],
  });
});

test.each<[string, (organization: Organization) => Promise<unknown>]>([
  ['patient.view', ({ caregiver, patient }) => caregiver.get(`/patients/${patient.id}`)],
  [
    'patient.update',
    ({ caregiver, patient }) => caregiver.patch(`/patients/${patient.id}`, { revision: 1, room: '2' }),
  ],
  ['vital.list', ({ caregiver, patient }) => caregiver.get(`/vitals?patientId=${patient.id}`)],
  ['vital.create', ({ caregiver, patient }) => createReading(caregiver, { patientId: patient.id })],
  ['encounter.list', ({ caregiver, patient }) => caregiver.get(`/encounters?patientId=${patient.id}`)],
  ['encounter.create', ({ caregiver, patient }) => createEncounter(caregiver, patient.id)],
  ['encounter.submit', ({ caregiver, patient }) => createSubmittedEncounter(caregiver, patient.id)],
  [
    'encounter.view',
    async ({ caregiver, patient }) =>
      caregiver.get(`/encounters/${(await createEncounter(caregiver, patient.id)).id}`),
  ],
  [
    'encounter.update',
    async ({ clinician, patient }) =>
      clinician.patch(`/encounters/${(await createEncounter(clinician, patient.id)).id}`, {
        revision: 1,
        ...NOTE,
      }),
  ],
  ['encounter.sign', ({ clinician, patient }) => createSignedEncounter(clinician, patient.id)],
])("%s appears in the patient's audit trail", async (expectedAction, performAction) => {
  const organization = await createOrganizationWithPatient(server);

  await performAction(organization);

  expect(await listActions(organization)).toContain(expectedAction);
});

test('a refused chart view is not recorded as a view', async () => {
  const organization = await createOrganizationWithPatient(server);
  const outsider = await organization.addUser({ role: 'caregiver' });

  await outsider.send('GET', `/patients/${organization.patient.id}/chart`);

  expect(await listActions(organization)).toEqual(['patient.create']);
});

test('an edit is rolled back when its audit event cannot be written', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  const { systemDb } = server.context;
  await sql`alter table audit_events add constraint refusal check (action <> 'patient.update') not valid`.execute(
    systemDb,
  );
  onTestFinished(
    async () => void (await sql`alter table audit_events drop constraint refusal`.execute(systemDb)),
  );

  const response = await caregiver.send('PATCH', `/patients/${patient.id}`, { revision: 1, room: '2' });

  expect(response.status).toBe(500);
  expect(await caregiver.get(`/patients/${patient.id}`)).toEqual(patient);
});

test.each([
  "update audit_events set action = 'changed'",
  'delete from audit_events',
  'truncate audit_events',
])('even the table owner cannot run: %s', async (statement) => {
  await expect(sql.raw(statement).execute(server.context.systemDb)).rejects.toThrow('the row is immutable');
});
