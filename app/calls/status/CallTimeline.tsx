import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { CallRequest } from '@/lib/api/types';
import { getRemainingSeconds } from '@/lib/calls/callStage';
import { formatDuration } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { useServerNow } from '../useServerNow';
import { formatStepTarget, getTimelineRows } from './timelineRows';

export function CallTimeline({ callRequest }: { callRequest: CallRequest }) {
  const { nextStep } = callRequest;
  const rows = getTimelineRows(callRequest);
  if (rows.length === 0 && !nextStep) return null;

  return (
    <ListCard>
      {rows.map(({ id, icon, tone, title, detail, time, isCurrent }) => (
        <ListRow
          key={id}
          accessible
          title={title}
          subtitle={detail}
          leading={<IconTile icon={icon} tone={tone} isFilled={isCurrent} />}
          trailing={<Text variant="tag">{time}</Text>}
        />
      ))}
      {nextStep && (
        <ListRow
          accessible
          title={translate('calls.status.next', { target: formatStepTarget(nextStep) })}
          subtitle={translate('calls.status.nextHint')}
          leading={<IconTile icon="corner-down-right" tone="neutral" />}
          trailing={<RemainingTime deadline={nextStep.at} />}
        />
      )}
    </ListCard>
  );
}

function RemainingTime({ deadline }: { deadline: string }) {
  const remainingSeconds = getRemainingSeconds(deadline, useServerNow());
  return (
    <Text role="timer" variant="tag" isTabular>
      {formatDuration(remainingSeconds * 1000)}
    </Text>
  );
}
