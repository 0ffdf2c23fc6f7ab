import { randomUUID } from 'node:crypto';
import { CHART_DOWNLOAD_BATCH_SIZE } from '@tendline/clinical-rules';
import { afterAll, expect, test } from 'vitest';
import type { ApiClient } from '../../test/apiClient';
import { createOrganizationWithPatient, createReading, createSignedEncounter } from '../../test/builders';
import { suspendOrganization } from '../../test/callBuilders';
import { buildFieldError } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';
import type { AuditEvent } from '../audit/schemas';
import type { Page } from '../database/pagination';
import type { ChartDownload } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

type Organization = Awaited<ReturnType<typeof createOrganizationWithPatient>>;

function downloadChart(client: ApiClient, patientId: string, version?: string): Promise<ChartDownload> {
  return client.post('/chart-downloads', { charts: [{ patientId, version }] });
}

async function downloadVersion({ caregiver, patient }: Organization): Promise<string | undefined> {
  return (await downloadChart(caregiver, patient.id)).changed[0]?.version;
}

async function listChartActions({ admin, patient }: Organization): Promise<string[]> {
  const { items } = await admin.get<Page<AuditEvent>>(`/audit-events?patientId=${patient.id}`);
  return items.map(({ action }) => action).filter((action) => action.startsWith('chart.'));
}

test('a download holds the same chart as a view', async () => {
  const { caregiver, patient } = await createOrganizationWithPatient(server);
  await createReading(caregiver, { patientId: patient.id });

  const { changed } = await downloadChart(caregiver, patient.id);

  expect(changed[0]?.chart).toEqual(await caregiver.get(`/patients/${patient.id}/chart`));
});

test('a download is audited, and not as a view', async () => {
  const organization = await createOrganizationWithPatient(server);

  await downloadVersion(organization);

  expect(await listChartActions(organization)).toEqual(['chart.download']);
});

test('an unchanged chart is neither sent nor audited again', async () => {
  const organization = await createOrganizationWithPatient(server);
  const { caregiver, patient } = organization;

  const download = await downloadChart(caregiver, patient.id, await downloadVersion(organization));

  expect(download).toMatchObject({ changed: [], unchangedPatientIds: [patient.id] });
  expect(await listChartActions(organization)).toHaveLength(1);
});

test.each<[string, (organization: Organization) => Promise<unknown>]>([
  ['a reading', ({ caregiver, patient }) => createReading(caregiver, { patientId: patient.id })],
  ['a signed note', ({ clinician, patient }) => createSignedEncounter(clinician, patient.id)],
  [
    'an edit',
    ({ caregiver, patient }) => caregiver.patch(`/patients/${patient.id}`, { revision: 1, room: '2' }),
  ],
])('the chart is sent again after %s', async (_description, changeChart) => {
  const organization = await createOrganizationWithPatient(server);
  const version = await downloadVersion(organization);

  await changeChart(organization);

  const { changed } = await downloadChart(organization.caregiver, organization.patient.id, version);
  expect(changed).toHaveLength(1);
});

test("a patient outside the user's scope is unavailable, even with a current version", async () => {
  const organization = await createOrganizationWithPatient(server);
  const { id } = organization.patient;
  const outsider = await organization.addUser({ role: 'caregiver' });

  expect(await downloadChart(outsider, id, await downloadVersion(organization))).toEqual({
    changed: [],
    unchangedPatientIds: [],
    unavailablePatientIds: [id],
  });
});

test("another organization's patient is unavailable", async () => {
  const { admin } = await createOrganizationWithPatient(server);
  const { patient } = await createOrganizationWithPatient(server);

  expect(await downloadChart(admin, patient.id)).toMatchObject({ unavailablePatientIds: [patient.id] });
});

test('a suspended organization can download', async () => {
  const organization = await createOrganizationWithPatient(server);
  await suspendOrganization(server, organization.orgId);

  expect(await downloadVersion(organization)).toEqual(expect.any(String));
});

test('refuses more charts than one batch', async () => {
  const { caregiver } = await createOrganizationWithPatient(server);
  const charts = Array.from({ length: CHART_DOWNLOAD_BATCH_SIZE + 1 }, () => ({ patientId: randomUUID() }));

  expect(await caregiver.send('POST', '/chart-downloads', { charts })).toMatchObject(
    buildFieldError('charts'),
  );
});
