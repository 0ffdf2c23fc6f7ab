import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  icon: IconName;
  title: string;
  trailing?: ReactNode;
}

export function SectionHeader({ icon, title, trailing }: SectionHeaderProps) {
  return (
    <Row gap={12} style={styles.header}>
      <IconTile icon={icon} />
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 44, marginTop: 4 },
  title: { flex: 1 },
});
