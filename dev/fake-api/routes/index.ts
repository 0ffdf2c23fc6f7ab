import { defineFakeRoute } from '../route';
import { accountRoutes } from './accounts';
import { callRoutes } from './calls';
import { encounterRoutes } from './encounters';
import { notificationRoutes } from './notifications';
import { patientRoutes } from './patients';
import { queueRoutes } from './queues';
import { templateRoutes } from './templates';
import { visitRoutes } from './visit';
import { vitalRoutes } from './vitals';

export const fakeRoutes = [
  defineFakeRoute('get', '/health', () => ({ status: 'ok' as const })),
  ...accountRoutes,
  ...callRoutes,
  ...encounterRoutes,
  ...notificationRoutes,
  ...patientRoutes,
  ...queueRoutes,
  ...templateRoutes,
  ...visitRoutes,
  ...vitalRoutes,
];
