/** The names of socket.io's rooms. They are called channels here, because a room is where a visit is held. */
export const channels = {
  user: (userId: string) => `user:${userId}`,
  session: (sessionId: string) => `session:${sessionId}`,
  admins: (orgId: string) => `admins:${orgId}`,
  /** Caregivers and clinicians of the facility. */
  facility: (facilityId: string) => `facility:${facilityId}`,
  caregivers: (facilityId: string) => `caregivers:${facilityId}`,
  queue: (queueId: string) => `queue:${queueId}`,
  /** Participants of a visit with the patient. */
  patient: (patientId: string) => `patient:${patientId}`,
  /** The name includes the call, so a peer ID from another call addresses nobody. */
  peer: (callRequestId: string, peerId: string) => `peer:${callRequestId}:${peerId}`,
};
