import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { QueueEditorScreen } from '@/app/admin/QueueEditorScreen';
import { QueueListScreen } from '@/app/admin/QueueListScreen';
import { TemplateEditorScreen } from '@/app/admin/templates/TemplateEditorScreen';
import { TemplateListScreen } from '@/app/admin/templates/TemplateListScreen';
import { CallFacilityScreen } from '@/app/calls/facility/CallFacilityScreen';
import { RequestClinicianScreen } from '@/app/calls/request/RequestClinicianScreen';
import { CallStatusScreen } from '@/app/calls/status/CallStatusScreen';
import { PatientChartScreen } from '@/app/chart/PatientChartScreen';
import { AmendEncounterScreen } from '@/app/encounters/amend/AmendEncounterScreen';
import { EncounterScreen } from '@/app/encounters/EncounterScreen';
import { EncounterFormScreen } from '@/app/encounters/form/EncounterFormScreen';
import { EncounterHistoryScreen } from '@/app/encounters/history/EncounterHistoryScreen';
import { NewEncounterScreen } from '@/app/encounters/NewEncounterScreen';
import { LockSettingsScreen } from '@/app/lock/LockSettingsScreen';
import { PinSetupScreen } from '@/app/lock/PinSetupScreen';
import { NotificationsScreen } from '@/app/notifications/NotificationsScreen';
import { PatientFormScreen } from '@/app/patients/form/PatientFormScreen';
import { PatientPickerScreen } from '@/app/patients/PatientPickerScreen';
import { SyncScreen } from '@/app/sync/SyncScreen';
import { OngoingVisitLayout } from '@/app/visit/OngoingVisitLayout';
import { VisitRoomScreen } from '@/app/visit/VisitRoomScreen';
import { VitalsCaptureScreen } from '@/app/vitals/VitalsCaptureScreen';

import type { StackRoutes } from './routes';
import { ScreenScope } from './ScreenScope';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// From iOS 26, a drag anywhere on a screen goes back by default, which competes with reading a trend chart.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// No screen is presented as a native modal, because that would cover sheets and the incoming call.
export function StackNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/*
        Navigating to the current screen replaces its params. The key mounts it again, so that no state of the
        previous patient survives. `getId` would do that too, but it reorders screens, which breaks a native stack.
      */}
      <Stack.Group
        screenLayout={({ route, children }) => (
          <OngoingVisitLayout key={JSON.stringify(route.params)}>
            <ScreenScope>{children}</ScreenScope>
          </OngoingVisitLayout>
        )}
      >
        <Stack.Screen name="PatientChart" component={PatientChartScreen} />
        <Stack.Screen name="PatientForm" component={PatientFormScreen} />
        <Stack.Screen name="PatientPicker" component={PatientPickerScreen} />
        <Stack.Screen name="NewEncounter" component={NewEncounterScreen} />
        <Stack.Screen name="Encounter" component={EncounterScreen} />
        <Stack.Screen name="RequestClinician" component={RequestClinicianScreen} />
        <Stack.Screen name="CallFacility" component={CallFacilityScreen} />
        <Stack.Screen name="CallStatus" component={CallStatusScreen} />
        <Stack.Screen name="VisitRoom" component={VisitRoomScreen} />
        <Stack.Screen name="VitalsCapture" component={VitalsCaptureScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="QueueList" component={QueueListScreen} />
        <Stack.Screen name="QueueEditor" component={QueueEditorScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="EncounterHistory" component={EncounterHistoryScreen} />
        <Stack.Screen name="TemplateList" component={TemplateListScreen} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="LockSettings" component={LockSettingsScreen} />
        <Stack.Screen name="PinSetup" component={PinSetupScreen} />
        <Stack.Screen name="EncounterForm" component={EncounterFormScreen} />
        <Stack.Screen name="AmendEncounter" component={AmendEncounterScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
