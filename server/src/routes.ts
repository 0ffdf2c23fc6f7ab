import type { z } from 'zod';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { userRoutes } from './users/routes';

export const routes: Route[] = [...healthRoutes, ...authRoutes, ...userRoutes, ...auditRoutes];

/** Published in the OpenAPI document, so that the app's socket types are generated too. */
export const socketPayloadSchemas: z.ZodType[] = [];
