import { accountRoutes } from './accounts';
import { callRoutes } from './calls';
import { encounterRoutes } from './encounters';
import { patientRoutes } from './patients';
import { visitRoutes } from './visit';
import { vitalRoutes } from './vitals';

export const fakeRoutes = [
  ...accountRoutes,
  ...callRoutes,
  ...encounterRoutes,
  ...patientRoutes,
  ...visitRoutes,
  ...vitalRoutes,
];
