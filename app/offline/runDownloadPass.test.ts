import { waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { getEncounterKey, getPublishedTemplatesOptions } from '@/app/encounters/queries';
import type { Chart } from '@/lib/api/types';
import { CACHE_LIMITS, cacheKeys } from '@/lib/cache/cachePolicy';
import { getSavedChartIds } from '@/lib/cache/patientEntries';
import { getSavedPatients, readSavedPatientLists } from '@/lib/cache/savedPatients';
import { buildPatient, buildReading } from '@/test/builders';
import { silenceErrorReports } from '@/test/cacheFixture';
import { createDownloadFixture, DOWNLOAD_USER } from '@/test/downloadFixture';
import { buildEncounter, buildSignature, buildTemplate } from '@/test/encounterBuilders';

const patient = buildPatient();
const template = buildTemplate();

const buildPatients = (count: number) => range(count).map(() => buildPatient({ unit: 'West' }));

afterEach(() => jest.restoreAllMocks());

async function createDownloadedFixture() {
  const draft = buildEncounter(patient, {
    status: 'draft',
    createdBy: DOWNLOAD_USER.id,
    templateId: template.id,
  });
  const fixture = await createDownloadFixture({
    patients: [patient],
    templates: [template],
    encounters: [draft],
  });
  await fixture.runPass();
  return { ...fixture, draft };
}

test('saves the published templates', async () => {
  const { cache, context } = await createDownloadedFixture();

  const { queryKey } = getPublishedTemplatesOptions(context.api);
  expect(await cache.readEntry(queryKey)).toMatchObject({ data: [template] });
});

test("saves the user's drafts", async () => {
  const { cache, draft } = await createDownloadedFixture();

  expect(await cache.readEntry(getEncounterKey(draft.id))).toMatchObject({
    data: { encounter: { id: draft.id } },
  });
});

test('a second pass downloads no unchanged list, chart or draft', async () => {
  const { api, draft, runPass } = await createDownloadedFixture();

  await runPass();

  expect(api.getRequests('GET /patients')).toHaveLength(1);
  expect(api.getRequests(`GET /encounters/${draft.id}`)).toHaveLength(1);
  expect(api.getRequests('POST /chart-downloads')[1]?.body).toEqual({
    charts: [{ patientId: patient.id, version: expect.any(String) }],
  });
});

test('an unchanged chart takes the time of the pass that confirmed it', async () => {
  const { cache, runPass } = await createDownloadedFixture();
  const laterMs = Date.now() + 3_600_000;
  jest.spyOn(Date, 'now').mockReturnValue(laterMs);

  await runPass();

  expect(await cache.readEntry(cacheKeys.chart(patient.id))).toMatchObject({ updatedAt: laterMs });
});

test("a pass for a changed patient updates that patient's chart", async () => {
  const { api, cache, runPass } = await createDownloadedFixture();
  api.records.vitals.push(buildReading({ patientId: patient.id }));

  await runPass({ isFull: false, changedPatientIds: new Set([patient.id]) });

  expect((await cache.readEntry<Chart>(cacheKeys.chart(patient.id)))?.data.vitals).toHaveLength(1);
});

test('removes every copy of a patient whom the server no longer shows', async () => {
  const { api, cache, runPass } = await createDownloadedFixture();
  const encounter = buildEncounter(patient, buildSignature());
  await cache.writeEntry(getEncounterKey(encounter.id), { encounter }, { updatedAt: Date.now() });
  Object.assign(api.records, { patients: [], encounters: [] });

  await runPass();

  const entries = await Promise.all(cache.getEntries([]).map(({ key }) => cache.readEntry(key)));
  expect(JSON.stringify(entries)).not.toContain(patient.id);
});

test('drops the notes in memory of a patient whom the server no longer shows', async () => {
  const { api, context, draft, runPass } = await createDownloadedFixture();
  Object.assign(api.records, { patients: [], encounters: [] });

  await runPass();

  expect(context.queryClient.getQueryData(getEncounterKey(draft.id))).toBeUndefined();
});

test('a slow download does not replace the chart that a screen loaded meanwhile', async () => {
  const { api, cache, runPass } = await createDownloadFixture({ patients: [patient] });
  api.setFault({ type: 'delay', delayMs: 300, requestPrefix: 'POST /chart-downloads' });
  const pass = runPass();
  await waitFor(() => expect(api.getRequests('POST /chart-downloads')).toHaveLength(1), { interval: 5 });

  await cache.writeEntry(cacheKeys.chart(patient.id), 'newer chart', { updatedAt: Date.now() });
  await pass;

  expect(await cache.readEntry(cacheKeys.chart(patient.id))).toMatchObject({ data: 'newer chart' });
});

test("removes the list of a facility that is no longer the user's", async () => {
  const { cache, context, runPass } = await createDownloadedFixture();
  context.facilityIds = [];

  await runPass();

  expect(await readSavedPatientLists(cache)).toEqual([]);
});

test("keeps the limit of charts, with the user's unit among them", async () => {
  const patients = [...buildPatients(CACHE_LIMITS.chartCount), patient, ...buildPatients(10)];
  const { cache, runPass } = await createDownloadFixture({ patients });

  await runPass();

  expect(getSavedChartIds(cache)).toHaveLength(CACHE_LIMITS.chartCount);
  expect(getSavedChartIds(cache)).toContain(patient.id);
});

test('cuts a list at the limit, and does not download it again while it is unchanged', async () => {
  const patients = buildPatients(CACHE_LIMITS.patientCount + 1);
  const { api, cache, runPass } = await createDownloadFixture({ patients });
  await runPass();
  const pageCount = api.getRequests('GET /patients').length;

  await runPass();

  expect(getSavedPatients(await readSavedPatientLists(cache))).toHaveLength(CACHE_LIMITS.patientCount);
  expect(api.getRequests('GET /patients')).toHaveLength(pageCount);
});

test('stops downloading charts when the disk is full', async () => {
  silenceErrorReports();
  const { api, services, runPass } = await createDownloadFixture({ patients: buildPatients(60) });
  services.files.isDiskFull = true;

  await runPass();

  expect(api.getRequests('POST /chart-downloads')).toHaveLength(1);
});
