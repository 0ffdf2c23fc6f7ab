import { accountRoutes } from './accounts';
import { patientRoutes } from './patients';

export const fakeRoutes = [...accountRoutes, ...patientRoutes];
