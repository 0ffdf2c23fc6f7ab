import { z } from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../http/schemas';

export const auditEventSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    userId: idSchema,
    userName: z.string(),
    action: z.string(),
    entity: z.string(),
    entityId: idSchema,
    patientId: idSchema.nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'AuditEvent' });

export const auditQuerySchema = pageQuerySchema.extend({ patientId: idSchema.optional() });

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
