import type { Answers } from '@tendline/clinical-rules';

import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';

/** Identifies one device's run of changes to an encounter, so that a retry or a late duplicate changes nothing. */
export interface EditToken {
  id: string;
  sequence: number;
}

interface EncounterTarget {
  encounterId: string;
  patientId: string;
  templateId: string;
  templateName: string;
  /** When the draft was started, which can be long before its upload. */
  createdAt: string;
}

interface EncounterChanges {
  revision: number;
  edit: EditToken;
  answers: Answers;
}

/** A change to an encounter that the outbox uploads. The server need not know the encounter yet. */
export type EncounterWrite = EncounterTarget &
  (
    | { type: 'encounter_draft'; body: EncounterChanges & { assessment?: string; plan?: string } }
    | { type: 'encounter_submit'; body: EncounterChanges & { submittedAt: string } }
    | { type: 'encounter_discard' }
  );

/** Tells the server how far off the clock is that gave `createdAt` and `submittedAt`. */
function getSentAt(): string {
  return new Date().toISOString();
}

function sendRequest(api: ApiClient, write: EncounterWrite): Promise<unknown> {
  const path = { id: write.encounterId };
  switch (write.type) {
    case 'encounter_draft':
      return api.patch('/encounters/{id}', { path, body: write.body });
    case 'encounter_submit':
      return api.post('/encounters/{id}/submit', { path, body: { ...write.body, sentAt: getSentAt() } });
    case 'encounter_discard':
      return api.post('/encounters/{id}/discard', { path });
  }
}

/** Sends `write`, and creates the encounter first if the server does not have it. Safe to repeat. */
export async function sendEncounterWrite(api: ApiClient, write: EncounterWrite): Promise<void> {
  try {
    await sendRequest(api, write);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
    if (write.type === 'encounter_discard') return;
    const { encounterId: id, patientId, templateId, createdAt } = write;
    await api.post('/encounters', { body: { id, patientId, templateId, createdAt, sentAt: getSentAt() } });
    await sendRequest(api, write);
  }
}
