import { ValidationError } from '../errors';
import type { FormField } from '../templates/schemas';

type Answers = Record<string, string>;

export function assertKnownAnswers(fields: FormField[], answers: Answers): void {
  const unknownKey = Object.keys(answers).find((key) => !fields.some((field) => field.key === key));
  if (unknownKey !== undefined) {
    throw new ValidationError({ [`answers.${unknownKey}`]: 'The template has no such field' });
  }
}

export function assertRequiredAnswers(fields: FormField[], answers: Answers): void {
  const missingFields = fields.filter(({ key, required }) => required && !answers[key]?.trim());
  if (missingFields.length > 0) {
    throw new ValidationError(
      Object.fromEntries(missingFields.map(({ key }) => [`answers.${key}`, 'Required'])),
    );
  }
}
