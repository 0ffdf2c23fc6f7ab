import { buildReading } from '@/test/builders';

import { describeRequestReason, describeWeightChange } from './describeReading';

function buildWeight(value: number, takenAt: string) {
  return buildReading({ type: 'weight', unit: 'kg', value, takenAt });
}

test('names the oxygen flow in a request’s reason', () => {
  const reading = buildReading({ value: 88, flag: 'low', oxygenFlowLpm: 2 });

  expect(describeRequestReason(reading, 'us')).toBe('SpO₂ 88 % (low), oxygen at 2 L/min');
});

test('compares a weight with the previous day’s, not with a retake', () => {
  const latest = buildWeight(66, '2026-03-04T08:05:00Z');
  const history = [
    latest,
    buildWeight(76, '2026-03-04T08:00:00Z'),
    buildWeight(64.2, '2026-03-01T08:00:00Z'),
  ];

  expect(describeWeightChange(latest, history, 'us')).toBe('+4.0 in 3 d');
});

test('describes no change for the first weight', () => {
  const latest = buildWeight(66, '2026-03-04T08:05:00Z');

  expect(describeWeightChange(latest, [latest], 'us')).toBeNull();
});
