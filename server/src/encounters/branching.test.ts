import {
  FIELD_TYPES,
  OPERATORS_BY_FIELD_TYPE,
  type Answer,
  type Answers,
  type BranchingRule,
  type FieldType,
  type FormField,
} from '@tendline/clinical-rules';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createOrganizationWithPatient, createReading } from '../../test/builders';
import { buildFormField, createPublishedTemplate } from '../../test/templateBuilders';
import { startTestServer } from '../../test/testServer';
import type { ErrorResponse } from '../http/schemas';
import type { Encounter } from './schemas';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, caregiver, patient } = await createOrganizationWithPatient(server);
const readings = await Promise.all(
  [88, 92, 96].map((value) => createReading(caregiver, { patientId: patient.id, value })),
);

// Few values for each type, so that rules are often met.
const OPTIONS = ['Hip', 'Head', 'Knee'];
const RULE_VALUES: Record<FieldType, BranchingRule['value'][]> = {
  text: ['pain', 'chest pain', 'cough'],
  number: [0, 1, 2],
  choice: OPTIONS,
  multi: OPTIONS,
  date: ['2025-12-31', '2026-01-01', '2026-01-02'],
  yesno: [true, false],
  vitals: [88, 92, 96],
};
const ANSWER_VALUES: Record<FieldType, Answer[]> = {
  ...RULE_VALUES,
  text: [...RULE_VALUES.text, ' '],
  multi: [['Hip'], ['Head', 'Knee'], OPTIONS, []],
  vitals: readings.map(({ id, value }) => ({ readingId: id, value })),
};

function createRuleArbitrary(earlierTypes: FieldType[]): fc.Arbitrary<BranchingRule | undefined> {
  if (earlierTypes.length === 0) return fc.constant(undefined);
  const rules = earlierTypes.map((type, index) =>
    fc.record({
      fieldKey: fc.constant(`field${index}`),
      op: fc.constantFrom(...OPERATORS_BY_FIELD_TYPE[type]),
      value: fc.constantFrom(...RULE_VALUES[type]),
    }),
  );
  return fc.option(fc.oneof(...rules), { nil: undefined, freq: 3 });
}

function createFieldArbitrary(type: FieldType, index: number, types: FieldType[]): fc.Arbitrary<FormField> {
  return fc
    .record({ required: fc.boolean(), showIf: createRuleArbitrary(types.slice(0, index)) })
    .map((settings) =>
      buildFormField({
        ...settings,
        key: `field${index}`,
        type,
        options: type === 'choice' || type === 'multi' ? OPTIONS : undefined,
        vitalType: type === 'vitals' ? 'spo2' : undefined,
      }),
    );
}

const submissionArbitrary = fc
  .array(fc.constantFrom(...FIELD_TYPES), { minLength: 3, maxLength: 10 })
  .chain((types) => fc.tuple(...types.map(createFieldArbitrary)))
  .chain((fields) => {
    const answerEntries = fields.map(
      ({ key, type }) => [key, fc.constantFrom(...ANSWER_VALUES[type])] as const,
    );
    const answers = fc.record(Object.fromEntries(answerEntries), { requiredKeys: [], noNullPrototype: true });
    return fc.record({ fields: fc.constant(fields), answers });
  });

// The oracle restates the rules by recursion, and shares no code with the evaluator.

function hasContent(answer: Answer | undefined): answer is Answer {
  return !['undefined', '" "', '[]'].includes(String(JSON.stringify(answer)));
}

function matchesRule({ op, value }: BranchingRule, answer: Answer): boolean {
  if (Array.isArray(answer)) return answer.includes(String(value));
  const operand = typeof answer === 'object' ? answer.value : answer;
  return {
    eq: operand === value,
    neq: operand !== value,
    gt: operand > value,
    lt: operand < value,
    includes: String(operand).includes(String(value)),
  }[op];
}

function isShown(fields: FormField[], answers: Partial<Answers>, fieldKey: string): boolean {
  const rule = fields.find(({ key }) => key === fieldKey)?.showIf;
  if (!rule) return true;
  const answer = answers[rule.fieldKey];
  return isShown(fields, answers, rule.fieldKey) && hasContent(answer) && matchesRule(rule, answer);
}

function getExpectedOutcome(fields: FormField[], answers: Partial<Answers>) {
  const shownFields = fields.filter(({ key }) => isShown(fields, answers, key));
  const missingPaths = shownFields
    .filter(({ key, required }) => required && !hasContent(answers[key]))
    .map(({ key }) => `answers.${key}`);
  if (missingPaths.length > 0) return { missingPaths };
  const storedEntries = shownFields.map(({ key }) => [key, answers[key]] as const);
  return { storedAnswers: Object.fromEntries(storedEntries.filter(([, answer]) => hasContent(answer))) };
}

async function submitAnswers(fields: FormField[], answers: Partial<Answers>) {
  const template = await createPublishedTemplate(admin, { fields });
  const { id, revision } = await caregiver.post<Encounter>('/encounters', {
    patientId: patient.id,
    templateId: template.id,
    answers,
  });
  const { body } = await caregiver.send<ErrorResponse>('POST', `/encounters/${id}/submit`, { revision });
  const encounter = await caregiver.get<Encounter>(`/encounters/${id}`);
  return encounter.status === 'submitted'
    ? { storedAnswers: encounter.answers }
    : { missingPaths: Object.keys(body.fieldErrors ?? {}) };
}

test('a submitted encounter never holds a hidden answer and never lacks a visible required one', async () => {
  const counts = { refused: 0, cleared: 0 };

  await fc.assert(
    fc.asyncProperty(submissionArbitrary, async ({ fields, answers }) => {
      const outcome = await submitAnswers(fields, answers);

      expect(outcome).toEqual(getExpectedOutcome(fields, answers));
      if (outcome.missingPaths) counts.refused += 1;
      else if (Object.keys(answers).some((key) => !isShown(fields, answers, key))) counts.cleared += 1;
    }),
    { seed: 1, numRuns: 200 },
  );

  // The generator must reach both halves of the property.
  expect(Math.min(counts.refused, counts.cleared)).toBeGreaterThan(20);
}, 60_000);
