import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface StateCardProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the area of content that is empty, failed or not permitted. */
export function StateCard({ icon, title, message, tone, children }: StateCardProps) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={68} isRound />
      <Text role="heading" variant="subheading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="secondaryText" isCentered style={styles.message}>
        {message}
      </Text>
      {children ? (
        <Row isWrapping style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: 20, paddingVertical: 28, borderRadius: radii.heroCard },
  title: { marginTop: 8 },
  message: { maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: 8 },
});
