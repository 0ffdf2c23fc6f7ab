import { Children, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';

interface RecordCardProps {
  title: string;
  /** Shown when there are no children. */
  emptyText?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One titled part of a patient's record. */
export function RecordCard({
  title,
  emptyText = translate('patients.noneRecorded'),
  style,
  children,
}: RecordCardProps) {
  return (
    <Card style={style}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {Children.toArray(children).length > 0 ? children : <Text color="secondaryText">{emptyText}</Text>}
    </Card>
  );
}
