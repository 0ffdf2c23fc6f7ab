import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';
import { afterAll, describe, expect, test } from 'vitest';
import { GENERATED_USER_PASSWORD } from '../../dev/records';
import { createApiClient } from '../../test/apiClient';
import { buildReading, createOrganizationWithPatient } from '../../test/builders';
import { buildError } from '../../test/expectedErrors';
import { createTestOrganization } from '../../test/testOrganization';
import { startTestServer } from '../../test/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

async function createSuspendedOrganization() {
  const organization = await createOrganizationWithPatient(server);
  await server.context.systemDb
    .updateTable('organizations')
    .set({ status: 'suspended' })
    .where('id', '=', organization.orgId)
    .execute();
  return organization;
}

test('an organization without thresholds of its own reports the defaults', async () => {
  const { caregiver, orgId } = await createTestOrganization(server);

  expect(await caregiver.get('/organization')).toMatchObject({
    id: orgId,
    status: 'active',
    vitalThresholds: DEFAULT_VITAL_THRESHOLDS,
  });
});

describe('the idle lock time', () => {
  test('is five minutes by default', async () => {
    const { caregiver } = await createTestOrganization(server);

    expect(await caregiver.get('/organization')).toMatchObject({ idleLockMinutes: 5 });
  });

  test("reaches the organization's users once an admin changes it", async () => {
    const { admin, caregiver } = await createTestOrganization(server);

    await admin.send('PATCH', '/organization', { idleLockMinutes: 10 });

    expect(await caregiver.get('/organization')).toMatchObject({ idleLockMinutes: 10 });
  });

  test('stays as it was in another organization', async () => {
    const { admin } = await createTestOrganization(server);
    const otherOrganization = await createTestOrganization(server);

    await admin.send('PATCH', '/organization', { idleLockMinutes: 10 });

    expect(await otherOrganization.admin.get('/organization')).toMatchObject({ idleLockMinutes: 5 });
  });

  test('is audited when it changes', async () => {
    const { admin, orgId } = await createTestOrganization(server);

    await admin.send('PATCH', '/organization', { idleLockMinutes: 10 });

    expect(await admin.get('/audit-events')).toMatchObject({
      items: expect.arrayContaining([
        expect.objectContaining({ action: 'organization.update', userId: admin.id, entityId: orgId }),
      ]),
    });
  });

  test.each([
    [0, 400],
    [1, 200],
    [60, 200],
    [61, 400],
    [2.5, 400],
  ])('of %d minutes is answered with %i', async (idleLockMinutes, status) => {
    const { admin } = await createTestOrganization(server);

    expect(await admin.send('PATCH', '/organization', { idleLockMinutes })).toMatchObject({ status });
  });
});

describe('a suspended organization', () => {
  test('reports its status', async () => {
    const { caregiver } = await createSuspendedOrganization();

    expect(await caregiver.get('/organization')).toMatchObject({ status: 'suspended' });
  });

  test('refuses a write', async () => {
    const { caregiver, patient } = await createSuspendedOrganization();

    expect(await caregiver.send('POST', '/vitals', buildReading({ patientId: patient.id }))).toMatchObject(
      buildError(403, 'organization_suspended'),
    );
  });

  test('still opens a chart', async () => {
    const { caregiver, patient } = await createSuspendedOrganization();

    expect(await caregiver.get(`/patients/${patient.id}/chart`)).toMatchObject({ patient });
  });

  test('still allows a login', async () => {
    const { caregiver } = await createSuspendedOrganization();
    const credentials = { email: caregiver.email, password: GENERATED_USER_PASSWORD };

    expect(await createApiClient(server.url).send('POST', '/auth/login', credentials)).toMatchObject({
      status: 200,
    });
  });

  test('still allows a logout', async () => {
    const { caregiver } = await createSuspendedOrganization();

    expect(await caregiver.send('POST', '/auth/logout')).toMatchObject({ status: 204 });
  });
});
