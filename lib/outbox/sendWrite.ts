import type { ApiClient } from '@/lib/api/client';
import type { VitalReading } from '@/lib/api/types';
import { sendEncounterWrite } from '@/lib/encounters/encounterWrites';

import type { OutboxWrite } from './types';

/** Resolves to the stored reading, if `write` is one. Every write is idempotent, so it can be sent again. */
export async function sendWrite(api: ApiClient, write: OutboxWrite): Promise<VitalReading | null> {
  switch (write.type) {
    case 'reading': {
      // `sentAt` tells the server how far off the clock is that gave `takenAt`.
      const body = { ...write.body, sentAt: new Date().toISOString() };
      return api.post('/vitals', { body });
    }
    case 'encounter_draft':
    case 'encounter_submit':
    case 'encounter_discard':
      await sendEncounterWrite(api, write);
      return null;
    case 'audit_event':
      await api.post('/audit-events', { body: write.body });
      return null;
  }
}
