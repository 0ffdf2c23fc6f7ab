import { z } from 'zod';
import { idSchema } from '../http/schemas';

const measureThresholdsSchema = z
  .object({
    criticalBelow: z.number().nullable(),
    lowBelow: z.number().nullable(),
    highAbove: z.number().nullable(),
    criticalAbove: z.number().nullable(),
  })
  .meta({ id: 'MeasureThresholds' });

const vitalThresholdsSchema = z
  .object({
    spo2: measureThresholdsSchema,
    systolic: measureThresholdsSchema,
    diastolic: measureThresholdsSchema,
    hr: measureThresholdsSchema,
    temp: measureThresholdsSchema,
    resp: measureThresholdsSchema,
    glucose: measureThresholdsSchema,
    weight: measureThresholdsSchema,
  })
  .meta({ id: 'VitalThresholds' });

const idleLockMinutesSchema = z.int().min(1).max(60);

export const organizationSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    plan: z.enum(['standard', 'turnkey']),
    status: z.enum(['active', 'suspended']),
    supportTier: z.enum(['business', '24x7']),
    emrConnected: z.boolean(),
    ssoProviderId: z.string().nullable(),
    supportContact: z.object({ phone: z.string().nullable(), email: z.string().nullable() }),
    vitalThresholds: vitalThresholdsSchema,
    idleLockMinutes: idleLockMinutesSchema,
  })
  .meta({ id: 'Organization' });

export const updateOrganizationSchema = z
  .object({ idleLockMinutes: idleLockMinutesSchema })
  .meta({ id: 'UpdateOrganizationRequest' });

export type Organization = z.infer<typeof organizationSchema>;
export type UpdateOrganizationRequest = z.infer<typeof updateOrganizationSchema>;
