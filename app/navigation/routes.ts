import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Urgency, VitalType } from '@tendline/clinical-rules';

export type TabRoutes = {
  Home: undefined;
  /** `patientId` is the chart beside the list on a tablet. */
  Patients: { patientId: string } | undefined;
  Visits: undefined;
  Admin: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  PatientChart: { patientId: string };
  /** Without `patientId`, adds a patient. */
  PatientForm: { patientId?: string };
  VitalsCapture: { patientId: string; type?: VitalType };
  /** Picks the patient of a new request. */
  PatientPicker: undefined;
  RequestClinician: { patientId: string; reason?: string; urgency?: Urgency };
  CallFacility: { facilityId?: string; patientId?: string; reason?: string };
  CallStatus: { callRequestId: string };
  VisitRoom: { callRequestId: string };
  NewEncounter: { patientId: string };
  Encounter: { encounterId: string };
  Notifications: undefined;
  QueueList: undefined;
  /** Without `queueId`, adds a queue. */
  QueueEditor: { queueId?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
