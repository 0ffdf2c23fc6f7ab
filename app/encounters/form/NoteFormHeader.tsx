import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Row } from '@/components/Row';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { PatientSummary } from '@/lib/api/types';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { RequestClinicianButton } from './RequestClinicianButton';

// In a shorter window, at the default font size, the second row and the keyboard leave no room for a field.
const MIN_TYPING_WINDOW_HEIGHT = 700;

interface NoteFormHeaderProps {
  title: string;
  patient: PatientSummary;
  saveState: ReactNode;
  progress: ReactNode;
}

export function NoteFormHeader({ title, patient, saveState, progress }: NoteFormHeaderProps) {
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const hasSecondRow = !isKeyboardVisible || height / fontScale >= MIN_TYPING_WINDOW_HEIGHT;
  return (
    <>
      <ScreenHeader title={title} subtitle={formatIdentity(patient)} trailing={saveState} />
      {hasSecondRow && (
        <Row gap={12} isWrapping style={styles.row}>
          <View style={styles.progress}>{progress}</View>
          <RequestClinicianButton patientId={patient.id} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  progress: { flexGrow: 1, flexBasis: 88 },
});
