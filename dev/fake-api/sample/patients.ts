import { getStoredUnit, getVitalFlag, type Measurement } from '@tendline/clinical-rules';

import type { Patient, User, VitalReading } from '@/lib/api/types';
import { PROFILES, type ClinicalProfile } from '@/server/dev/demo/profiles';
import { MAPLE_GROVE_RESIDENTS, type Resident } from '@/server/dev/demo/residents';
import { buildPatient, buildReading } from '@/test/builders';

const HOUR_MS = 3_600_000;
const ROUND_INTERVAL_HOURS = 12;
const ROUND_COUNT = 14;

export function getTimeAgo(hourCount: number): string {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

function buildResident(resident: Resident, index: number): Patient {
  const [givenName, familyName, sex, birthDate, unit, room, mrn, profileName] = resident;
  const { problems, medications, precautions }: ClinicalProfile = PROFILES[profileName];
  const hasAllergy = index % 4 === 0;
  return buildPatient({
    givenName,
    familyName,
    sex,
    birthDate,
    unit,
    room,
    mrn,
    problems,
    precautions,
    medications: medications.map(([name, dose]) => ({ name, dose, ndc: null })),
    allergyStatus: hasAllergy ? 'recorded' : 'none_known',
    allergies: hasAllergy ? ['Penicillin'] : [],
    codeStatus: index % 3 === 0 ? 'dnr' : 'full_code',
  });
}

/** `variation` is between -1 and 1. */
function getRoundMeasurements(profile: ClinicalProfile, variation: number): Measurement[] {
  const vary = (baseline: number, amplitude: number) => Math.round(baseline + amplitude * variation);
  return [
    { type: 'spo2', value: vary(profile.spo2 ?? 97, 1) },
    { type: 'bp', value: vary(profile.systolic ?? 126, 7), value2: vary(76, 4) },
    { type: 'hr', value: vary(76, -6) },
    { type: 'temp', value: vary(367, 2) / 10 },
    { type: 'resp', value: vary(17, 1) },
    ...(profile.glucose ? [{ type: 'glucose' as const, value: vary(profile.glucose, 24) }] : []),
  ];
}

export function buildSampleReading(
  patient: Patient,
  caregiver: User,
  measurement: Measurement,
  hourCount: number,
): VitalReading {
  return buildReading({
    ...measurement,
    patientId: patient.id,
    unit: getStoredUnit(measurement.type),
    flag: getVitalFlag(measurement),
    takenBy: caregiver.id,
    takenByName: caregiver.name,
    takenAt: getTimeAgo(hourCount),
  });
}

/** The demo organization's residents, each with a week of readings. */
export function buildSampleCharts(caregiver: User) {
  return MAPLE_GROVE_RESIDENTS.map((resident, residentIndex) => {
    const patient = buildResident(resident, residentIndex);
    const readings = Array.from({ length: ROUND_COUNT }, (_, roundIndex) =>
      getRoundMeasurements(PROFILES[resident[7]], Math.sin(residentIndex + 2 * roundIndex)).map(
        (measurement) =>
          buildSampleReading(patient, caregiver, measurement, 2 + roundIndex * ROUND_INTERVAL_HOURS),
      ),
    ).flat();
    return { patient, readings };
  });
}
