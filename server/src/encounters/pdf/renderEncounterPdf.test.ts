import type { Answers, FormField } from '@tendline/clinical-rules';
import { extractText } from 'unpdf';
import { afterAll, expect, test } from 'vitest';
import { createAmendment, createPatient, createReading, NOTE } from '../../../test/builders';
import { buildFormField, createPublishedTemplate } from '../../../test/templateBuilders';
import { createTestOrganization } from '../../../test/testOrganization';
import { startTestServer } from '../../../test/testServer';
import { runInSession } from '../../auth/sessions';
import { loadEncounterDocument } from '../export';
import type { Encounter } from '../schemas';
import { renderEncounterPdf } from './renderEncounterPdf';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, clinician, facility } = await createTestOrganization(server, {
  name: 'Buckeye Care',
});
const patient = await createPatient(caregiver, {
  facilityId: facility.id,
  givenName: 'Lan',
  familyName: 'Nguyễn',
  mrn: '00417',
});

async function signNote({
  fields = [buildFormField()],
  answers = {},
  plan = NOTE.plan,
}: { fields?: FormField[]; answers?: Answers; plan?: string } = {}): Promise<Encounter> {
  const template = await createPublishedTemplate(admin, { fields });
  const { id } = await clinician.post<Encounter>('/encounters', {
    patientId: patient.id,
    templateId: template.id,
  });
  return clinician.post(`/encounters/${id}/sign`, { revision: 1, answers, ...NOTE, plan });
}

async function readPages({ id }: Encounter): Promise<string[]> {
  const document = await runInSession(server.context, caregiver.token, (context) =>
    loadEncounterDocument(context, id),
  );
  const { text } = await extractText(new Uint8Array(await renderEncounterPdf(document)));
  return text.map((pageText) => pageText.replaceAll(/\s+/g, ' '));
}

async function readText(encounter: Encounter): Promise<string> {
  return (await readPages(encounter)).join(' ');
}

test('every page names the organization, the patient and its number', async () => {
  const pages = await readPages(await signNote({ plan: 'Observe. '.repeat(2000) }));

  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries()) {
    expect(page).toContain('Nguyễn, Lan Buckeye Care Born Mar 4, 1941 · MRN 00417');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  }
});

test('text of the maximum length is complete', async () => {
  const text = await readText(await signNote({ answers: { notes: 'Observe. '.repeat(2222) } }));

  expect(text.match(/Observe\./g)).toHaveLength(2222);
});

test('all 300 fields of a template are printed', async () => {
  const fields = Array.from({ length: 300 }, (_, index) =>
    buildFormField({ key: `field${index}`, type: 'yesno' }),
  );
  const answers = Object.fromEntries(fields.map(({ key }) => [key, true]));

  expect((await readText(await signNote({ fields, answers }))).match(/Notes Yes/g)).toHaveLength(300);
});

test.each<[Partial<FormField>, Answers[string], string]>([
  [{ type: 'yesno' }, false, 'No'],
  [{ type: 'number', unit: 'cm' }, 0, '0 cm'],
  [{ type: 'date' }, '2026-01-01', 'Jan 1, 2026'],
  [{ type: 'multi', options: ['Hip, left', 'Head'] }, ['Hip, left', 'Head'], 'Hip, left; Head'],
])('an answer to %j reads as words', async (settings, answer, expectedText) => {
  const encounter = await signNote({ fields: [buildFormField(settings)], answers: { notes: answer } });

  expect(await readText(encounter)).toContain(`Notes ${expectedText}`);
});

test('a hidden field is not printed', async () => {
  const fields = [
    buildFormField({ key: 'hasFallen', type: 'yesno' }),
    buildFormField({ label: 'Injury site', showIf: { fieldKey: 'hasFallen', op: 'eq', value: true } }),
  ];

  expect(await readText(await signNote({ fields, answers: { hasFallen: false } }))).not.toContain(
    'Injury site',
  );
});

test.each([
  [{ type: 'temp', value: 100.4, unit: '°F' }, 'Temperature 100.4 °F (38.0 °C) HIGH'],
  [{ type: 'spo2', value: 82, oxygenFlowLpm: 0 }, 'SpO₂ 82 % on room air CRITICAL'],
  [{ type: 'bp', value: 120, value2: 70 }, 'Blood pressure 120/70 mmHg No alert'],
] as const)("%j is listed with its unit, its flag and the facility's time", async (entry, expectedText) => {
  const reading = await createReading(admin, {
    ...entry,
    patientId: patient.id,
    takenAt: '2026-07-01T03:30:00Z',
  });
  const fields = [buildFormField({ type: 'vitals', vitalType: entry.type })];
  const answers = { notes: { readingId: reading.id, value: reading.value } };

  expect(await readText(await signNote({ fields, answers }))).toContain(
    `${expectedText} Jun 30, 2026, 11:30 PM EDT`,
  );
});

test('the assessment, the plan and the signature are printed', async () => {
  expect(await readText(await signNote())).toContain(
    `Assessment ${NOTE.assessment} Plan ${NOTE.plan} Signature Electronically signed by Priya Nair, NP`,
  );
});

test('Cyrillic and clinical symbols are printed as they are', async () => {
  const plan = 'Жалобы на боль. SpO₂ ≥ 92 % → 5 μg, 3x4 cm';

  expect(await readText(await signNote({ plan }))).toContain(`Plan ${plan} Signature`);
});

test('a character that the font lacks is printed as its code point, with an explanation', async () => {
  const text = await readText(await signNote({ plan: 'Call 陈 😀\u202e' }));

  expect(text).toContain('Call [U+9648] [U+1F600][U+202E]');
  expect(text).toContain('is the Unicode number of a character');
});

test('an amendment lists its reason and what it changed', async () => {
  const amendment = await createAmendment(clinician, (await signNote()).id, {
    reason: 'Wrong flow',
    answers: { notes: 'Cough' },
  });

  expect(await readText(amendment)).toMatch(
    /Version 2 \(this copy\) Amended by .* Reason: Wrong flow Changed: Notes; Plan/,
  );
});

test('only a superseded version is marked, on every page', async () => {
  const original = await signNote({ plan: 'Observe. '.repeat(1000) });
  const amendment = await createAmendment(clinician, original.id);

  expect((await readPages(original)).filter((page) => !page.includes('SUPERSEDED'))).toEqual([]);
  expect(await readText(amendment)).not.toContain('SUPERSEDED');
});
