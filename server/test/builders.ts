import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { AuditEvent } from '../src/audit/schemas';
import type { Page } from '../src/database/pagination';
import type { AmendEncounterRequest, Encounter } from '../src/encounters/schemas';
import type { createPatientSchema, Patient } from '../src/patients/schemas';
import type { createVitalSchema, VitalReading } from '../src/vitals/schemas';
import type { ApiClient } from './apiClient';
import { createTestOrganization } from './testOrganization';
import type { TestServer } from './testServer';

type PatientInput = Partial<z.input<typeof createPatientSchema>> & { facilityId: string };
type ReadingInput = Partial<z.input<typeof createVitalSchema>> & { patientId: string };

export const NOTE = {
  assessment: 'Hypoxia, likely pneumonia.',
  plan: 'Oxygen at 2 L/min. Chest X-ray today.',
};

export function buildPatient(fields: PatientInput) {
  const id = randomUUID();
  return {
    id,
    givenName: 'Rosa',
    familyName: 'Alvarez',
    birthDate: '1941-03-04',
    sex: 'female',
    mrn: `M${id.replaceAll('-', '')}`,
    ...fields,
  };
}

export function buildReading(fields: ReadingInput) {
  return { id: randomUUID(), type: 'spo2', value: 96, ...fields };
}

export function createPatient(client: ApiClient, fields: PatientInput): Promise<Patient> {
  return client.post('/patients', buildPatient(fields));
}

export function createReading(client: ApiClient, fields: ReadingInput): Promise<VitalReading> {
  return client.post('/vitals', buildReading(fields));
}

export function createEncounter(client: ApiClient, patientId: string): Promise<Encounter> {
  return client.post('/encounters', { patientId });
}

export async function createSubmittedEncounter(caregiver: ApiClient, patientId: string): Promise<Encounter> {
  const { id, revision } = await createEncounter(caregiver, patientId);
  return caregiver.post(`/encounters/${id}/submit`, { revision });
}

export async function createSignedEncounter(clinician: ApiClient, patientId: string): Promise<Encounter> {
  const { id, revision } = await createEncounter(clinician, patientId);
  return clinician.post(`/encounters/${id}/sign`, { revision, ...NOTE });
}

/** Changes the plan, unless `fields` says otherwise. */
export function buildAmendment(fields: Partial<AmendEncounterRequest> = {}): AmendEncounterRequest {
  return {
    id: randomUUID(),
    reason: 'Wrong flow',
    answers: {},
    ...NOTE,
    plan: 'Oxygen at 3 L/min.',
    ...fields,
  };
}

export function createAmendment(
  clinician: ApiClient,
  encounterId: string,
  fields?: Partial<AmendEncounterRequest>,
): Promise<Encounter> {
  return clinician.post(`/encounters/${encounterId}/amend`, buildAmendment(fields));
}

/** The actions that were audited for `entityId`, newest first. */
export async function listAuditActions(admin: ApiClient, entityId: string): Promise<string[]> {
  const { items } = await admin.get<Page<AuditEvent>>('/audit-events?limit=200');
  return items.filter((event) => event.entityId === entityId).map(({ action }) => action);
}

export async function createOrganizationWithPatient(server: TestServer) {
  const organization = await createTestOrganization(server);
  const patient = await createPatient(organization.caregiver, { facilityId: organization.facility.id });
  return { ...organization, patient };
}
