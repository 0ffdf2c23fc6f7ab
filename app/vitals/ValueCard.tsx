import { getThresholdBands, roundVitalValue } from '@tendline/clinical-rules';
import { StyleSheet, View } from 'react-native';

import { useVitalThresholds } from '@/app/organization/queries';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { radii } from '@/constants/layout';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { joinDetails } from '@/lib/format/text';
import { formatDateTime } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import { getMeasures } from '@/lib/vitals/bands';
import { describeOxygen, describeUploadStatus } from '@/lib/vitals/describeReading';
import { formatVitalWithUnit } from '@/lib/vitals/formatVital';
import type { DisplayedReading } from '@/lib/vitals/localReadings';
import { getFieldName } from '@/lib/vitals/vitalDraft';

import { FLAG_TEXT_COLORS } from './flagColors';
import { RangeBar } from './RangeBar';
import { useLiveAssessment } from './useLiveAssessment';
import type { VitalsCapture } from './useVitalsCapture';
import { ValueInputs } from './ValueInputs';
import { ValueStatus } from './ValueStatus';

interface ValueCardProps {
  capture: VitalsCapture;
  previousReading: DisplayedReading | undefined;
  /** The chart has not loaded, so a missing `previousReading` does not mean that there is none. */
  isHistoryUnknown?: boolean;
}

export function ValueCard({ capture, previousReading, isHistoryUnknown }: ValueCardProps) {
  const { type, unit, evaluation } = capture;
  const thresholds = useVitalThresholds();
  const { unitSystem } = useCurrentUser();
  const assessment = useLiveAssessment(evaluation);
  const assessedEntry = assessment && evaluation.entry;

  return (
    <Card isCritical={assessment?.flag === 'critical'} style={styles.card}>
      <Text role="heading" variant="overline" isCentered>
        {translate(`clinical.vitalNames.${type}`)}
      </Text>
      <ValueInputs capture={capture} color={FLAG_TEXT_COLORS[assessment?.flag ?? 'normal']} />
      <View style={styles.status}>
        <ValueStatus capture={capture} assessment={assessment} />
      </View>
      {getMeasures(type).map((measure) => {
        const field = measure === 'diastolic' ? 'value2' : 'value';
        const value = assessedEntry?.[field] ?? null;
        return (
          <RangeBar
            key={measure}
            bands={getThresholdBands(measure, unit, thresholds)}
            value={value === null ? null : roundVitalValue(type, value)}
            label={type === 'bp' ? getFieldName(type, field) : undefined}
          />
        );
      })}
      <Text variant="caption" isCentered>
        {previousReading
          ? joinDetails(
              translate('vitals.capture.previous', {
                value: formatVitalWithUnit(previousReading, unitSystem),
              }),
              formatDateTime(previousReading.takenAt),
              describeOxygen(previousReading.oxygenFlowLpm),
              describeUploadStatus(previousReading),
            )
          : translate(isHistoryUnknown ? 'vitals.capture.unknownPrevious' : 'vitals.capture.noPrevious')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingHorizontal: 14, borderRadius: radii.heroCard },
  // A fixed minimum keeps the card from jumping as the status comes and goes.
  status: { minHeight: 30, alignItems: 'center', justifyContent: 'center' },
});
