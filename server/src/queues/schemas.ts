import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  createNullableSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  revisionSchema,
} from '../http/schemas';
import type { EscalationStep } from '../routing/callState';
import { availabilitySchema, userSummarySchema } from '../users/schemas';
import { phoneNumberSchema } from './phoneNumber';

const MAX_INTERVAL_COUNT = 70;

const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Must be a time as HH:mm');

const weeklyIntervalSchema = z
  .object({
    day: z.int().min(0).max(6).describe('0 is Sunday'),
    start: timeOfDaySchema,
    end: timeOfDaySchema.describe('At or before start: on the next day'),
  })
  .meta({ id: 'WeeklyInterval' });

const queueHoursSchema = z
  .object({
    timezone: z
      .string()
      .max(64)
      .refine((timezone) => IANAZone.isValidZone(timezone), 'Must be an IANA time zone'),
    intervals: z.array(weeklyIntervalSchema).max(MAX_INTERVAL_COUNT),
  })
  .meta({ id: 'QueueHours' });

const escalationStepInputSchema = z
  .object({
    afterSec: z.int().min(INPUT_LIMITS.minEscalationSec).max(INPUT_LIMITS.maxEscalationSec),
    toQueueId: idSchema.nullish(),
    toPhone: phoneNumberSchema.nullish(),
  })
  .transform(({ afterSec, toQueueId, toPhone }, context): EscalationStep => {
    if (toQueueId && !toPhone) return { afterSec, toQueueId, toPhone: null };
    if (toPhone && !toQueueId) return { afterSec, toQueueId: null, toPhone };
    context.addIssue('Must have exactly one of toQueueId and toPhone');
    return z.NEVER;
  });

const routingSettingsShape = {
  memberIds: z
    .array(idSchema)
    .max(INPUT_LIMITS.queueMemberCount)
    .refine((ids) => new Set(ids).size === ids.length, 'Must not name a member twice'),
  escalation: z.array(escalationStepInputSchema).max(INPUT_LIMITS.escalationStepCount).default([]),
  hours: createNullableSchema(queueHoursSchema).default(null),
};

const queueSettingsSchema = z.object({
  name: createTextSchema(INPUT_LIMITS.nameLength),
  ...routingSettingsShape,
  fallbackPhone: phoneNumberSchema.nullable().default(null),
});

export const createQueueSchema = queueSettingsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'CreateQueueRequest' });

export const updateQueueSchema = queueSettingsSchema
  .extend({ revision: revisionSchema })
  .meta({ id: 'UpdateQueueRequest' });

export const coverageRequestSchema = z
  .object({ id: idSchema.optional(), ...routingSettingsShape })
  .meta({ id: 'QueueCoverageRequest' });

export const queueCoverageSchema = z
  .object({
    unlicensedStates: z.array(z.object({ state: z.string(), facilityNames: z.array(z.string()) })),
    uncoveredHours: z
      .array(weeklyIntervalSchema)
      .describe('Split at midnight; 00:00 to 00:00 is a whole day'),
  })
  .meta({ id: 'QueueCoverage' });

export const callQueueSchema = z
  .object({
    id: idSchema,
    orgId: idSchema,
    name: z.string(),
    memberIds: z.array(idSchema),
    members: z.array(
      z
        .object({
          ...userSummarySchema.shape,
          availability: availabilitySchema,
          licensedStates: z.array(z.string()),
        })
        .meta({ id: 'QueueMember' }),
    ),
    escalation: z.array(
      z
        .object({ afterSec: z.int(), toQueueId: idSchema.nullable(), toPhone: z.string().nullable() })
        .meta({ id: 'EscalationStep' }),
    ),
    hours: createNullableSchema(queueHoursSchema).describe('Null means always open'),
    fallbackPhone: z.string().nullable(),
    isOpen: z.boolean(),
    revision: revisionSchema,
  })
  .meta({ id: 'CallQueue' });

export const callQueueListItemSchema = z
  .object({
    ...callQueueSchema.shape,
    availableCount: z.int().describe('Members who could be offered a request now'),
    coverage: createNullableSchema(queueCoverageSchema).describe('Null unless the viewer is an admin'),
  })
  .meta({ id: 'CallQueueListItem' });

export const queueQuerySchema = pageQuerySchema.extend({ facilityId: idSchema.optional() });

export type QueueSettings = z.infer<typeof queueSettingsSchema>;
export type CreateQueueRequest = z.infer<typeof createQueueSchema>;
export type UpdateQueueRequest = z.infer<typeof updateQueueSchema>;
export type CoverageRequest = z.infer<typeof coverageRequestSchema>;
export type QueueCoverage = z.infer<typeof queueCoverageSchema>;
export type CallQueue = z.infer<typeof callQueueSchema>;
export type CallQueueListItem = z.infer<typeof callQueueListItemSchema>;
export type QueueQuery = z.infer<typeof queueQuerySchema>;
