import type { CallRequest } from '@/lib/api/types';
import { buildClinician } from '@/test/builders';
import { buildCallEvent, buildCallRequest, buildOffer } from '@/test/callBuilders';

import { getTimelineRows } from './timelineRows';

const nair = buildClinician();
const hale = buildClinician({ name: 'Marcus Hale', credential: 'MD' });

function getRowTexts(callRequest: CallRequest): string[] {
  return getTimelineRows(callRequest).map(({ title, detail }) => `${title}: ${detail}`);
}

test('an offer shares a row with its outcome, and the current offer is last', () => {
  const timeline = [
    buildCallEvent(),
    buildCallEvent({ type: 'offered', user: hale }),
    buildCallEvent({ type: 'offer_timed_out', user: hale }),
    buildCallEvent({ type: 'offered', user: nair }),
  ];

  expect(getRowTexts(buildOffer(nair, { timeline }))).toEqual([
    'Request sent: Low oxygen',
    'No answer: Marcus Hale, MD',
    'Ringing: Priya Nair, NP',
  ]);
});

test('an offer that a cancellation cut short keeps its row', () => {
  const timeline = [buildCallEvent({ type: 'offered', user: nair }), buildCallEvent({ type: 'cancelled' })];

  expect(getRowTexts(buildCallRequest({ status: 'cancelled', timeline }))[0]).toBe('Rang: Priya Nair, NP');
});

test('a skipped clinician is listed with the reason', () => {
  const timeline = [buildCallEvent({ type: 'skipped', user: hale, reason: 'not_licensed' })];

  expect(getRowTexts(buildCallRequest({ timeline }))).toEqual([
    'Skipped: Marcus Hale, MD · not licensed in OH',
  ]);
});
