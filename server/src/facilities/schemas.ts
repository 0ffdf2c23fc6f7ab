import { z } from 'zod';
import { idSchema } from '../http/schemas';

const facilityTypeSchema = z
  .enum([
    'snf',
    'assisted',
    'independent',
    'home_health',
    'hospice',
    'palliative',
    'hospital',
    'clinic',
    'pharmacy',
  ])
  .meta({ id: 'FacilityType' });

export const facilitySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: facilityTypeSchema,
    timezone: z.string(),
    state: z.string(),
    phone: z.string().nullable(),
    units: z.array(z.string()),
    defaultQueueId: idSchema.nullable(),
  })
  .meta({ id: 'Facility' });

export type Facility = z.infer<typeof facilitySchema>;
