import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import { describeUploadStatus } from '@/lib/vitals/describeReading';
import type { DisplayedReading } from '@/lib/vitals/localReadings';

/** Marks a reading that is only on this device. Renders nothing for any other. */
export function UploadLabel({ reading }: { reading: Pick<DisplayedReading, 'uploadStatus'> }) {
  const { tones } = useColors();
  const label = describeUploadStatus(reading);
  if (!label) return null;

  const isRejected = reading.uploadStatus === 'rejected';
  const color = tones[isRejected ? 'critical' : 'info'].foreground;
  return (
    <Row gap={4}>
      <Icon name={isRejected ? 'cloud-off' : 'upload-cloud'} size={13} color={color} />
      <Text variant="tag" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
