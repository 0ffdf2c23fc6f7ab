import type { z } from 'zod';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { callRoutes } from './calls/routes';
import { chartRoutes } from './charts/routes';
import { encounterRoutes } from './encounters/routes';
import { facilityRoutes } from './facilities/routes';
import { healthRoutes } from './health/routes';
import type { Route } from './http/route';
import { notificationRoutes } from './notifications/routes';
import { organizationRoutes } from './organizations/routes';
import { patientRoutes } from './patients/routes';
import { pushRoutes } from './push/routes';
import { queueRoutes } from './queues/routes';
import { realtimeSchemas } from './realtime/schemas';
import { availabilityRoutes } from './routing/routes';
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
  ...availabilityRoutes,
  ...queueRoutes,
  ...callRoutes,
  ...notificationRoutes,
  ...pushRoutes,
  ...auditRoutes,
];

/** Published in the OpenAPI document, so that the app's socket types are generated too. */
export const socketPayloadSchemas: z.ZodType[] = realtimeSchemas;
