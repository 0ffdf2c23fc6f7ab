import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createOrganizationWithPatient, createPatient, createSignedEncounter } from '../../test/builders';
import { suspendOrganization } from '../../test/callBuilders';
import { buildError, buildFieldError, NOT_FOUND } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { Page } from '../database/pagination';
import type { AuditEvent } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const HOUR_MS = 3_600_000;

type Organization = Awaited<ReturnType<typeof createOrganizationWithPatient>>;

const getTime = (offsetMs = 0) => new Date(server.clock.now().getTime() + offsetMs).toISOString();

function buildView(entityId: string, overrides: object = {}) {
  return { id: randomUUID(), action: 'chart.view', entityId, at: getTime(-HOUR_MS), ...overrides };
}

async function listViews({ admin, patient }: Organization): Promise<AuditEvent[]> {
  const { items } = await admin.get<Page<AuditEvent>>(`/audit-events?patientId=${patient.id}`);
  return items.filter(({ action }) => action.endsWith('.view'));
}

test('records a view at the time when it happened', async () => {
  const organization = await createOrganizationWithPatient(server);
  const view = buildView(organization.patient.id);

  await organization.caregiver.post('/audit-events', view);

  expect(await listViews(organization)).toMatchObject([
    { ...view, userId: organization.caregiver.id, reportedAt: expect.any(String) as unknown },
  ]);
});

test("records a note's view under its patient", async () => {
  const organization = await createOrganizationWithPatient(server);
  const { id } = await createSignedEncounter(organization.clinician, organization.patient.id);

  await organization.caregiver.post('/audit-events', buildView(id, { action: 'encounter.view' }));

  expect(await listViews(organization)).toMatchObject([{ entity: 'encounter', entityId: id }]);
});

test('corrects the time of a device whose clock is an hour ahead', async () => {
  const organization = await createOrganizationWithPatient(server);
  const view = buildView(organization.patient.id, { at: getTime(), sentAt: getTime(HOUR_MS) });

  await organization.caregiver.post('/audit-events', view);

  const [event] = await listViews(organization);
  expect((Date.parse(view.at) - Date.parse(event?.at ?? '')) / HOUR_MS).toBeCloseTo(1);
});

test('records a retried view once', async () => {
  const organization = await createOrganizationWithPatient(server);
  const view = buildView(organization.patient.id);

  await organization.caregiver.post('/audit-events', view);
  await organization.caregiver.post('/audit-events', view);

  expect(await listViews(organization)).toHaveLength(1);
});

test('records two cached views of the same moment', async () => {
  const organization = await createOrganizationWithPatient(server);

  await organization.caregiver.post('/audit-events', buildView(organization.patient.id));
  await organization.caregiver.post('/audit-events', buildView(organization.patient.id));

  expect(await listViews(organization)).toHaveLength(2);
});

test.each([
  [20, 1],
  [30, 2],
])('a view that the server answered %i s after it began has %i event(s)', async (delaySec, expectedCount) => {
  const organization = await createOrganizationWithPatient(server);
  const { caregiver, patient } = organization;
  await caregiver.get(`/patients/${patient.id}/chart`);

  await caregiver.post('/audit-events', buildView(patient.id, { at: getTime(-delaySec * 1000) }));

  expect(await listViews(organization)).toHaveLength(expectedCount);
});

test('refuses an ID that belongs to the view of another chart', async () => {
  const { caregiver, facility, patient } = await createOrganizationWithPatient(server);
  const otherPatient = await createPatient(caregiver, { facilityId: facility.id });
  const view = buildView(patient.id);
  await caregiver.post('/audit-events', view);

  const response = await caregiver.send('POST', '/audit-events', { ...view, entityId: otherPatient.id });

  expect(response).toMatchObject(buildError(409, 'id_conflict'));
});

test('records the view of a downloaded chart after access to it has ended', async () => {
  const organization = await createOrganizationWithPatient(server);
  const { admin, patient, facility } = organization;
  const nurse = await organization.addUser({ role: 'caregiver', facilityIds: [facility.id] });
  await nurse.post('/chart-downloads', { charts: [{ patientId: patient.id }] });
  await admin.patch(`/patients/${patient.id}`, {
    revision: 1,
    facilityId: (await organization.addFacility()).id,
  });

  await nurse.post('/audit-events', buildView(patient.id));

  expect(await listViews(organization)).toMatchObject([{ userId: nurse.id }]);
});

test('a patient whom the user never had is not found', async () => {
  const { patient, addUser } = await createOrganizationWithPatient(server);
  const outsider = await addUser({ role: 'caregiver' });

  expect(await outsider.send('POST', '/audit-events', buildView(patient.id))).toMatchObject(NOT_FOUND);
});

test("another organization's patient is not found", async () => {
  const { admin } = await createOrganizationWithPatient(server);
  const { patient } = await createOrganizationWithPatient(server);

  expect(await admin.send('POST', '/audit-events', buildView(patient.id))).toMatchObject(NOT_FOUND);
});

test('a suspended organization still records views', async () => {
  const organization = await createOrganizationWithPatient(server);
  await suspendOrganization(server, organization.orgId);

  await organization.caregiver.post('/audit-events', buildView(organization.patient.id));

  expect(await listViews(organization)).toHaveLength(1);
});

test('refuses any action but a view', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);

  const response = await caregiver.send(
    'POST',
    '/audit-events',
    buildView(patient.id, { action: 'patient.update' }),
  );

  expect(response).toMatchObject(buildFieldError('action'));
});
