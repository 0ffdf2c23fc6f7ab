import {
  isAnswered,
  parseDecimal,
  type Answer,
  type Answers,
  type FormField,
} from '@tendline/clinical-rules';

/** What an input holds: a number as its typed text, and null for no answer. */
export type FormValue = Answer | null;

/** By input name. */
export type FormValues = Record<string, FormValue>;

/** Everything that the user has entered. */
export interface FormInput {
  answers: Answers;
  /** The text of each number field that does not parse, by field key. It is kept until it is corrected. */
  unparsedTexts: Record<string, string>;
}

/** The prefix keeps a key such as `root` apart from the names that react-hook-form reserves. */
export function getInputName(fieldKey: string): string {
  return `answer_${fieldKey}`;
}

/** Names the flag that is true while a vitals field holds a typed reading that is not saved. */
export function getUnsavedReadingName(fieldKey: string): string {
  return `unsavedReading_${fieldKey}`;
}

export function convertToFormValue({ key }: FormField, { answers, unparsedTexts }: FormInput): FormValue {
  const answer = answers[key];
  return typeof answer === 'number' ? String(answer) : (answer ?? unparsedTexts[key] ?? null);
}

export function convertToFormValues(fields: FormField[], input: FormInput): FormValues {
  return Object.fromEntries(
    fields.map((field) => [getInputName(field.key), convertToFormValue(field, input)]),
  );
}

export function parseFormValues(fields: FormField[], values: FormValues): FormInput {
  const input: FormInput = { answers: {}, unparsedTexts: {} };
  for (const { key, type } of fields) {
    const value = values[getInputName(key)] ?? undefined;
    if (!isAnswered(value)) continue;
    if (type === 'number' && typeof value === 'string') {
      const number = parseDecimal(value);
      if (number !== null && Number.isFinite(number)) input.answers[key] = number;
      else input.unparsedTexts[key] = value;
    } else {
      input.answers[key] = value;
    }
  }
  return input;
}
