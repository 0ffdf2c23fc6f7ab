import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Row } from './Row';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <Row isSpread isWrapping style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
});
