import type {
  CallRequest,
  Encounter,
  Facility,
  FormTemplate,
  Notification,
  Organization,
  Patient,
  Schemas,
  User,
  VitalReading,
} from '@/lib/api/types';

/** Everything that the fake API stores. Tests read and change it directly. */
export interface FakeRecords {
  organization: Organization;
  facilities: Facility[];
  users: User[];
  /** The password of every user. */
  password: string;
  userIdsByToken: Map<string, string>;
  patients: Patient[];
  vitals: VitalReading[];
  templates: FormTemplate[];
  encounters: Encounter[];
  queues: Schemas['CallQueueListItem'][];
  callRequests: CallRequest[];
  notifications: Notification[];
}

export function findUserByToken(records: FakeRecords, token: unknown): User | undefined {
  const userId = records.userIdsByToken.get(String(token));
  return records.users.find(({ id }) => id === userId);
}
