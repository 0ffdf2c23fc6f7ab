import type { ApiClient } from '@/lib/api/client';
import type { VitalReading } from '@/lib/api/types';
import { sendEncounterWrite } from '@/lib/encounters/encounterWrites';

import type { OutboxWrite } from './types';

/** Resolves to the stored reading, if `write` is one. Every write is idempotent, so it can be sent again. */
export async function sendWrite(api: ApiClient, write: OutboxWrite): Promise<VitalReading | null> {
  // It tells the server how far off the clock is that gave the write its time.
  const sentAt = new Date().toISOString();
  switch (write.type) {
    case 'reading':
      return api.post('/vitals', { body: { ...write.body, sentAt } });
    case 'encounter_draft':
    case 'encounter_submit':
    case 'encounter_discard':
      await sendEncounterWrite(api, write);
      return null;
    case 'audit_event':
      await api.post('/audit-events', { body: { ...write.body, sentAt } });
      return null;
  }
}
