import { View } from 'react-native';

import { UrgencyTag } from '@/app/calls/UrgencyTag';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { Notification } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

const APPEARANCES: Record<Notification['type'], { icon: IconName; tone: Tone }> = {
  request_missed: { icon: 'alert-circle', tone: 'critical' },
  request_escalated: { icon: 'corner-up-right', tone: 'info' },
  offer_missed: { icon: 'phone-missed', tone: 'warning' },
  site_call_missed: { icon: 'phone-missed', tone: 'warning' },
  encounter_signed: { icon: 'check-circle', tone: 'primary' },
  encounter_amended: { icon: 'edit-3', tone: 'info' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const styles = useStyles();
  const { type, urgency, patientName, facilityName, createdAt, readAt } = notification;
  const { icon, tone } = APPEARANCES[type];
  const isUnread = readAt === null;
  const title = translate(`notifications.types.${type}`);
  const subject = joinDetails(patientName, facilityName);
  const time = formatDateTime(createdAt);
  const urgencyName = urgency && translate(`clinical.urgencies.${urgency}`);

  return (
    <Touchable
      aria-label={joinDetails(
        isUnread && translate('notifications.unread'),
        title,
        subject,
        urgencyName,
        time,
      )}
      onPress={onPress}
      style={[styles.row, isUnread && styles.unreadRow]}
    >
      <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
      <View style={styles.text}>
        <Text variant="item" color={isUnread ? 'heading' : 'secondaryText'}>
          {title}
        </Text>
        <Text variant="caption" color={isUnread ? 'text' : 'secondaryText'}>
          {subject}
        </Text>
        <Row isWrapping style={styles.details}>
          <Text variant="caption">{time}</Text>
          {urgency && urgency !== 'routine' && <UrgencyTag urgency={urgency} />}
        </Row>
      </View>
      {isUnread && <View style={styles.unreadDot} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  unreadRow: { backgroundColor: colors.selectedSurface },
  text: { flex: 1, gap: 1 },
  details: { marginTop: 4 },
  unreadDot: {
    width: 10,
    height: 10,
    marginTop: 6,
    backgroundColor: colors.primary,
    borderRadius: radii.round,
  },
}));
