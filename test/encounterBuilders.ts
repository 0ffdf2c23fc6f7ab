import { randomUUID } from 'node:crypto';

import type { Encounter, FormTemplate, PatientSummary } from '@/lib/api/types';

const TEMPLATE_ID = randomUUID();

export function buildTemplate(): FormTemplate {
  return {
    id: TEMPLATE_ID,
    name: 'General visit',
    version: 1,
    status: 'published',
    sections: [{ key: 'bedside', title: 'At the bedside' }],
    fields: [
      { key: 'concern', sectionKey: 'bedside', label: 'What has changed?', type: 'text', required: false },
    ],
  };
}

/** An empty draft on `buildTemplate`, unless `overrides` says otherwise. */
export function buildEncounter(patient: PatientSummary, overrides: Partial<Encounter> = {}): Encounter {
  return {
    id: randomUUID(),
    patientId: patient.id,
    patient,
    templateId: TEMPLATE_ID,
    templateName: 'General visit',
    templateVersion: 1,
    status: 'draft',
    callRequestId: null,
    reason: null,
    answers: {},
    assessment: null,
    plan: null,
    revision: 1,
    vitals: [],
    createdBy: randomUUID(),
    createdByName: 'Dana Ruiz',
    createdAt: new Date().toISOString(),
    signedBy: null,
    signedByName: null,
    signedAt: null,
    ...overrides,
  };
}

export function buildSignature(): Partial<Encounter> {
  return {
    status: 'signed',
    assessment: 'Likely pneumonia.',
    plan: 'Chest film today.',
    signedBy: randomUUID(),
    signedByName: 'Marcus Hale, MD',
    signedAt: new Date().toISOString(),
  };
}
