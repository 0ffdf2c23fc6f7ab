import {
  getAnswerProblems,
  getAnswerTypeProblems,
  isVitalAnswer,
  removeHiddenAnswers,
  type AnswerProblem,
  type AnswerProblemCode,
  type Answers,
  type FormField,
} from '@tendline/clinical-rules';
import { sql } from 'kysely';
import type { OrganizationContext } from '../context';
import { ValidationError } from '../errors';

const PROBLEM_MESSAGES: Record<AnswerProblemCode, string> = {
  unknown_field: 'The template has no such field',
  invalid_value: "Does not fit the field's type or options",
  required: 'Required',
  below_minimum: "Below the field's minimum",
  above_maximum: "Above the field's maximum",
  too_long: 'Exceeds the limit for free text',
};

function assertNoProblems(problems: AnswerProblem[]): void {
  if (problems.length === 0) return;
  throw new ValidationError(
    Object.fromEntries(problems.map(({ fieldKey, code }) => [`answers.${fieldKey}`, PROBLEM_MESSAGES[code]])),
  );
}

/** A draft may be incomplete, hold hidden answers, and refer to readings that are not uploaded yet. */
export function assertDraftAnswers(fields: FormField[], answers: Answers): void {
  assertNoProblems(getAnswerTypeProblems(fields, answers));
}

export function getReadingIds(answers: Answers): string[] {
  return Object.values(answers)
    .filter(isVitalAnswer)
    .map(({ readingId }) => readingId);
}

interface EncounterForm {
  patientId: string;
  fields: FormField[];
}

async function assertMatchingReadings(
  { db }: OrganizationContext,
  { patientId, fields }: EncounterForm,
  answers: Answers,
): Promise<void> {
  const readings = await db
    .selectFrom('vitalReadings')
    .select(['id', 'type', 'value'])
    .where('patientId', '=', patientId)
    .where('id', '=', sql<string>`any(${getReadingIds(answers)})`)
    .execute();

  const mismatchedFields = fields.filter(({ key, vitalType }) => {
    const answer = answers[key];
    if (!isVitalAnswer(answer)) return false;
    const reading = readings.find(({ id }) => id === answer.readingId);
    return !reading || reading.type !== vitalType || reading.value !== answer.value;
  });
  if (mismatchedFields.length === 0) return;
  const message = "Must name a reading of this patient with the field's vitalType and the given value";
  throw new ValidationError(
    Object.fromEntries(mismatchedFields.map(({ key }) => [`answers.${key}`, message])),
  );
}

/** Returns the answers to store with a submission or a signature, or throws a ValidationError. */
export async function finalizeAnswers(
  context: OrganizationContext,
  form: EncounterForm,
  answers: Answers,
): Promise<Answers> {
  assertDraftAnswers(form.fields, answers);
  const visibleAnswers = removeHiddenAnswers(form.fields, answers);
  assertNoProblems(getAnswerProblems(form.fields, visibleAnswers));
  await assertMatchingReadings(context, form, visibleAnswers);
  return visibleAnswers;
}
