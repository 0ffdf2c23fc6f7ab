import type { FacilityRecord, UserRecord } from './records';

interface QueueRecord {
  id: string;
  name: string;
}

/** What a browser test needs to know about an organization that it asked for. */
export interface SeededOrganization {
  password: string;
  facility: FacilityRecord;
  admin: UserRecord;
  caregivers: [UserRecord, UserRecord];
  /** Licensed in the facility's state, and offline. */
  clinicians: [UserRecord, UserRecord];
  unlicensedClinician: UserRecord;
  queues: { primary: QueueRecord; backup: QueueRecord };
}
