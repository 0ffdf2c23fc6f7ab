import { z } from 'zod';
import { defineRoute } from '../http/route';
import { availabilitySchema, userSchema } from '../users/schemas';
import { setAvailability } from './availability';

export const availabilityRoutes = [
  defineRoute({
    operationId: 'setAvailability',
    summary: "Set the signed-in clinician's availability",
    method: 'put',
    path: '/users/me/availability',
    roles: ['clinician'],
    body: z.object({ availability: availabilitySchema }).meta({ id: 'SetAvailabilityRequest' }),
    response: userSchema,
    handler: (context, { body }) => setAvailability(context, body.availability),
  }),
];
