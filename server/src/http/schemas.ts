import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import { ERROR_CODES } from '../errors';

const DEFAULT_PAGE_SIZE = 50;

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const revisionSchema = z.int().min(1);
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();

/** A timestamp in a request. The range excludes values that ISO 8601 allows and PostgreSQL rejects. */
export const inputTimestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .transform((text) => new Date(text))
  .refine((date) => date.getTime() >= 0 && date.getUTCFullYear() <= 9999, 'Must be from 1970 to 9999');

export const sentAtSchema = inputTimestampSchema
  .optional()
  .describe(
    "The device's clock when it sent this attempt. Corrects the request's other times if that is wrong",
  );

/** Trimmed text that must not be empty. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

/** Trimmed text that may be omitted or null. Blank text becomes null. */
export function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .nullable()
    .transform((text) => text || null)
    .optional();
}

/** Use this instead of `.nullable()` on a named schema, where the OpenAPI document would lose `null`. */
export function createNullableSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.union([schema, z.null()]);
}

export const pageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(INPUT_LIMITS.pageSize).default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorSchema = z
  .object({
    code: z.enum(ERROR_CODES).meta({ id: 'ErrorCode' }),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorSchema>;
