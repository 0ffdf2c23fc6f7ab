import type { components } from './schema.generated';

export type Schemas = components['schemas'];

export type CallEvent = Schemas['CallEvent'];
export type CallQueue = Schemas['CallQueue'];
export type CallRequest = Schemas['CallRequest'];
export type Chart = Schemas['Chart'];
export type Encounter = Schemas['Encounter'];
export type EncounterSummary = Schemas['EncounterSummary'];
export type Facility = Schemas['Facility'];
export type FormTemplate = Schemas['FormTemplate'];
export type Notification = Schemas['Notification'];
export type Organization = Schemas['Organization'];
export type Patient = Schemas['Patient'];
export type PatientListItem = Schemas['PatientListItem'];
export type PatientSummary = Schemas['PatientSummary'];
export type RoomJoinResult = Schemas['RoomJoinResult'];
export type RoomPeer = Schemas['RoomPeer'];
export type RoomSignal = Schemas['RoomSignal'];
export type RoomToken = Schemas['RoomToken'];
export type TemplateFamily = Schemas['TemplateFamily'];
export type TemplateSummary = Schemas['TemplateSummary'];
export type User = Schemas['User'];
export type UserSummary = Schemas['UserSummary'];
export type VitalReading = Schemas['VitalReading'];
