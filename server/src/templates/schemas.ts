import { z } from 'zod';
import { idSchema } from '../http/schemas';

const formFieldSchema = z
  .object({
    key: z.string(),
    sectionKey: z.string(),
    label: z.string(),
    type: z.enum(['text']),
    required: z.boolean(),
  })
  .meta({ id: 'FormField' });

export const formTemplateSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    version: z.int(),
    status: z.enum(['draft', 'published', 'retired']),
    sections: z.array(z.object({ key: z.string(), title: z.string() })),
    fields: z.array(formFieldSchema),
  })
  .meta({ id: 'FormTemplate' });

export type FormField = z.infer<typeof formFieldSchema>;
export type FormTemplate = z.infer<typeof formTemplateSchema>;
