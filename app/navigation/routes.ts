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
  /** Picks a form, or a draft to resume. */
  NewEncounter: { patientId: string };
  /** The server need not know `encounterId` yet. */
  EncounterForm: {
    encounterId: string;
    patientId: string;
    templateId: string;
    /** The form was just picked, so there is nothing to load. */
    isNew?: boolean;
  };
  Encounter: { encounterId: string };
  AmendEncounter: { encounterId: string };
  EncounterHistory: { encounterId: string };
  Notifications: undefined;
  QueueList: undefined;
  /** Without `queueId`, adds a queue. */
  QueueEditor: { queueId?: string };
  TemplateList: undefined;
  /** With neither ID, starts an empty form. */
  TemplateEditor: { templateId?: string; duplicateOfId?: string };
  Sync: undefined;
  LockSettings: undefined;
  PinSetup: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
