/**
 * The prefix of every query key. A feature appends its parameters; a write or a socket event
 * invalidates the prefix.
 */
export const queryKeys = {
  currentUser: ['currentUser'],
  organization: ['organization'],
  facilities: ['facilities'],
  users: ['users'],
  templates: ['templates'],
  queues: ['queues'],
  notifications: ['notifications'],
  patientLists: ['patientLists'],
  /** Everything about one patient: record, chart and vitals. */
  patient: (patientId: string) => ['patient', patientId],
  encounters: ['encounters'],
  callRequestLists: ['callRequestLists'],
  callRequest: (callRequestId: string) => ['callRequest', callRequestId],
} as const;
