import type { VitalType } from '@tendline/clinical-rules';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { StateCard } from '@/components/StateCard';
import type { Chart } from '@/lib/api/types';
import { translate } from '@/lib/i18n';
import { findMostSevere } from '@/lib/vitals/readingLists';

import { TakeVitalsButton } from './TakeVitalsButton';
import { TrendCard } from './TrendCard';
import { VitalTiles } from './VitalTiles';

/** The Vitals tab of a chart. Until a tile is selected, the trend is that of the worst latest reading. */
export function VitalsOverview({ chart: { patient, latestVitals, vitals } }: { chart: Chart }) {
  const [selectedType, setSelectedType] = useState<VitalType | null>(null);
  const latest = latestVitals.find(({ type }) => type === selectedType) ?? findMostSevere(latestVitals);

  if (!latest) {
    return (
      <StateCard
        icon="activity"
        title={translate('vitals.empty.title')}
        message={translate('vitals.empty.message')}
      >
        <TakeVitalsButton patientId={patient.id} />
      </StateCard>
    );
  }
  return (
    <View style={styles.overview}>
      <VitalTiles
        readings={latestVitals}
        history={vitals}
        selectedType={latest.type}
        onSelect={setSelectedType}
      />
      <TrendCard latest={latest} recentReadings={vitals} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 12 },
});
