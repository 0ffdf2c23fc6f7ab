import { extractText } from 'unpdf';
import { afterAll, expect, test, vi } from 'vitest';
import {
  createOrganizationWithPatient,
  createSignedEncounter,
  createSubmittedEncounter,
  listAuditActions,
  NOTE,
} from '../../test/builders';
import { buildError } from '../../test/expectedErrors';
import { startTestServer } from '../../test/testServer';

// The PDF process runs from its TypeScript source, which Vitest compiles for this process only.
vi.stubEnv('NODE_OPTIONS', '--import tsx');

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, patient } = await createOrganizationWithPatient(server);
const signedEncounter = await createSignedEncounter(clinician, patient.id);
const response = await fetch(`${server.url}/encounters/${signedEncounter.id}/pdf`, {
  headers: { Authorization: `Bearer ${caregiver.token}` },
});
const pdfBytes = new Uint8Array(await response.arrayBuffer());

test('the response is a PDF of the note', async () => {
  expect((await extractText(pdfBytes, { mergePages: true })).text).toContain(NOTE.plan);
});

test('the response is not cached, and its file name identifies nobody', () => {
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename=encounter.pdf',
    'cache-control': 'no-store',
  });
});

test('an export is audited', async () => {
  expect(await listAuditActions(admin, signedEncounter.id)).toContain('encounter.export');
});

test('an unsigned encounter has no PDF', async () => {
  const { id } = await createSubmittedEncounter(caregiver, patient.id);

  expect(await caregiver.send('GET', `/encounters/${id}/pdf`)).toMatchObject(
    buildError(409, 'encounter_not_signed'),
  );
});
