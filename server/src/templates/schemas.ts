import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  createNullableSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  revisionSchema,
  timestampSchema,
} from '../http/schemas';
import { checkFormStructure, formDefinitionShape } from './formSchemas';

const versionShape = {
  id: idSchema,
  name: z.string(),
  description: z.string().nullable(),
  version: z.int(),
  status: z.enum(['draft', 'published', 'retired']).meta({ id: 'TemplateStatus' }),
  revision: revisionSchema,
  updatedAt: timestampSchema,
};

const isDefaultSchema = z
  .boolean()
  .describe('Whether this form documents a call for which nobody began a note');

export const formTemplateSchema = z
  .object({
    ...versionShape,
    familyId: idSchema.describe('Shared by all versions of one form'),
    isDefault: isDefaultSchema,
    ...formDefinitionShape,
  })
  .meta({ id: 'FormTemplate' });

const templateSummarySchema = z
  .object({ ...versionShape, fieldCount: z.int() })
  .meta({ id: 'TemplateSummary' });

export const templateFamilySchema = z
  .object({
    id: idSchema,
    name: z.string().describe('That of the newest version'),
    isDefault: isDefaultSchema,
    draft: createNullableSchema(templateSummarySchema),
    published: createNullableSchema(templateSummarySchema),
    latest: templateSummarySchema,
  })
  .meta({ id: 'TemplateFamily' });

const contentShape = {
  name: createTextSchema(INPUT_LIMITS.nameLength),
  description: createOptionalTextSchema(INPUT_LIMITS.helpTextLength),
  ...formDefinitionShape,
};

export const createTemplateSchema = z
  .object({
    id: idSchema.optional(),
    familyId: idSchema.optional().describe('Makes the draft the next version of this form'),
    ...contentShape,
  })
  .superRefine(checkFormStructure)
  .meta({ id: 'CreateTemplateRequest' });

export const updateTemplateSchema = z
  .object({ revision: revisionSchema, ...contentShape })
  .superRefine(checkFormStructure)
  .meta({ id: 'UpdateTemplateRequest' });

export const publishTemplateSchema = z
  .object({ revision: revisionSchema })
  .meta({ id: 'PublishTemplateRequest' });

export type FormTemplate = z.infer<typeof formTemplateSchema>;
export type TemplateSummary = z.infer<typeof templateSummarySchema>;
export type TemplateFamily = z.infer<typeof templateFamilySchema>;
export type CreateTemplateRequest = z.infer<typeof createTemplateSchema>;
export type UpdateTemplateRequest = z.infer<typeof updateTemplateSchema>;
