import { convertToMeasurement, getStoredUnit, getVitalFlag } from '@tendline/clinical-rules';
import { randomUUID } from 'node:crypto';

import type { VitalReading } from '@/lib/api/types';
import { mergeReadings } from '@/lib/vitals/readingLists';

import { defineFakeRoute, getPage } from '../route';

export const vitalRoutes = [
  defineFakeRoute('post', '/vitals', ({ records, user, body }) => {
    const existingReading = records.vitals.find(({ id }) => id === body.id);
    if (existingReading) return existingReading;

    const enteredUnit = body.unit ?? getStoredUnit(body.type);
    const measurement = convertToMeasurement({ ...body, unit: enteredUnit });
    const reading: VitalReading = {
      ...measurement,
      id: body.id ?? randomUUID(),
      patientId: body.patientId,
      encounterId: null,
      value2: measurement.value2 ?? null,
      unit: getStoredUnit(body.type),
      enteredValue: body.value,
      enteredUnit,
      oxygenFlowLpm: body.oxygenFlowLpm ?? null,
      method: body.method ?? 'manual',
      takenBy: user.id,
      takenByName: user.name,
      takenAt: body.takenAt ?? new Date().toISOString(),
      flag: getVitalFlag(measurement, records.organization.vitalThresholds),
    };
    records.vitals.push(reading);
    return reading;
  }),
  defineFakeRoute('get', '/vitals', ({ records, query }) => {
    const readings = records.vitals.filter(
      ({ patientId, type, takenAt }) =>
        patientId === query.patientId && type === (query.type ?? type) && takenAt >= (query.since ?? ''),
    );
    return getPage(mergeReadings(readings), query);
  }),
];
