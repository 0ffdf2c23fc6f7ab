import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PatientSummary } from '@/lib/api/types';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { RequestClinicianButton } from './RequestClinicianButton';

interface NoteFormHeaderProps {
  title: string;
  patient: PatientSummary;
  saveState: ReactNode;
  progress: ReactNode;
}

export function NoteFormHeader({ title, patient, saveState, progress }: NoteFormHeaderProps) {
  return (
    <>
      <ScreenHeader title={title} subtitle={formatIdentity(patient)} trailing={saveState} />
      <Row gap={16} isWrapping style={styles.row}>
        <View style={styles.progress}>{progress}</View>
        <RequestClinicianButton patientId={patient.id} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  progress: { flexGrow: 1, flexBasis: 90 },
});
