import { UNIT_SYSTEMS } from '@tendline/clinical-rules';
import { z } from 'zod';
import { dateSchema, idSchema, pageQuerySchema } from '../http/schemas';

export const roleSchema = z.enum(['caregiver', 'clinician', 'admin']).meta({ id: 'Role' });
export const availabilitySchema = z.enum(['available', 'busy', 'offline']).meta({ id: 'Availability' });
const unitSystemSchema = z.enum(UNIT_SYSTEMS).meta({ id: 'UnitSystem' });

export const userSummarySchema = z
  .object({ id: idSchema, name: z.string(), credential: z.string().nullable() })
  .meta({ id: 'UserSummary' });

export const userSchema = z
  .object({
    ...userSummarySchema.shape,
    orgId: idSchema,
    email: z.string(),
    role: roleSchema,
    npi: z.string().nullable(),
    licensedStates: z.array(z.string()).describe('States with an unexpired license'),
    licenses: z.array(z.object({ state: z.string(), expiresOn: dateSchema })),
    facilityIds: z.array(idSchema),
    phone: z.string().nullable(),
    availability: availabilitySchema,
    active: z.boolean(),
    unitSystem: unitSystemSchema,
  })
  .meta({ id: 'User' });

export const userQuerySchema = pageQuerySchema.extend({ role: roleSchema.optional() });

export const updateProfileSchema = z
  .object({ unitSystem: unitSystemSchema })
  .meta({ id: 'UpdateProfileRequest' });

export type User = z.infer<typeof userSchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type UserQuery = z.infer<typeof userQuerySchema>;
export type UpdateProfileRequest = z.infer<typeof updateProfileSchema>;
