import { StyleSheet, View } from 'react-native';

import { useVitalThresholds } from '@/app/organization/queries';
import { Button } from '@/components/Button';
import { GroupLabel } from '@/components/GroupLabel';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { joinDetails } from '@/lib/format/text';
import { formatTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { describeOxygen } from '@/lib/vitals/describeReading';
import { formatLabelledVital } from '@/lib/vitals/formatVital';
import { isUrgentReading, type DisplayedReading } from '@/lib/vitals/localReadings';

import { FLAG_TEXT_COLORS } from './flagColors';
import { FlagLabel } from './FlagLabel';
import { UploadLabel } from './UploadLabel';
import type { Escalation } from './useEscalation';

export function SavedReadings({
  readings,
  escalation,
}: {
  readings: DisplayedReading[];
  escalation: Escalation;
}) {
  if (readings.length === 0) return null;
  return (
    <>
      <GroupLabel title={translate('vitals.capture.savedReadings')} />
      <ListCard>
        {readings.map((reading) => (
          <SavedReadingRow key={reading.id} reading={reading} escalation={escalation} />
        ))}
      </ListCard>
    </>
  );
}

function SavedReadingRow({ reading, escalation }: { reading: DisplayedReading; escalation: Escalation }) {
  const thresholds = useVitalThresholds();
  const title = formatLabelledVital(reading, useCurrentUser().unitSystem);
  const isUrgent = isUrgentReading(reading, thresholds);

  return (
    <Row isWrapping style={styles.row}>
      <View accessible style={styles.text}>
        <Text variant="item" color={FLAG_TEXT_COLORS[reading.flag]}>
          {title}
        </Text>
        <Row isWrapping style={styles.labels}>
          <FlagLabel reading={reading} />
          <UploadLabel reading={reading} />
        </Row>
        <Text variant="caption">
          {joinDetails(
            formatTime(reading.takenAt),
            describeOxygen(reading.oxygenFlowLpm),
            reading.uploadStatus ? null : translate('vitals.capture.onChart'),
          )}
        </Text>
      </View>
      {reading.flag !== 'normal' && escalation.status === 'available' && (
        <Button
          isCompact
          variant={isUrgent ? 'critical' : 'secondary'}
          label={translate('vitals.requestClinician')}
          accessibilityLabel={translate('vitals.capture.requestClinicianFor', { reading: title })}
          onPress={() => escalation.requestClinician(reading, isUrgent)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 14, paddingVertical: 12 },
  text: { flexGrow: 1, flexBasis: 140, gap: 1 },
  labels: { rowGap: 0 },
});
