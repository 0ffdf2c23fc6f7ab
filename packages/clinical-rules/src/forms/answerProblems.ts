import { INPUT_LIMITS } from '../inputRules';
import { isAnswered, isAnswerOfField } from './answerValues';
import { getVisibleFields } from './branching';
import type { Answer, Answers, FormField } from './formTypes';

export type AnswerProblemCode =
  'unknown_field' | 'invalid_value' | 'required' | 'below_minimum' | 'above_maximum' | 'too_long';

export interface AnswerProblem {
  fieldKey: string;
  code: AnswerProblemCode;
}

/** Checks a draft, which may be incomplete or out of range but must fit its template. */
export function getAnswerTypeProblems(fields: FormField[], answers: Partial<Answers>): AnswerProblem[] {
  const fieldsByKey = new Map(fields.map((field) => [field.key, field]));
  return Object.entries(answers).flatMap(([fieldKey, answer]): AnswerProblem[] => {
    const field = fieldsByKey.get(fieldKey);
    if (!field) return [{ fieldKey, code: 'unknown_field' }];
    return isAnswered(answer) && !isAnswerOfField(field, answer) ? [{ fieldKey, code: 'invalid_value' }] : [];
  });
}

function getProblemCode(field: FormField, answer: Answer | undefined): AnswerProblemCode | null {
  if (!isAnswered(answer)) return field.required ? 'required' : null;
  if (!isAnswerOfField(field, answer)) return 'invalid_value';
  if (typeof answer === 'string' && answer.length > INPUT_LIMITS.freeTextLength) return 'too_long';
  if (typeof answer === 'number' && answer < (field.min ?? -Infinity)) return 'below_minimum';
  if (typeof answer === 'number' && answer > (field.max ?? Infinity)) return 'above_maximum';
  return null;
}

/** Checks the visible fields before a submission or a signature, in display order. */
export function getAnswerProblems(fields: FormField[], answers: Partial<Answers>): AnswerProblem[] {
  return getVisibleFields(fields, answers).flatMap((field) => {
    const code = getProblemCode(field, answers[field.key]);
    return code ? [{ fieldKey: field.key, code }] : [];
  });
}
