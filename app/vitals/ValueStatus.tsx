import type { VitalAssessment } from '@tendline/clinical-rules';

import { useVitalThresholds } from '@/app/organization/queries';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { describeAssessment, describeRounding } from '@/lib/vitals/describeAssessment';
import { FLAG_TONES, formatVitalWithUnit } from '@/lib/vitals/formatVital';
import { isOnDeviceOnly } from '@/lib/vitals/localReadings';
import { hasTypedValue } from '@/lib/vitals/vitalDraft';

import type { VitalsCapture } from './useVitalsCapture';

interface ValueStatusProps {
  capture: VitalsCapture;
  assessment: VitalAssessment | null;
}

/** The line under the value: its error, its flag, or what to do. */
export function ValueStatus({
  capture: { type, unit, draft, evaluation, savedReadings },
  assessment,
}: ValueStatusProps) {
  const thresholds = useVitalThresholds();
  const { unitSystem } = useCurrentUser();
  const { entry, error } = evaluation;
  const savedReading = savedReadings.find((reading) => reading.type === type);

  if (error && error.field !== 'oxygenFlow') return <ValueError message={error.message} />;
  if (assessment) {
    return (
      <AnnouncedTag
        tone={FLAG_TONES[assessment.flag]}
        icon={assessment.flag === 'normal' ? undefined : 'alert-triangle'}
        label={joinDetails(
          entry && describeRounding(entry),
          describeAssessment(assessment, unit, thresholds),
        )}
      />
    );
  }
  if (hasTypedValue(draft)) return null;
  if (savedReading) {
    const textKey = isOnDeviceOnly(savedReading) ? 'vitals.capture.savedOnDevice' : 'vitals.capture.saved';
    const label = translate(textKey, { value: formatVitalWithUnit(savedReading, unitSystem) });
    return <AnnouncedTag tone={FLAG_TONES[savedReading.flag]} icon="check" label={label} />;
  }
  return <Text variant="caption">{translate('vitals.capture.hint')}</Text>;
}

function ValueError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="critical" isCentered>
      {message}
    </Text>
  );
}

function AnnouncedTag(props: Parameters<typeof Tag>[0]) {
  useAnnouncement(props.label);
  return <Tag {...props} />;
}
