import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { fontFamilies } from '@/constants/typography';
import type { Patient } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { RecordCard } from './RecordCard';

export function MedicationsCard({ patient }: { patient: Patient }) {
  return (
    <RecordCard title={translate('patients.fields.medications')}>
      {patient.medications.map(({ name, dose }, index) => (
        <Text key={index}>
          <Text style={styles.name}>{name}</Text> {dose}
        </Text>
      ))}
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fontFamilies.bold },
});
