import { INPUT_LIMITS, VITAL_FLAGS, VITAL_TYPES, VITAL_UNITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  idSchema,
  inputTimestampSchema,
  pageQuerySchema,
  sentAtSchema,
  timestampSchema,
} from '../http/schemas';

const vitalTypeSchema = z.enum(VITAL_TYPES).meta({ id: 'VitalType' });
const vitalUnitSchema = z.enum(VITAL_UNITS).meta({ id: 'VitalUnit' });
export const vitalFlagSchema = z.enum(VITAL_FLAGS).meta({ id: 'VitalFlag' });
const vitalMethodSchema = z.enum(['device', 'manual']);

export const vitalReadingSchema = z
  .object({
    id: idSchema,
    patientId: idSchema,
    encounterId: idSchema.nullable(),
    type: vitalTypeSchema,
    value: z.number().describe('In the stored, metric unit'),
    value2: z.number().nullable().describe('Diastolic pressure'),
    unit: vitalUnitSchema,
    enteredValue: z.number(),
    enteredUnit: vitalUnitSchema,
    oxygenFlowLpm: z.number().nullable().describe('0 is room air; null is unknown'),
    method: vitalMethodSchema,
    takenBy: idSchema,
    takenByName: z.string(),
    takenAt: timestampSchema,
    flag: vitalFlagSchema,
  })
  .meta({ id: 'VitalReading' });

export const createVitalSchema = z
  .object({
    id: idSchema.optional(),
    patientId: idSchema,
    draftId: idSchema.optional().describe("Chooses among the user's drafts. The default is the newest"),
    type: vitalTypeSchema,
    value: z.number(),
    value2: z.number().nullish(),
    unit: vitalUnitSchema.optional(),
    oxygenFlowLpm: z.number().min(0).max(INPUT_LIMITS.maxOxygenFlowLpm).nullish(),
    method: vitalMethodSchema.optional(),
    takenAt: inputTimestampSchema.optional(),
    sentAt: sentAtSchema,
  })
  .meta({ id: 'CreateVitalRequest' });

export const vitalQuerySchema = pageQuerySchema.extend({
  patientId: idSchema,
  type: vitalTypeSchema.optional(),
  since: inputTimestampSchema.optional(),
});

export type VitalReading = z.infer<typeof vitalReadingSchema>;
export type CreateVitalRequest = z.infer<typeof createVitalSchema>;
export type VitalQuery = z.infer<typeof vitalQuerySchema>;
