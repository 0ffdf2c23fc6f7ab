import type { Patient } from '../../src/patients/schemas';
import type { CreateVitalRequest } from '../../src/vitals/schemas';
import { createRandom } from '../random';
import type { ClinicalProfile } from './profiles';

type Series = 'spo2' | 'hr' | 'systolic' | 'temp' | 'resp' | 'glucose' | 'weight';

const ROUND_COUNT = 28;
const ROUND_INTERVAL_MS = 12 * 3_600_000;
const ROUNDS_PER_WEEK = 14;

/** The last readings, oldest first and in US units, of the patients whose condition is changing. By MRN. */
const RECENT_VALUES: Record<string, Partial<Record<Series, number[]>>> = {
  '20418': {
    spo2: [96, 95, 95, 94, 93, 93, 92, 91, 89],
    hr: [84, 88, 92, 97, 104],
    resp: [18, 19, 20, 20],
    temp: [98.6, 99.0, 99.3, 99.8],
    weight: [138.0, 138.0, 138.4, 139.0, 139.6, 140.2, 141.0, 142.0],
  },
  '18550': { temp: [98.9, 99.6, 100.2, 101.1], hr: [86, 94, 101] },
  '21003': { glucose: [176, 204, 262, 188, 157] },
  '30573': { systolic: [148, 157, 166, 174, 184] },
  '004201': { hr: [61, 57, 52, 48] },
};

/** Returns two weeks of twice-daily rounds that end within the last hour. */
export function buildVitalHistory(
  patient: Patient,
  profile: ClinicalProfile,
  now: Date,
): CreateVitalRequest[] {
  const random = createRandom(Number(patient.mrn) * 7919);
  const vary = (center: number, spread: number) => center + (random() * 2 - 1) * spread;
  const recentValues = RECENT_VALUES[patient.mrn] ?? {};
  const usualPulse = vary(75, 8);
  const usualSystolic = vary(profile.systolic ?? 126, 5);
  const usualWeight = recentValues.weight?.[0] ?? vary(patient.sex === 'male' ? 172 : 140, 22);

  function buildRound(roundsAgo: number): CreateVitalRequest[] {
    const getValue = (series: Series, center: number, spread: number, decimalCount = 0) =>
      recentValues[series]?.at(-1 - roundsAgo) ?? Number(vary(center, spread).toFixed(decimalCount));
    const systolic = getValue('systolic', usualSystolic, 8);
    const entries: Omit<CreateVitalRequest, 'patientId'>[] = [
      {
        type: 'spo2',
        value: getValue('spo2', profile.spo2 ?? 96.5, 1.6),
        oxygenFlowLpm: profile.oxygenFlowLpm ?? 0,
      },
      { type: 'bp', value: systolic, value2: Math.round(vary(systolic * 0.55 + 3, 3)) },
      { type: 'hr', value: getValue('hr', usualPulse, 6) },
      { type: 'temp', value: getValue('temp', 98.1, 0.6, 1), unit: '°F' },
      { type: 'resp', value: getValue('resp', 17, 2) },
    ];
    if (profile.glucose) entries.push({ type: 'glucose', value: getValue('glucose', profile.glucose, 38) });
    if (roundsAgo % (profile.hasDailyWeight ? 2 : ROUNDS_PER_WEEK) === 0) {
      entries.push({ type: 'weight', value: getValue('weight', usualWeight, 0.6, 1), unit: 'lb' });
    }

    const roundTime = now.getTime() - roundsAgo * ROUND_INTERVAL_MS - vary(30, 20) * 60_000;
    return entries.map((entry, index) => ({
      ...entry,
      patientId: patient.id,
      takenAt: new Date(roundTime - index * 40_000),
    }));
  }

  return Array.from({ length: ROUND_COUNT }, (_, roundsAgo) => buildRound(roundsAgo)).flat();
}
