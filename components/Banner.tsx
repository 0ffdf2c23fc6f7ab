import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

// `trailing` moves below a message that would be narrower than this at the default font size.
const MIN_MESSAGE_WIDTH = 130;

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, detail, trailing }: BannerProps) {
  const { foreground, container } = useColors().tones[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(title);
  return (
    <Row gap={0} isWrapping style={[styles.banner, { backgroundColor: container }]}>
      <Row gap={10} style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={icon} size={18} color={foreground} />
        <View accessible role="alert" style={styles.text}>
          <Text variant="label" style={{ color: foreground }}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" style={{ color: foreground }}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'flex-end', columnGap: 10, paddingHorizontal: 14, borderRadius: radii.input },
  message: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1, paddingVertical: 11 },
});
