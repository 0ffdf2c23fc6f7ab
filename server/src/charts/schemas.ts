import { z } from 'zod';
import { encounterSummarySchema } from '../encounters/schemas';
import { patientSchema } from '../patients/schemas';
import { vitalReadingSchema } from '../vitals/schemas';

export const chartSchema = z
  .object({
    patient: patientSchema,
    latestVitals: z.array(vitalReadingSchema).describe('The newest reading of each type, however old'),
    vitals: z.array(vitalReadingSchema).describe('The newest 50 readings'),
    encounters: z.array(encounterSummarySchema).describe('The newest 20 encounters'),
  })
  .meta({ id: 'Chart' });

export type Chart = z.infer<typeof chartSchema>;
