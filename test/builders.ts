import { DEFAULT_VITAL_THRESHOLDS } from '@tendline/clinical-rules';
import { randomUUID } from 'node:crypto';

import type { FakeRecords } from '@/dev/fake-api/records';
import type { Facility, Organization, Patient, User, VitalReading } from '@/lib/api/types';

export const ORGANIZATION_ID = randomUUID();
export const FACILITY_ID = randomUUID();
export const QUEUE_ID = randomUUID();

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: ORGANIZATION_ID,
    name: 'Buckeye Care',
    plan: 'standard',
    status: 'active',
    supportTier: 'business',
    emrConnected: false,
    ssoProviderId: null,
    supportContact: { phone: '+12165550100', email: 'support@example.org' },
    vitalThresholds: DEFAULT_VITAL_THRESHOLDS,
    idleLockMinutes: 5,
    ...overrides,
  };
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: FACILITY_ID,
    name: 'Maple Grove',
    type: 'snf',
    timezone: 'America/New_York',
    state: 'OH',
    phone: '+12165550110',
    units: ['East', 'West'],
    defaultQueueId: QUEUE_ID,
    ...overrides,
  };
}

/** A caregiver, unless `overrides` says otherwise. */
export function buildUser(overrides: Partial<User> = {}): User {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    orgId: ORGANIZATION_ID,
    name: 'Dana Ruiz',
    email: `${id}@example.org`,
    role: 'caregiver',
    credential: 'RN',
    npi: null,
    licensedStates: [],
    licenses: [],
    facilityIds: [FACILITY_ID],
    phone: null,
    availability: 'offline',
    active: true,
    unitSystem: 'us',
    ...overrides,
  };
}

export function buildClinician(overrides: Partial<User> = {}): User {
  return buildUser({
    name: 'Priya Nair',
    role: 'clinician',
    credential: 'NP',
    licensedStates: ['OH'],
    licenses: [{ state: 'OH', expiresOn: '2099-12-31' }],
    availability: 'available',
    ...overrides,
  });
}

export function buildAdmin(overrides: Partial<User> = {}): User {
  return buildUser({ name: 'Morgan Lee', role: 'admin', credential: null, ...overrides });
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    id: randomUUID(),
    orgId: ORGANIZATION_ID,
    facilityId: FACILITY_ID,
    givenName: 'Rosa',
    familyName: 'Alvarez',
    birthDate: '1941-03-04',
    sex: 'female',
    unit: 'East',
    room: '214',
    mrn: '20418',
    source: 'manual',
    externalId: null,
    allergyStatus: 'not_recorded',
    allergies: [],
    medications: [],
    problems: [],
    codeStatus: null,
    precautions: [],
    status: 'active',
    representative: null,
    revision: 1,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** An SpO2 reading without an alert, unless `overrides` says otherwise. */
export function buildReading(overrides: Partial<VitalReading> = {}): VitalReading {
  const { value = 96, unit = '%' } = overrides;
  return {
    id: randomUUID(),
    patientId: randomUUID(),
    encounterId: null,
    type: 'spo2',
    value,
    value2: null,
    unit,
    enteredValue: value,
    enteredUnit: unit,
    oxygenFlowLpm: null,
    method: 'manual',
    takenBy: randomUUID(),
    takenByName: 'Dana Ruiz',
    takenAt: new Date().toISOString(),
    flag: 'normal',
    ...overrides,
  };
}

export function buildRecords(overrides: Partial<FakeRecords> = {}): FakeRecords {
  return {
    organization: buildOrganization(),
    facilities: [buildFacility()],
    users: [],
    password: randomUUID(),
    userIdsByToken: new Map(),
    patients: [],
    vitals: [],
    templates: [],
    encounters: [],
    queues: [],
    callRequests: [],
    notifications: [],
    ...overrides,
  };
}
