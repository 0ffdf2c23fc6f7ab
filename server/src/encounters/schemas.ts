import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  createNullableSchema,
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  inputTimestampSchema,
  pageQuerySchema,
  revisionSchema,
  sentAtSchema,
  timestampSchema,
} from '../http/schemas';
import { patientSummarySchema } from '../patients/schemas';
import { vitalFlagSchema, vitalReadingSchema } from '../vitals/schemas';

const answerTextSchema = z.string().max(INPUT_LIMITS.freeTextLength);

const vitalAnswerSchema = z
  .object({ readingId: idSchema, value: z.number().describe("The reading's stored, metric value") })
  .meta({ id: 'VitalAnswer' });

const answerSchema = z.union([
  answerTextSchema,
  z.number(),
  z.boolean(),
  z.array(answerTextSchema).max(INPUT_LIMITS.fieldOptionCount),
  vitalAnswerSchema,
]);

// Runs before the answers are parsed, which takes seconds for as many keys as fit in a body.
function checkAnswerCount(answers: unknown, refinement: z.RefinementCtx): unknown {
  if (Object.keys(answers ?? {}).length > INPUT_LIMITS.templateFieldCount) {
    refinement.addIssue(`Must be an object with at most ${INPUT_LIMITS.templateFieldCount} answers`);
  }
  return answers;
}

const answersSchema = z
  .preprocess(checkAnswerCount, z.record(z.string(), answerSchema))
  .meta({ id: 'Answers' });

const editTokenSchema = z
  .object({
    id: idSchema.describe("The same for one device's run of changes from one revision"),
    sequence: z.int32().min(0).describe('Increases with each change of the run'),
  })
  .meta({ id: 'EditToken' });

export const encounterSummarySchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    patient: patientSummarySchema,
    templateId: idSchema,
    templateName: z.string(),
    version: z.int().describe('1 for the original, and one more for each amendment'),
    status: z.enum(['draft', 'submitted', 'in_review', 'signed', 'amended']).meta({ id: 'EncounterStatus' }),
    callRequestId: idSchema.nullable(),
    reason: z.string().nullable().describe('The reason for the call that the encounter documents'),
    createdBy: idSchema,
    createdByName: z.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
    submittedAt: timestampSchema.nullable(),
    submittedByName: z.string().nullable(),
    reviewerName: z.string().nullable().describe('The clinician who has the encounter in review'),
    worstFlag: createNullableSchema(vitalFlagSchema).describe('Among its readings; null once it is signed'),
    signedBy: idSchema.nullable(),
    signedByName: z.string().nullable().describe('With the credential, as of the signature'),
    signedAt: timestampSchema.nullable(),
    assessment: z.string().nullable(),
  })
  .meta({ id: 'EncounterSummary' });

export const encounterSchema = z
  .object({
    ...encounterSummarySchema.shape,
    templateVersion: z.int(),
    answers: answersSchema,
    plan: z.string().nullable(),
    revision: revisionSchema,
    clinicianId: idSchema
      .nullable()
      .describe('Who started the encounter, accepted its call, or first worked on it'),
    firstVersionId: idSchema,
    previousVersionId: idSchema.nullable(),
    nextVersionId: idSchema.nullable(),
    amendmentReason: z.string().nullable(),
    lastEditId: idSchema.nullable().describe('The edit token ID of the last change'),
    vitals: z
      .array(vitalReadingSchema)
      .describe(
        'The attached readings, those that led to its call, and those of visible answers, newest first',
      ),
  })
  .meta({ id: 'Encounter' });

export const encounterVersionsSchema = z.object({ items: z.array(encounterSchema) });

export const createEncounterSchema = z
  .object({
    id: idSchema.optional(),
    patientId: idSchema,
    templateId: idSchema.optional(),
    answers: answersSchema.optional(),
    createdAt: inputTimestampSchema.optional(),
    sentAt: sentAtSchema,
  })
  .meta({ id: 'CreateEncounterRequest' });

const changeShape = {
  revision: revisionSchema,
  edit: editTokenSchema.optional(),
  answers: answersSchema.optional(),
};

export const submitEncounterSchema = z
  .object({ ...changeShape, submittedAt: inputTimestampSchema.optional(), sentAt: sentAtSchema })
  .meta({ id: 'SubmitEncounterRequest' });

export const updateEncounterSchema = z
  .object({
    ...changeShape,
    assessment: createOptionalTextSchema(INPUT_LIMITS.freeTextLength),
    plan: createOptionalTextSchema(INPUT_LIMITS.freeTextLength),
  })
  .meta({ id: 'UpdateEncounterRequest' });

const signedTextShape = {
  assessment: createTextSchema(INPUT_LIMITS.freeTextLength),
  plan: createTextSchema(INPUT_LIMITS.freeTextLength),
};

export const signEncounterSchema = z
  .object({ ...changeShape, ...signedTextShape })
  .meta({ id: 'SignEncounterRequest' });

export const amendEncounterSchema = z
  .object({
    id: idSchema.describe('Of the new version'),
    reason: createTextSchema(INPUT_LIMITS.freeTextLength),
    answers: answersSchema,
    ...signedTextShape,
  })
  .meta({ id: 'AmendEncounterRequest' });

export const encounterQuerySchema = pageQuerySchema.extend({
  patientId: idSchema.optional(),
  awaitingSignature: z.enum(['true', 'false']).optional(),
  ownDrafts: z.enum(['true', 'false']).optional(),
});

export type Encounter = z.infer<typeof encounterSchema>;
export type EncounterSummary = z.infer<typeof encounterSummarySchema>;
export type CreateEncounterRequest = z.infer<typeof createEncounterSchema>;
export type UpdateEncounterRequest = z.infer<typeof updateEncounterSchema>;
export type SubmitEncounterRequest = z.infer<typeof submitEncounterSchema>;
export type SignEncounterRequest = z.infer<typeof signEncounterSchema>;
export type AmendEncounterRequest = z.infer<typeof amendEncounterSchema>;
export type EditToken = z.infer<typeof editTokenSchema>;
export type EncounterQuery = z.infer<typeof encounterQuerySchema>;
