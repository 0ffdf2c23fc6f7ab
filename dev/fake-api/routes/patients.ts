import { getSearchTerms, getSearchWords, matchesSearchWords } from '@tendline/clinical-rules';
import { createHash, randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/ApiError';
import type { Chart, Patient, PatientListItem, Schemas, VitalReading } from '@/lib/api/types';

import type { FakeRecords } from '../records';
import { defineFakeRoute, getPage, getRecordById } from '../route';

const RECENT_PATIENT_COUNT = 5;
const CHART_READING_COUNT = 50;

/** Newest first. */
function getReadings(records: FakeRecords, patientId: string): VitalReading[] {
  return records.vitals
    .filter((reading) => reading.patientId === patientId)
    .sort((first, second) => second.takenAt.localeCompare(first.takenAt));
}

function getLatestReadings(records: FakeRecords, patientId: string): VitalReading[] {
  return getReadings(records, patientId).filter(
    (reading, index, readings) => readings.findIndex(({ type }) => type === reading.type) === index,
  );
}

function buildListItem(records: FakeRecords, patient: Patient): PatientListItem {
  const alertReading = getLatestReadings(records, patient.id).find(({ flag }) => flag !== 'normal');
  return { ...patient, alertReading: alertReading ?? null };
}

function matchesQuery(patient: Patient, { search = '', facilityId, unit }: Partial<Record<string, string>>) {
  return (
    (!search || matchesSearchWords(getSearchTerms(patient), getSearchWords(search))) &&
    (!facilityId || patient.facilityId === facilityId) &&
    (!unit || patient.unit === unit)
  );
}

function buildChart(records: FakeRecords, patient: Patient): Chart {
  return {
    patient,
    latestVitals: getLatestReadings(records, patient.id),
    vitals: getReadings(records, patient.id).slice(0, CHART_READING_COUNT),
    encounters: records.encounters.filter(({ patientId }) => patientId === patient.id),
  };
}

function getVersion(content: unknown): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('base64url');
}

function assertUniqueMrn(records: FakeRecords, { id, facilityId, mrn }: Patient): void {
  if (
    records.patients.some((other) => other.id !== id && other.facilityId === facilityId && other.mrn === mrn)
  ) {
    throw new ApiError('mrn_taken', 409, { mrn: `mrn is taken in facilityId=${facilityId}` });
  }
}

function getStoredMedications(medications: Schemas['CreatePatientRequest']['medications'] = []) {
  return medications.map(({ name, dose, ndc = null }) => ({ name, dose, ndc }));
}

export const patientRoutes = [
  defineFakeRoute('get', '/patients', ({ records, query }) => {
    const patients = records.patients.filter((patient) => matchesQuery(patient, query));
    return getPage(
      patients.map((patient) => buildListItem(records, patient)),
      query,
    );
  }),
  // The patients that were stored last stand in for the recently opened ones.
  defineFakeRoute('get', '/patients/recent', ({ records }) => {
    const patients = records.patients.slice(-RECENT_PATIENT_COUNT).reverse();
    return { items: patients.map((patient) => buildListItem(records, patient)), nextCursor: null };
  }),
  defineFakeRoute('post', '/patients', ({ records, body }) => {
    if (records.patients.some(({ id }) => id === body.id)) throw new ApiError('id_conflict', 409);
    const patient: Patient = {
      id: randomUUID(),
      orgId: records.organization.id,
      unit: null,
      room: null,
      source: 'manual',
      externalId: null,
      allergyStatus: 'not_recorded',
      allergies: [],
      problems: [],
      codeStatus: null,
      precautions: [],
      status: 'active',
      representative: null,
      revision: 1,
      updatedAt: new Date().toISOString(),
      ...body,
      medications: getStoredMedications(body.medications),
    };
    assertUniqueMrn(records, patient);
    records.patients.push(patient);
    return patient;
  }),
  defineFakeRoute('get', '/patients/{id}', ({ records, path }) => getRecordById(records.patients, path.id)),
  defineFakeRoute('patch', '/patients/{id}', ({ records, path, body }) => {
    const patient = getRecordById(records.patients, path.id);
    if (body.revision !== patient.revision) throw new ApiError('revision_conflict', 409);
    const medications = getStoredMedications(body.medications ?? patient.medications);
    const updatedPatient = { ...patient, ...body, medications, revision: patient.revision + 1 };
    assertUniqueMrn(records, updatedPatient);
    return Object.assign(patient, updatedPatient);
  }),
  defineFakeRoute('get', '/patients/{id}/chart', ({ records, path }) =>
    buildChart(records, getRecordById(records.patients, path.id)),
  ),
  defineFakeRoute('get', '/facilities/{id}/patient-list-version', ({ records, path }) => {
    const patients = records.patients.filter(({ facilityId }) => facilityId === path.id);
    const version = getVersion(patients.map((patient) => buildListItem(records, patient)));
    return { version, serverTime: new Date().toISOString() };
  }),
  defineFakeRoute('post', '/chart-downloads', ({ records, body }) => {
    const download: Schemas['ChartDownload'] = {
      changed: [],
      unchangedPatientIds: [],
      unavailablePatientIds: [],
    };
    for (const { patientId, version } of body.charts) {
      const patient = records.patients.find(({ id }) => id === patientId);
      const chart = patient && buildChart(records, patient);
      if (!chart) download.unavailablePatientIds.push(patientId);
      else if (getVersion(chart) === version) download.unchangedPatientIds.push(patientId);
      else download.changed.push({ chart, version: getVersion(chart) });
    }
    return download;
  }),
  defineFakeRoute('post', '/audit-events', () => undefined),
];
