import type { CodeStatus } from '@tendline/clinical-rules';
import type { RequestContext } from '../../src/context';
import type { CreatePatientRequest, Patient } from '../../src/patients/schemas';
import { createPatient } from '../../src/patients/service';
import { getCyclicItem } from '../random';
import { insertReadings } from '../readings';
import { rewindClock } from '../userContext';
import { PROFILES, type ClinicalProfile } from './profiles';
import type { Resident } from './residents';
import { buildVitalHistory } from './vitalHistory';

type AllergyFields = Pick<CreatePatientRequest, 'allergies' | 'allergyStatus'>;

const ADMISSION_HOURS_AGO = 21 * 24;
const NONE_KNOWN: AllergyFields = { allergyStatus: 'none_known' };

// Assigned in turn. The lengths share no factor, so that the combinations vary.
const ALLERGIES: AllergyFields[] = [
  { allergies: ['Penicillin'] },
  NONE_KNOWN,
  { allergies: ['Sulfa drugs'] },
  NONE_KNOWN,
  { allergies: ['Codeine', 'Latex'] },
  NONE_KNOWN,
  { allergies: ['Iodinated contrast'] },
  NONE_KNOWN,
  { allergyStatus: 'not_recorded' },
  { allergies: ['Morphine'] },
  NONE_KNOWN,
];
const CODE_STATUSES: (CodeStatus | null)[] = [
  'dnr',
  'dnr_dni',
  'full_code',
  'full_code',
  'dnr',
  'full_code',
  'full_code',
  'dnr',
  'full_code',
  null,
  'full_code',
  'comfort_care',
  'full_code',
];
const REPRESENTATIVES = [
  ['Elena', 'Daughter'],
  ['Michael', 'Son'],
  ['Grace', 'Daughter'],
  ['Paul', 'Nephew'],
  ['Linda', 'Niece'],
  ['David', 'Son'],
  ['Karen', 'Daughter'],
] as const;

function getProfile(resident: Resident): ClinicalProfile {
  const profileName = resident[7];
  return PROFILES[profileName];
}

function buildPatient(resident: Resident, facilityId: string, index: number): CreatePatientRequest {
  const [givenName, familyName, sex, birthDate, unit, room, mrn] = resident;
  const { problems, medications, precautions } = getProfile(resident);
  const [representativeName, relationship] = getCyclicItem(REPRESENTATIVES, index);
  return {
    facilityId,
    givenName,
    familyName,
    sex,
    birthDate,
    unit,
    room,
    mrn,
    problems,
    precautions,
    medications: medications.map(([name, dose]) => ({ name, dose })),
    ...getCyclicItem(ALLERGIES, index),
    codeStatus: getCyclicItem(CODE_STATUSES, index),
    representative: {
      name: `${representativeName} ${familyName}`,
      relationship,
      phone: `(614) 555-01${50 + index}`,
    },
  };
}

/** Admits `residents` and records their vitals, as the caregiver of `context`. */
export async function insertResidents(
  context: RequestContext,
  facilityId: string,
  residents: Resident[],
): Promise<Patient[]> {
  const admissionContext = rewindClock(context, ADMISSION_HOURS_AGO);
  const patients = [];
  for (const [index, resident] of residents.entries()) {
    const profile = getProfile(resident);
    const patient = await createPatient(admissionContext, buildPatient(resident, facilityId, index));
    await insertReadings(context, buildVitalHistory(patient, profile, context.clock.now()));
    patients.push(patient);
  }
  return patients;
}

export function findPatientByMrn(patients: Patient[], mrn: string): Patient {
  const patient = patients.find((candidate) => candidate.mrn === mrn);
  if (!patient) throw new Error(`The demo has no patient with mrn=${mrn}`);
  return patient;
}
