import { buildQueue } from '@/test/callBuilders';

import { createStep, getCoverageRequest, getFormValues, getQueueSettings } from './queueForm';
import { DEFAULT_TIMEZONE } from './timezones';

const values = getFormValues(buildQueue(), DEFAULT_TIMEZONE);
const stepWithBothTargets = { ...createStep('phone'), toQueueId: 'backup', toPhone: '216 555 0177' };

test('sends only the chosen target of a step', () => {
  const { escalation } = getQueueSettings({ ...values, escalation: [stepWithBothTargets] });

  expect(escalation).toEqual([{ afterSec: 60, toPhone: '216 555 0177' }]);
});

test('sends a blank fallback number as null', () => {
  expect(getQueueSettings({ ...values, fallbackPhone: ' ' }).fallbackPhone).toBeNull();
});

test('checks coverage with finished queue steps only', () => {
  const finishedStep = { ...createStep('queue'), toQueueId: 'weekend' };
  const escalation = [stepWithBothTargets, createStep('queue'), finishedStep];

  expect(getCoverageRequest({ ...values, escalation }).escalation).toEqual([
    { afterSec: 60, toQueueId: 'weekend' },
  ]);
});
