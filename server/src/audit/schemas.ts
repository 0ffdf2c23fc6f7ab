import { z } from 'zod';
import {
  idSchema,
  inputTimestampSchema,
  pageQuerySchema,
  sentAtSchema,
  timestampSchema,
} from '../http/schemas';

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
    reportedAt: timestampSchema.nullable().describe('When a device reported a view from its cache'),
  })
  .meta({ id: 'AuditEvent' });

export const createAuditEventSchema = z
  .object({
    id: idSchema,
    action: z.enum(['chart.view', 'encounter.view']),
    entityId: idSchema.describe('The patient of a chart, or the encounter'),
    at: inputTimestampSchema,
    sentAt: sentAtSchema,
  })
  .meta({ id: 'CreateAuditEventRequest' });

export const auditQuerySchema = pageQuerySchema.extend({ patientId: idSchema.optional() });

export type AuditEvent = z.infer<typeof auditEventSchema>;
export type CreateAuditEventRequest = z.infer<typeof createAuditEventSchema>;
export type AuditQuery = z.infer<typeof auditQuerySchema>;
