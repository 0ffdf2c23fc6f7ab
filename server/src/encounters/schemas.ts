import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  revisionSchema,
  timestampSchema,
} from '../http/schemas';
import { patientSummarySchema } from '../patients/schemas';
import { vitalReadingSchema } from '../vitals/schemas';

const answersSchema = z.record(z.string(), z.string().max(INPUT_LIMITS.freeTextLength));

export const encounterSummarySchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    patient: patientSummarySchema,
    templateName: z.string(),
    status: z.enum(['draft', 'submitted', 'in_review', 'signed', 'amended']).meta({ id: 'EncounterStatus' }),
    callRequestId: idSchema.nullable(),
    reason: z.string().nullable().describe('The reason for the call that the encounter documents'),
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: timestampSchema,
    signedBy: idSchema.nullable(),
    signedByName: z.string().nullable().describe('With the credential, as of the signature'),
    signedAt: timestampSchema.nullable(),
    assessment: z.string().nullable(),
  })
  .meta({ id: 'EncounterSummary' });

export const encounterSchema = z
  .object({
    ...encounterSummarySchema.shape,
    templateId: idSchema,
    templateVersion: z.int(),
    answers: answersSchema,
    plan: z.string().nullable(),
    revision: revisionSchema,
    vitals: z.array(vitalReadingSchema),
  })
  .meta({ id: 'Encounter' });

export const createEncounterSchema = z
  .object({
    id: idSchema.optional(),
    patientId: idSchema,
    templateId: idSchema.optional(),
    answers: answersSchema.optional(),
  })
  .meta({ id: 'CreateEncounterRequest' });

const changeShape = { revision: revisionSchema, answers: answersSchema.optional() };

export const submitEncounterSchema = z.object(changeShape).meta({ id: 'SubmitEncounterRequest' });

export const updateEncounterSchema = z
  .object({
    ...changeShape,
    assessment: createOptionalTextSchema(INPUT_LIMITS.freeTextLength),
    plan: createOptionalTextSchema(INPUT_LIMITS.freeTextLength),
  })
  .meta({ id: 'UpdateEncounterRequest' });

export const signEncounterSchema = z
  .object({
    ...changeShape,
    assessment: createTextSchema(INPUT_LIMITS.freeTextLength),
    plan: createTextSchema(INPUT_LIMITS.freeTextLength),
  })
  .meta({ id: 'SignEncounterRequest' });

export const encounterQuerySchema = pageQuerySchema.extend({
  patientId: idSchema.optional(),
  awaitingSignature: z.enum(['true', 'false']).optional(),
});

export type Encounter = z.infer<typeof encounterSchema>;
export type EncounterSummary = z.infer<typeof encounterSummarySchema>;
export type CreateEncounterRequest = z.infer<typeof createEncounterSchema>;
export type UpdateEncounterRequest = z.infer<typeof updateEncounterSchema>;
export type SubmitEncounterRequest = z.infer<typeof submitEncounterSchema>;
export type SignEncounterRequest = z.infer<typeof signEncounterSchema>;
export type EncounterQuery = z.infer<typeof encounterQuerySchema>;
