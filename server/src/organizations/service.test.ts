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
