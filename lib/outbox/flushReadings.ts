import { getPendingItems } from './countItems';
import type { Outbox } from './types';

const FLUSH_TIMEOUT_MS = 800;

/** Lets the patient's pending readings reach the chart before a request for a clinician, which cannot wait long. */
export async function flushReadings(outbox: Outbox, patientId: string): Promise<void> {
  const hasPendingReading = getPendingItems(outbox.getSnapshot()).some(
    ({ patient, write }) => write.type === 'reading' && patient.id === patientId,
  );
  if (!hasPendingReading) return;

  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    outbox.flush(),
    new Promise((resolve) => (timer = setTimeout(resolve, FLUSH_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
}
