import {
  ALLERGY_STATUSES,
  CODE_STATUSES,
  INPUT_LIMITS,
  PATIENT_STATUSES,
  SEXES,
} from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  createNullableSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  revisionSchema,
  timestampSchema,
} from '../http/schemas';
import { vitalReadingSchema } from '../vitals/schemas';

const sexSchema = z.enum(SEXES).meta({ id: 'Sex' });
const patientStatusSchema = z.enum(PATIENT_STATUSES).meta({ id: 'PatientStatus' });
const allergyStatusSchema = z.enum(ALLERGY_STATUSES).meta({ id: 'AllergyStatus' });
const codeStatusSchema = createNullableSchema(z.enum(CODE_STATUSES).meta({ id: 'CodeStatus' }));

export const patientSummarySchema = z
  .object({
    id: idSchema,
    facilityId: idSchema,
    givenName: z.string(),
    familyName: z.string(),
    birthDate: dateSchema,
    sex: sexSchema,
    unit: z.string().nullable(),
    room: z.string().nullable(),
    mrn: z.string(),
    status: patientStatusSchema,
    allergyStatus: allergyStatusSchema,
    allergies: z.array(z.string()),
    codeStatus: codeStatusSchema,
    precautions: z.array(z.string()),
  })
  .meta({ id: 'PatientSummary' });

export const alertReadingSchema = vitalReadingSchema.pick({
  type: true,
  value: true,
  value2: true,
  flag: true,
  takenAt: true,
});

export const patientListItemSchema = z
  .object({
    ...patientSummarySchema.shape,
    alertReading: alertReadingSchema
      .nullable()
      .describe("The worst flagged reading among each type's latest of the last 24 hours"),
  })
  .meta({ id: 'PatientListItem' });

export const patientSchema = z
  .object({
    ...patientSummarySchema.shape,
    orgId: idSchema,
    source: z.enum(['manual', 'emr']),
    externalId: z.string().nullable(),
    medications: z.array(z.object({ name: z.string(), dose: z.string(), ndc: z.string().nullable() })),
    problems: z.array(z.string()),
    representative: z.object({ name: z.string(), relationship: z.string(), phone: z.string() }).nullable(),
    revision: revisionSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Patient' });

const nameSchema = createTextSchema(INPUT_LIMITS.nameLength);
const listItemSchema = createTextSchema(INPUT_LIMITS.listItemLength);
const textListSchema = z.array(listItemSchema).max(INPUT_LIMITS.listItemCount);
const detailSchema = z.string().trim().max(INPUT_LIMITS.listItemLength);

const medicationInputSchema = z.object({
  name: listItemSchema,
  dose: detailSchema,
  ndc: createOptionalTextSchema(INPUT_LIMITS.listItemLength),
});

const patientFieldsSchema = z.object({
  facilityId: idSchema,
  givenName: nameSchema,
  familyName: nameSchema,
  birthDate: dateSchema,
  sex: sexSchema,
  mrn: createTextSchema(INPUT_LIMITS.mrnLength),
  unit: createOptionalTextSchema(INPUT_LIMITS.nameLength),
  room: createOptionalTextSchema(INPUT_LIMITS.roomLength),
  allergyStatus: allergyStatusSchema.optional(),
  allergies: textListSchema.optional(),
  medications: z.array(medicationInputSchema).max(INPUT_LIMITS.listItemCount).optional(),
  problems: textListSchema.optional(),
  codeStatus: codeStatusSchema.optional(),
  precautions: textListSchema.optional(),
  status: patientStatusSchema.optional(),
  representative: z.object({ name: nameSchema, relationship: detailSchema, phone: detailSchema }).nullish(),
});

export const createPatientSchema = patientFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreatePatientRequest' });

export const updatePatientSchema = patientFieldsSchema
  .partial()
  .extend({ revision: revisionSchema })
  .meta({ id: 'UpdatePatientRequest' });

export const patientQuerySchema = pageQuerySchema.extend({
  search: z.string().max(INPUT_LIMITS.listItemLength).optional(),
  facilityId: idSchema.optional(),
  unit: z.string().max(INPUT_LIMITS.nameLength).optional(),
});

export const patientListVersionSchema = z.object({ version: z.string(), serverTime: timestampSchema });

export type Patient = z.infer<typeof patientSchema>;
export type PatientSummary = z.infer<typeof patientSummarySchema>;
export type PatientListItem = z.infer<typeof patientListItemSchema>;
export type PatientFields = z.infer<typeof patientFieldsSchema>;
export type CreatePatientRequest = z.infer<typeof createPatientSchema>;
export type UpdatePatientRequest = z.infer<typeof updatePatientSchema>;
export type PatientQuery = z.infer<typeof patientQuerySchema>;
