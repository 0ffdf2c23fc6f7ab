import type { z } from 'zod';
import { ValidationError } from '../errors';

const MAX_REPORTED_ISSUE_COUNT = 20;

// PostgreSQL rejects NUL in text, and both NUL and unpaired surrogates in jsonb.
function isStorableText(text: string): boolean {
  return !text.includes('\0') && text.isWellFormed();
}

function findUnstorableTextPath(value: unknown): string[] | null {
  if (typeof value === 'string') return isStorableText(value) ? null : [];
  if (typeof value !== 'object' || value === null) return null;
  for (const [key, item] of Object.entries(value)) {
    const path = isStorableText(key) ? findUnstorableTextPath(item) : [];
    if (path) return [key.toWellFormed(), ...path];
  }
  return null;
}

/** Parses `input` or throws a ValidationError. `inputName` is the field path of an error at the root. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  inputName: string,
): z.output<Schema> {
  const formatPath = (path: PropertyKey[]) => path.map(String).join('.') || inputName;

  const result = schema.safeParse(input);
  if (!result.success) {
    const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    throw new ValidationError(
      Object.fromEntries(issues.map(({ path, message }) => [formatPath(path), message])),
    );
  }

  // Checked after parsing, when the schema has bounded the depth.
  const unstorablePath = findUnstorableTextPath(result.data);
  if (unstorablePath) {
    throw new ValidationError({
      [formatPath(unstorablePath)]: 'Must not contain a NUL character or an unpaired surrogate',
    });
  }
  return result.data;
}
