import type { z } from 'zod';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { chartRoutes } from './charts/routes';
import { encounterRoutes } from './encounters/routes';
import { facilityRoutes } from './facilities/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { organizationRoutes } from './organizations/routes';
import { patientRoutes } from './patients/routes';
import { templateRoutes } from './templates/routes';
import { userRoutes } from './users/routes';
import { vitalRoutes } from './vitals/routes';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...organizationRoutes,
  ...facilityRoutes,
  ...patientRoutes,
  ...chartRoutes,
  ...vitalRoutes,
  ...templateRoutes,
  ...encounterRoutes,
  ...auditRoutes,
];

/** Published in the OpenAPI document, so that the app's socket types are generated too. */
export const socketPayloadSchemas: z.ZodType[] = [];
