import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

interface NoteFormHeaderProps {
  title: string;
  patient: PatientSummary;
  saveState: ReactNode;
  progress: ReactNode;
}

export function NoteFormHeader({ title, patient, saveState, progress }: NoteFormHeaderProps) {
  const navigation = useNavigation();
  const isClinician = useCurrentUser().role === 'clinician';
  return (
    <>
      <ScreenHeader title={title} subtitle={formatIdentity(patient)} trailing={saveState} />
      <Row gap={16} isWrapping style={styles.row}>
        <View style={styles.progress}>{progress}</View>
        {!isClinician && (
          <Chip
            role="button"
            icon="video"
            label={translate('forms.submission.requestClinician')}
            onPress={() => navigation.navigate('RequestClinician', { patientId: patient.id })}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  progress: { flexGrow: 1, flexBasis: 90 },
});
