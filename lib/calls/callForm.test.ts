import { buildCallRequest, buildQueue } from '@/test/callBuilders';

import { getQueuePhoneNumber, getRetryDetails, toggleReason } from './callForm';

test.each([
  ['', 'Fall'],
  ['SpO₂ 82 % ', 'SpO₂ 82 %, Fall'],
  ['Fever, Fall, hit her head', 'Fever, hit her head'],
  ['Fall', ''],
])('toggling "Fall" in "%s" gives "%s"', (text, expectedText) => {
  expect(toggleReason(text, 'Fall')).toBe(expectedText);
});

test('a queue without a fallback number is reached on its last telephone step', () => {
  const escalation = [
    { afterSec: 60, toQueueId: null, toPhone: '+12165550101' },
    { afterSec: 60, toQueueId: null, toPhone: '+12165550102' },
    { afterSec: 60, toQueueId: 'backup', toPhone: null },
  ];

  expect(getQueuePhoneNumber(buildQueue({ fallbackPhone: null, escalation }))).toBe('+12165550102');
});

test('a retry of an escalated request starts at the original queue', () => {
  const callRequest = buildCallRequest({ originalQueueId: 'primary', queueId: 'backup' });

  expect(getRetryDetails(callRequest).queueId).toBe('primary');
});
