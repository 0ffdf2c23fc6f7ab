import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { getStateName } from './states';

/** One label for each state without a licensed member, and one for all the uncovered hours. */
export function getGapLabels(coverage: Schemas['QueueCoverage'] | null): string[] {
  if (!coverage) return [];
  const stateLabels = coverage.unlicensedStates.map(({ state }) =>
    translate('queues.coverage.stateGap', { state: getStateName(state) }),
  );
  const hasUncoveredHours = coverage.uncoveredHours.length > 0;
  return hasUncoveredHours ? [...stateLabels, translate('queues.coverage.hoursGap')] : stateLabels;
}
