import { accountRoutes } from './accounts';
import { callRoutes } from './calls';
import { encounterRoutes } from './encounters';
import { notificationRoutes } from './notifications';
import { patientRoutes } from './patients';
import { queueRoutes } from './queues';
import { visitRoutes } from './visit';
import { vitalRoutes } from './vitals';

export const fakeRoutes = [
  ...accountRoutes,
  ...callRoutes,
  ...encounterRoutes,
  ...notificationRoutes,
  ...patientRoutes,
  ...queueRoutes,
  ...visitRoutes,
  ...vitalRoutes,
];
