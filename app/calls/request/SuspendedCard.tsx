import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';

/** Replaces a call form in a suspended organization. `children` are the numbers to dial. */
export function SuspendedCard({ children }: { children: ReactNode }) {
  return (
    <>
      <ReadOnlyBanner />
      <Card style={styles.card}>
        <Text role="heading" variant="heading">
          {translate('calls.request.suspendedTitle')}
        </Text>
        <Text color="secondaryText">{translate('calls.request.suspendedMessage')}</Text>
        {children}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 20 },
});
