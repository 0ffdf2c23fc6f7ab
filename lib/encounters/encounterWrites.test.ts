import { startFakeApi, type FakeApi } from '@/dev/fake-api/server';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { buildPatient, buildRecords, buildUser } from '@/test/builders';

import { sendEncounterWrite, type EncounterWrite } from './encounterWrites';

const PATIENT = buildPatient();
const TARGET = {
  encounterId: 'encounter-1',
  patientId: PATIENT.id,
  templateId: 'template-1',
  templateName: 'Fall assessment',
  createdAt: '2026-03-04T08:00:00Z',
};
const AUTOSAVE: EncounterWrite = {
  ...TARGET,
  type: 'encounter_draft',
  body: { revision: 1, edit: { id: 'edit-1', sequence: 1 }, answers: { fall: true } },
};

let server: FakeApi;
let api: ApiClient;

beforeEach(async () => {
  const user = buildUser();
  server = await startFakeApi(buildRecords({ users: [user], patients: [PATIENT] }));
  server.records.userIdsByToken.set('token', user.id);
  api = createApiClient({ baseUrl: server.url, token: 'token' });
});

afterEach(() => server.stop());

test('creates an encounter that the server does not have, with its start time', async () => {
  await sendEncounterWrite(api, AUTOSAVE);

  expect(server.records.encounters).toMatchObject([{ createdAt: TARGET.createdAt, answers: { fall: true } }]);
});

test('creates it only once', async () => {
  await sendEncounterWrite(api, AUTOSAVE);
  await sendEncounterWrite(api, AUTOSAVE);

  expect(server.getRequests('POST /encounters')).toHaveLength(1);
});

test('does not create an encounter in order to discard it', async () => {
  server.setFault({ type: 'error', status: 404, code: 'not_found', requestPrefix: 'POST /encounters/' });

  await sendEncounterWrite(api, { ...TARGET, type: 'encounter_discard' });

  expect(server.getRequests('POST /encounters')).toEqual([]);
});
