import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  trailing?: ReactNode;
}

export function Banner({ tone, icon, title, detail, trailing }: BannerProps) {
  const { foreground, container } = useColors().tones[tone];
  useAnnouncement(title);
  return (
    <Row gap={10} style={[styles.banner, { backgroundColor: container }]}>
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
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: radii.input },
  text: { flex: 1, paddingVertical: 11 },
});
