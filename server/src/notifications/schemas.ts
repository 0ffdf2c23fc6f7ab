import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { z } from 'zod';
import { urgencySchema } from '../calls/schemas';
import { createNullableSchema, createPageSchema, idSchema, timestampSchema } from '../http/schemas';

const notificationSchema = z
  .object({
    id: idSchema,
    type: z
      .enum([
        'request_missed',
        'request_escalated',
        'offer_missed',
        'site_call_missed',
        'encounter_signed',
        'encounter_amended',
      ])
      .meta({ id: 'NotificationType' }),
    callRequestId: idSchema.nullable().describe('Null when the notification is about an encounter'),
    encounterId: idSchema.nullable().describe('Null when the notification is about a call'),
    facilityName: z.string(),
    patientName: z.string().nullable().describe("Null when there is none, or outside the viewer's scope"),
    urgency: createNullableSchema(urgencySchema),
    createdAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Notification' });

export const notificationPageSchema = createPageSchema(notificationSchema)
  .extend({ unreadCount: z.int() })
  .meta({ id: 'NotificationPage' });

export const markReadSchema = z
  .object({ ids: z.array(idSchema).max(INPUT_LIMITS.pageSize).optional().describe('All when absent') })
  .meta({ id: 'MarkNotificationsReadRequest' });

export type NotificationPage = z.infer<typeof notificationPageSchema>;
