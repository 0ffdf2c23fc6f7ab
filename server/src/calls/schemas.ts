import { INPUT_LIMITS, URGENCIES } from '@tendline/clinical-rules';
import { z } from 'zod';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../http/schemas';
import { patientSummarySchema } from '../patients/schemas';
import { CALL_DIRECTIONS, CALL_STATUSES, COMPLETION_REASONS, MISS_REASONS } from '../routing/callState';
import { CALL_ACTIONS } from '../routing/permissions';
import { CALL_EVENT_TYPES, SKIP_REASONS } from '../routing/timeline';
import { userSummarySchema } from '../users/schemas';
import { vitalReadingSchema } from '../vitals/schemas';

export const urgencySchema = z.enum(URGENCIES).meta({ id: 'Urgency' });

const optionalUserSchema = createNullableSchema(userSummarySchema);
const optionalTimestampSchema = timestampSchema.nullable();
const optionalTextSchema = z.string().nullable();

const callEventSchema = z
  .object({
    id: z.string(),
    type: z.enum(CALL_EVENT_TYPES).meta({ id: 'CallEventType' }),
    at: timestampSchema,
    user: optionalUserSchema,
    queueName: optionalTextSchema,
    phone: optionalTextSchema,
    reason: createNullableSchema(z.enum(SKIP_REASONS).meta({ id: 'SkipReason' })),
  })
  .meta({ id: 'CallEvent' });

export const callRequestSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    direction: z.enum(CALL_DIRECTIONS).meta({ id: 'CallDirection' }),
    channel: z.enum(['video', 'phone']).meta({ id: 'CallChannel' }),
    status: z.enum(CALL_STATUSES).meta({ id: 'CallStatus' }),
    urgency: urgencySchema,
    reason: z.string().describe('Empty for a clinician who has no access to the patient and no use for it'),
    patientId: idSchema.nullable(),
    patient: createNullableSchema(patientSummarySchema).describe("Null also when outside the viewer's scope"),
    latestVitals: z.array(vitalReadingSchema).describe('Empty when patient is null, and in the history list'),
    facility: z.object({ id: idSchema, name: z.string(), state: z.string(), phone: optionalTextSchema }),
    originalQueueId: idSchema.nullable().describe('The queue that was asked, for a retry'),
    queueId: idSchema.nullable().describe('The current queue, or the last one before a telephone step'),
    queueName: optionalTextSchema,
    fallbackPhone: optionalTextSchema.describe(
      "The original queue's fallback number, else its last telephone step",
    ),
    requester: userSummarySchema,
    offeredTo: idSchema.nullable(),
    offeredToUser: optionalUserSchema,
    offerStartedAt: optionalTimestampSchema,
    offerExpiresAt: optionalTimestampSchema,
    acceptedByUser: optionalUserSchema,
    escalationLevel: z.int(),
    nextStep: z
      .object({ at: timestampSchema, queueName: optionalTextSchema, phone: optionalTextSchema })
      .nullable(),
    phoneNumber: optionalTextSchema.describe('Set while a telephone step is current'),
    dialedAt: optionalTimestampSchema,
    rejoinDeadlineAt: optionalTimestampSchema.describe(
      'When an absent participant must have joined or rejoined',
    ),
    encounterId: idSchema.nullable(),
    endReason: createNullableSchema(
      z.enum([...COMPLETION_REASONS, ...MISS_REASONS, 'cancelled']).meta({ id: 'CallEndReason' }),
    ),
    acknowledgedAt: optionalTimestampSchema,
    createdAt: timestampSchema,
    acceptedAt: optionalTimestampSchema,
    startedAt: optionalTimestampSchema,
    endedAt: optionalTimestampSchema,
    serverTime: timestampSchema,
    allowedActions: z.array(z.enum(CALL_ACTIONS).meta({ id: 'CallAction' })),
    timeline: z.array(callEventSchema).describe('Oldest first; empty in the history list'),
  })
  .meta({ id: 'CallRequest' });

export const createCallRequestSchema = z
  .object({
    id: idSchema.optional(),
    patientId: idSchema.optional().describe('Required unless a clinician names facilityId'),
    facilityId: idSchema.optional().describe("The facility that a clinician calls; by default the patient's"),
    queueId: idSchema
      .optional()
      .describe("By default the facility's default queue; not for a clinician's call"),
    reason: createTextSchema(INPUT_LIMITS.reasonLength),
    urgency: urgencySchema.optional().describe('By default routine'),
  })
  .meta({ id: 'CreateCallRequest' });

export const callRequestQuerySchema = pageQuerySchema.extend({
  view: z.enum(['active', 'history']).default('history'),
  patientId: idSchema.optional(),
});

export const phoneOutcomeSchema = z.object({ reached: z.boolean() }).meta({ id: 'PhoneOutcomeRequest' });

export const roomTokenSchema = z
  .object({
    roomToken: z.string(),
    expiresAt: timestampSchema,
    iceServers: z.array(
      z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }),
    ),
  })
  .meta({ id: 'RoomToken' });

export type CallEvent = z.infer<typeof callEventSchema>;
export type CallRequest = z.infer<typeof callRequestSchema>;
export type CreateCallRequest = z.infer<typeof createCallRequestSchema>;
export type CallRequestQuery = z.infer<typeof callRequestQuerySchema>;
export type RoomToken = z.infer<typeof roomTokenSchema>;
