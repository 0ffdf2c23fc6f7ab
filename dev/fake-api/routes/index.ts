import { accountRoutes } from './accounts';
import { encounterRoutes } from './encounters';
import { patientRoutes } from './patients';

export const fakeRoutes = [...accountRoutes, ...encounterRoutes, ...patientRoutes];
