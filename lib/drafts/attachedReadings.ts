import type { Encounter } from '@/lib/api/types';
import { getServerNow } from '@/lib/calls/serverClock';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

/**
 * The readings that belong to a note: those that the server has attached, and the unsent ones that it will attach
 * because they were saved after `startedAt`.
 */
export function getAttachedReadings(
  readings: DisplayedReading[],
  {
    encounterId,
    encounter,
    startedAt,
  }: { encounterId: string; encounter: Encounter | undefined; startedAt: string | undefined },
): DisplayedReading[] {
  return readings.filter((reading) => {
    if (reading.encounterId === encounterId || encounter?.vitals.some(({ id }) => id === reading.id))
      return true;
    if (!startedAt || !reading.uploadStatus || reading.uploadStatus === 'rejected') return false;
    return Date.parse(reading.takenAt) >= getServerNow(Date.parse(startedAt));
  });
}
