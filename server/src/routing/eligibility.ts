import type { QueueMember } from './routingPass';
import type { SkipReason } from './timeline';

/** Why `member` cannot be offered a request from `facilityState` (null: any state), or null if they can. */
export function getSkipReason(
  member: QueueMember,
  facilityState: string | null,
  isEngaged: boolean,
): SkipReason | null {
  if (!member.active) return 'inactive';
  if (facilityState !== null && !member.licensedStates.includes(facilityState)) return 'not_licensed';
  if (member.availability !== 'available') return member.availability;
  if (isEngaged || member.isEngagedElsewhere) return 'in_another_call';
  if (!member.isReachable) return 'unreachable';
  return null;
}
