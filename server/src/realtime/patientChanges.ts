import type { BackgroundTasks } from '../backgroundTasks';
import type { DomainEvents } from '../events';
import { channels } from './channels';
import type { PatientChange, SocketServer } from './socketTypes';

const BATCH_INTERVAL_MS = 50;

/**
 * Every saved reading is a patient change. They reach other processes in batches, because one message each
 * would queue up on the adapter's connection in front of the events that ring a phone.
 */
export function broadcastPatientChanges(
  io: SocketServer,
  events: DomainEvents,
  tasks: BackgroundTasks,
): void {
  const pendingChanges = new Map<string, PatientChange>();

  function emitLocally({ orgId, facilityId, patientId }: PatientChange): void {
    const recipients = [channels.admins(orgId), channels.facility(facilityId), channels.patient(patientId)];
    io.local.to(recipients).emit('patient:changed', { patientId });
  }

  async function publishBatch(): Promise<void> {
    await tasks.waitUnlessStopped(BATCH_INTERVAL_MS);
    io.serverSideEmit('patients:changed', [...pendingChanges.values()]);
    pendingChanges.clear();
  }

  io.on('patients:changed', (changes) => changes.forEach(emitLocally));
  events.on('patientChanged', (change) => {
    emitLocally(change);
    if (pendingChanges.size === 0) void tasks.run(publishBatch);
    pendingChanges.set(`${change.facilityId}:${change.patientId}`, change);
  });
}
