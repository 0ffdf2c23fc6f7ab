import {
  assessVital,
  convertToMeasurement,
  DEFAULT_VITAL_THRESHOLDS,
  type VitalEntry,
} from '@tendline/clinical-rules';

import { describeAssessment } from './describeAssessment';

test.each<[VitalEntry, string]>([
  [{ type: 'spo2', value: 90, unit: '%' }, 'No alert'],
  [{ type: 'spo2', value: 89, unit: '%' }, 'Low · below 90'],
  [{ type: 'resp', value: 29, unit: '/min' }, 'Critical · above 28'],
  [{ type: 'temp', value: 100.4, unit: '°F' }, 'High · above 100.3'],
  [{ type: 'bp', value: 85, value2: 50, unit: 'mmHg' }, 'Critical · systolic below 90'],
  [{ type: 'bp', value: 150, value2: 95, unit: 'mmHg' }, 'High · diastolic above 90'],
])('describes %j as "%s"', (entry, expected) => {
  const assessment = assessVital(convertToMeasurement(entry));

  expect(describeAssessment(assessment, entry.unit, DEFAULT_VITAL_THRESHOLDS)).toBe(expected);
});
