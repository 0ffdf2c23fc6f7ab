import { ApiError } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { VitalReading } from '@/lib/api/types';
import { sendEncounterWrite } from '@/lib/encounters/encounterWrites';

import type { OutboxWrite } from './types';

/** Resolves to the stored reading, if `write` is one. Every write is idempotent, so it can be sent again. */
export async function sendWrite(api: ApiClient, write: OutboxWrite): Promise<VitalReading | null> {
  // It tells the server how far off the clock is that gave the write its time.
  const sentAt = new Date().toISOString();
  switch (write.type) {
    case 'reading': {
      const reading = await api.post('/vitals', { body: { ...write.body, sentAt } });
      // A success that does not name the reading came from a proxy or a Wi-Fi sign-in page.
      if (reading.id !== write.body.id) throw new ApiError('network_error', null);
      return reading;
    }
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
