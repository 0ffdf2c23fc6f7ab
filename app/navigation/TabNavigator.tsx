import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AdminScreen } from '@/app/admin/AdminScreen';
import { VisitsScreen } from '@/app/history/VisitsScreen';
import { HomeScreen } from '@/app/home/HomeScreen';
import { PatientsScreen } from '@/app/patients/PatientsScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsTablet } from '@/hooks/useIsTablet';

import type { TabRoutes } from './routes';
import { ScreenScope } from './ScreenScope';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  const isTablet = useIsTablet();
  const isAdmin = useCurrentUser().role === 'admin';
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Visits" component={VisitsScreen} />
      {isAdmin && <Tab.Screen name="Admin" component={AdminScreen} />}
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
