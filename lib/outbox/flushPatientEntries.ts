import type { Outbox } from './types';

const FLUSH_TIMEOUT_MS = 800;

/** Lets the patient's pending readings and notes reach the chart before a request for a clinician, which cannot wait long. */
export async function flushPatientEntries(outbox: Outbox, patientId: string): Promise<void> {
  const hasPendingEntry = outbox
    .getEntries()
    .some(
      ({ patient, write, state }) =>
        patient.id === patientId && state.status === 'pending' && write.type !== 'audit_event',
    );
  if (!hasPendingEntry) return;

  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    outbox.flush(),
    new Promise((resolve) => (timer = setTimeout(resolve, FLUSH_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
}
