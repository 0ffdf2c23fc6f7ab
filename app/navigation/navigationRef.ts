import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** For code that is not inside a screen, such as the incoming call sheet. Screens call `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();
