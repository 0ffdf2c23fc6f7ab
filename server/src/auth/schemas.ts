import { z } from 'zod';
import { createTextSchema } from '../http/schemas';
import { userSchema } from '../users/schemas';

export const loginRequestSchema = z
  .object({ email: createTextSchema(254).toLowerCase(), password: z.string().min(1).max(1024) })
  .meta({ id: 'LoginRequest' });

export const loginResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'LoginResponse' });

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type LoginResponse = z.infer<typeof loginResponseSchema>;
