import { StyleSheet, View } from 'react-native';

import { RecordCard } from '@/app/patients/RecordCard';
import { DialFailureBanner } from '@/components/DialFailureBanner';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useDialer } from '@/hooks/useDialer';
import type { Patient } from '@/lib/api/types';
import { formatPhoneNumber, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';

export function RepresentativeCard({ patient: { representative } }: { patient: Patient }) {
  const { dialNumber, failedNumber } = useDialer();
  return (
    <RecordCard title={translate('patients.fields.representative')}>
      {representative && (
        <Row gap={12}>
          <View style={styles.text}>
            <Text variant="item">{representative.name}</Text>
            <Text color="secondaryText">
              {joinDetails(representative.relationship, formatPhoneNumber(representative.phone))}
            </Text>
          </View>
          {representative.phone !== '' && (
            <IconButton
              icon="phone"
              label={translate('chart.callRepresentative', { name: representative.name })}
              onPress={() => dialNumber(representative.phone)}
            />
          )}
        </Row>
      )}
      <DialFailureBanner phoneNumber={failedNumber} />
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
