import { Banner } from '@/components/Banner';
import { TextButton } from '@/components/TextButton';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { describeIntervals } from '@/lib/queues/describeHours';
import { getStateName } from '@/lib/queues/states';
import { joinOvernightIntervals } from '@/lib/queues/weeklyHours';

type QueueCoverage = Schemas['QueueCoverage'];

export function UnlicensedStateWarnings({ coverage }: { coverage: QueueCoverage }) {
  return coverage.unlicensedStates.map(({ state, facilityNames }) => (
    <Banner
      key={state}
      tone="warning"
      icon="alert-triangle"
      title={translate('queues.coverage.unlicensed', {
        state: getStateName(state),
        facilityNames: facilityNames.join(', '),
      })}
    />
  ));
}

export function UncoveredHoursWarning({ coverage }: { coverage: QueueCoverage }) {
  if (coverage.uncoveredHours.length === 0) return null;
  const lines = describeIntervals(joinOvernightIntervals(coverage.uncoveredHours)).map((gap) => `• ${gap}`);
  return (
    <Banner
      tone="warning"
      icon="alert-triangle"
      title={translate('queues.coverage.uncoveredTitle')}
      detail={[...lines, translate('queues.coverage.uncoveredAdvice')].join('\n')}
    />
  );
}

/** Without this, a failed check would look like full coverage. */
export function CoverageFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <Banner
      tone="neutral"
      icon="help-circle"
      title={translate('queues.coverage.failed')}
      trailing={<TextButton label={translate('common.retry')} onPress={onRetry} />}
    />
  );
}
