import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';

interface RecordCardProps {
  title: string;
  /** Shown when there are no children. */
  emptyText?: string;
  children: ReactNode;
}

/** One titled part of a patient's record. */
export function RecordCard({
  title,
  emptyText = translate('patients.noneRecorded'),
  children,
}: RecordCardProps) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {Children.toArray(children).length > 0 ? children : <Text color="secondaryText">{emptyText}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Matches the height of a card in the neighboring column.
  card: { flexGrow: 1 },
});
