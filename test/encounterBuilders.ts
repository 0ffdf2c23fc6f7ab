import { randomUUID } from 'node:crypto';

import type { Encounter, FormTemplate, PatientSummary } from '@/lib/api/types';

const TEMPLATE_ID = randomUUID();

export function buildTemplate(overrides: Partial<FormTemplate> = {}): FormTemplate {
  return {
    id: TEMPLATE_ID,
    familyId: overrides.id ?? TEMPLATE_ID,
    name: 'General visit',
    description: null,
    isDefault: overrides.id === undefined,
    revision: 1,
    updatedAt: new Date().toISOString(),
    version: 1,
    status: 'published',
    sections: [{ key: 'bedside', title: 'At the bedside' }],
    fields: [
      { key: 'concern', sectionKey: 'bedside', label: 'What has changed?', type: 'text', required: false },
    ],
    ...overrides,
  };
}

/** An empty draft on `buildTemplate`, unless `overrides` says otherwise. */
export function buildEncounter(patient: PatientSummary, overrides: Partial<Encounter> = {}): Encounter {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    firstVersionId: id,
    clinicianId: null,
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
    lastEditId: null,
    version: 1,
    previousVersionId: null,
    nextVersionId: null,
    amendmentReason: null,
    vitals: [],
    worstFlag: null,
    createdBy: randomUUID(),
    createdByName: 'Dana Ruiz',
    createdAt: new Date().toISOString(),
    updatedAt: new Date().toISOString(),
    submittedAt: null,
    submittedByName: null,
    reviewerName: null,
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
