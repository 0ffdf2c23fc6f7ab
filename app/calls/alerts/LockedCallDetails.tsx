import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import { useColors } from '@/hooks/useColors';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { CallRequest } from '@/lib/api/types';
import { formatUserName } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

import { UrgencyTag } from '../UrgencyTag';

/** What anyone near a locked device may see of a call: whom it is for, and how urgent it is. */
export function LockedCallDetails({ title, urgency }: { title: string; urgency: CallRequest['urgency'] }) {
  const colors = useColors();
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <View style={styles.details}>
      <UrgencyTag urgency={urgency} detail={translate('calls.incoming.videoVisit')} />
      <View style={[styles.halo, styles.outerHalo]}>
        <View style={styles.halo}>
          <View style={styles.iconCircle}>
            <Icon name="video" size={38} color={colors.primary} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="title" color="onCall" isCentered>
        {title}
      </Text>
      <Text variant="subheading" color="onCallSecondary" isCentered>
        {translate('lock.calls.recipient', { name: formatUserName(user) })}
      </Text>
      <Row style={styles.notice}>
        <Icon name="lock" size={16} color={colors.onCallSecondary} />
        <Text variant="caption" color="onCallSecondary" style={styles.noticeText}>
          {translate('lock.calls.unlockToAnswer')}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  details: { alignItems: 'center', gap: 4 },
  halo: { padding: 9, borderRadius: radii.round, backgroundColor: colors.callCard },
  outerHalo: { marginVertical: 14 },
  iconCircle: { padding: 25, borderRadius: radii.round, backgroundColor: colors.tones.primary.container },
  notice: {
    marginTop: 20,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.callCard,
  },
  noticeText: { flexShrink: 1 },
}));
