import { StyleSheet, View } from 'react-native';

import { useRefreshPatient } from '@/app/patients/queries';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/Screen';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import { SCREEN_GUTTER } from '@/constants/layout';
import { translate } from '@/lib/i18n';

import { ChartBoundary } from './ChartBoundary';

/** The chart beside the patient list. None opens by itself, because each view is audited. */
export function ChartPane({ patientId }: { patientId: string | undefined }) {
  if (patientId) return <SelectedChart key={patientId} patientId={patientId} />;
  return (
    <View style={styles.placeholder}>
      <IconTile icon="clipboard" size={68} isRound />
      <Text variant="subheading" isCentered>
        {translate('chart.noSelection.title')}
      </Text>
      <Text color="secondaryText" isCentered>
        {translate('chart.noSelection.message')}
      </Text>
    </View>
  );
}

function SelectedChart({ patientId }: { patientId: string }) {
  const refreshPatient = useRefreshPatient(patientId);
  return (
    <Screen isWide onRefresh={refreshPatient}>
      <View style={styles.content}>
        <StaleDataBanner isPrimary />
        <ChartBoundary patientId={patientId} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: SCREEN_GUTTER },
  content: { gap: 12, paddingTop: 12 },
});
