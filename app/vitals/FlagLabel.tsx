import { assessVital } from '@tendline/clinical-rules';

import { useVitalThresholds } from '@/app/organization/queries';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { useColors } from '@/hooks/useColors';
import type { VitalReading } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { FLAG_TEXT_COLORS } from './flagColors';

/** A reading's flag as a word and an arrow. */
export function FlagLabel({ reading }: { reading: VitalReading }) {
  const colors = useColors();
  const thresholds = useVitalThresholds();
  const { flag } = reading;
  const label = translate(`clinical.flags.${flag}`);
  if (flag === 'normal') return <Text variant="tag">{label}</Text>;

  const direction = flag === 'critical' ? assessVital(reading, thresholds).direction : flag;
  const color = FLAG_TEXT_COLORS[flag];
  return (
    <Row gap={2}>
      {direction && (
        <Icon name={direction === 'low' ? 'arrow-down' : 'arrow-up'} size={13} color={colors[color]} />
      )}
      <Text variant="tag" color={color}>
        {label}
      </Text>
    </Row>
  );
}
