import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { CallRequest } from '@/lib/api/types';
import { getCallStage } from '@/lib/calls/callStage';
import { describeCallStatus, formatCallHeadline, formatEndReason } from '@/lib/calls/describeCallStatus';
import { formatUserName, joinDetails } from '@/lib/format/text';
import { formatDateTime, formatDuration } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import { ElapsedTime } from '../ElapsedTime';
import { CountdownRing } from './CountdownRing';

interface StatusHeroProps {
  callRequest: CallRequest;
}

function formatExplanation(callRequest: CallRequest): string | null {
  const stage = getCallStage(callRequest);
  if (stage === 'awaiting_dial' || stage === 'dialed') return translate(`calls.status.hints.${stage}`);
  return formatEndReason(callRequest);
}

/** Where the request stands, large enough to read from the bedside. */
export function StatusHero({ callRequest }: StatusHeroProps) {
  const { icon, tone } = describeCallStatus(callRequest);
  const headline = formatCallHeadline(callRequest);
  const explanation = formatExplanation(callRequest);
  const isMissed = callRequest.status === 'missed';
  useAnnouncement(headline);

  const content = (
    <>
      {callRequest.offerExpiresAt ? (
        <CountdownRing callRequest={callRequest} />
      ) : (
        <IconTile icon={icon} tone={tone} size={76} isRound isFilled={isMissed} />
      )}
      <Text
        role="heading"
        variant="heading"
        color={isMissed ? 'critical' : undefined}
        isCentered
        style={styles.headline}
      >
        {headline}
      </Text>
      {explanation && <Text isCentered>{explanation}</Text>}
      <Text variant="caption" isCentered isTabular>
        <StatusCaption callRequest={callRequest} />
      </Text>
    </>
  );
  return isMissed ? (
    <Card isCritical style={styles.card}>
      {content}
    </Card>
  ) : (
    <HeroCard style={styles.card}>{content}</HeroCard>
  );
}

function StatusCaption({ callRequest }: StatusHeroProps) {
  const { queueName, facility, acceptedByUser, phoneNumber, createdAt, startedAt, endedAt } = callRequest;
  const participant = startedAt && acceptedByUser && formatUserName(acceptedByUser);

  if (endedAt) {
    const duration = startedAt && formatDuration(Date.parse(endedAt) - Date.parse(startedAt));
    return joinDetails(
      participant || facility.name,
      formatDateTime(createdAt),
      duration && translate('calls.status.duration', { duration }),
    );
  }
  const label = startedAt
    ? joinDetails(participant, translate('calls.status.connected'))
    : joinDetails((!phoneNumber && queueName) || facility.name, translate('calls.waiting'));
  return (
    <>
      {label} <ElapsedTime since={startedAt ?? createdAt} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, padding: 20, borderRadius: radii.heroCard },
  headline: { marginTop: 8 },
});
