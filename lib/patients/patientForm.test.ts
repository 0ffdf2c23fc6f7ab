import { buildPatient } from '@/test/builders';

import {
  EMPTY_FORM_VALUES,
  getChangedFields,
  getFormValues,
  patientFormSchema,
  type PatientFormValues,
} from './patientForm';

function parseForm(overrides: Partial<PatientFormValues>) {
  return patientFormSchema.safeParse({ ...getFormValues(buildPatient()), ...overrides });
}

function getInvalidPaths(overrides: Partial<PatientFormValues>): string[] {
  return [...new Set(parseForm(overrides).error?.issues.map(({ path }) => path.join('.')))];
}

test('reports every missing required field at once', () => {
  expect(getInvalidPaths(EMPTY_FORM_VALUES)).toEqual([
    'givenName',
    'familyName',
    'birthDate',
    'sex',
    'mrn',
    'facilityId',
  ]);
});

test.each(['1899-12-31', '2999-01-01'])('rejects the birth date %s', (birthDate) => {
  expect(getInvalidPaths({ birthDate })).toEqual(['birthDate']);
});

test.each([
  [32, []],
  [33, ['room']],
])('validates a room of %i characters', (length, expectedPaths) => {
  expect(getInvalidPaths({ room: '1'.repeat(length) })).toEqual(expectedPaths);
});

test('drops only the blank rows of a list', () => {
  const result = parseForm({ problems: [{ text: ' ' }, { text: ' Asthma ' }, { text: '' }] });

  expect(result.data?.problems).toEqual(['Asthma']);
});

test('rejects a dose without a medication', () => {
  const medications = [{ name: '', dose: '5 mg', product: null }];

  expect(getInvalidPaths({ medications })).toEqual(['medications.0.name']);
});

test('removes the drug code from a renamed medication', () => {
  const medications = [{ name: 'Warfarin', dose: '5 mg', product: { name: 'Apixaban', ndc: '0003-0894' } }];

  expect(parseForm({ medications }).data?.medications).toEqual([
    { name: 'Warfarin', dose: '5 mg', ndc: null },
  ]);
});

test("rejects a representative's phone without a name", () => {
  const representative = { name: '', relationship: '', phone: '216 555 0188' };

  expect(getInvalidPaths({ representative })).toEqual(['representative.name']);
});

test.each([
  ['recorded', ''],
  ['none_known', 'Latex'],
  ['not_recorded', 'Latex'],
] as const)('rejects allergyStatus=%s with the row "%s"', (allergyStatus, text) => {
  expect(getInvalidPaths({ allergyStatus, allergies: [{ text }] })).toEqual(['allergyStatus']);
});

test('includes only the edited field in the changes', () => {
  const patient = buildPatient({
    medications: [{ name: 'Apixaban', dose: '5 mg', ndc: '0003-0894' }],
    representative: { name: 'Elena Alvarez', relationship: 'Daughter', phone: '' },
  });

  const fields = patientFormSchema.parse({ ...getFormValues(patient), room: '' });

  expect(getChangedFields(patient, fields)).toEqual({ room: null });
});
