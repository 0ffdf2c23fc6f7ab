import range from 'lodash/range';

import { buildPatient, FACILITY_ID } from '@/test/builders';

import { CACHE_LIMITS } from './cachePolicy';
import { selectChartPatientIds } from './selectCharts';

const location = { facilityId: FACILITY_ID, unit: 'East' };

test("orders the user's unit, recent patients, the facility, then the rest", () => {
  const patients = [
    buildPatient({ id: 'elsewhere', facilityId: 'other', unit: 'East' }),
    buildPatient({ id: 'facility', unit: 'West' }),
    buildPatient({ id: 'unit', unit: 'East' }),
  ];

  const patientIds = selectChartPatientIds({ patients, recentPatientIds: ['recent', 'unit'], location });

  expect(patientIds).toEqual(['unit', 'recent', 'facility', 'elsewhere']);
});

test('leaves out a discharged patient', () => {
  const patients = [buildPatient({ status: 'discharged' })];

  expect(selectChartPatientIds({ patients, recentPatientIds: [], location })).toEqual([]);
});

test('stops at the limit', () => {
  const patients = range(CACHE_LIMITS.chartCount + 1).map(() => buildPatient());

  expect(selectChartPatientIds({ patients, recentPatientIds: [], location })).toHaveLength(
    CACHE_LIMITS.chartCount,
  );
});
