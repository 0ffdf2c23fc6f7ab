import { accountRoutes } from './accounts';

export const fakeRoutes = [...accountRoutes];
