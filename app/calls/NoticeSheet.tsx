import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Tone } from '@/constants/colors';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoticeSheetProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that interrupts with news, headed by an icon. */
export function NoticeSheet({ icon, tone, title, detail, onClose, children }: NoticeSheetProps) {
  useAnnouncement(title);
  return (
    <Sheet title={title} hasCustomHeading onClose={onClose}>
      <Row gap={12}>
        <IconTile icon={icon} tone={tone} size={44} isRound />
        <View style={styles.text}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
      </Row>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
