import { StyleSheet, View } from 'react-native';

import { ElapsedTime } from '@/app/calls/ElapsedTime';
import { CodeStatusTag } from '@/components/PatientAlerts';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SCREEN_GUTTER } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { CallRequest } from '@/lib/api/types';
import { formatUserName, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatBirthDate, formatFullName } from '@/lib/patients/formatPatient';

import { useCounterpart } from './useCounterpart';

export function VisitHeader({ callRequest }: { callRequest: CallRequest }) {
  const { patient, facility, startedAt, endedAt } = callRequest;
  const counterpart = useCounterpart(callRequest).user;
  const isTablet = useIsTablet();
  return (
    <Row gap={12} style={styles.header}>
      <View style={styles.identity}>
        <Row isWrapping>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            color="onCall"
            numberOfLines={2}
            style={styles.name}
          >
            {patient ? formatFullName(patient) : facility.name}
          </Text>
          {patient && <CodeStatusTag patient={patient} isOnDarkBackground />}
        </Row>
        <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} color="onCallSecondary">
          {joinDetails(
            patient && formatBirthDate(patient),
            counterpart && translate('visit.with', { name: formatUserName(counterpart) }),
            patient && isTablet && facility.name,
          )}
        </Text>
      </View>
      {startedAt && !endedAt && (
        <Text
          role="timer"
          variant="item"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          color="onCall"
          isTabular
        >
          <ElapsedTime since={startedAt} />
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: 14 },
  identity: { flex: 1, gap: 2 },
  name: { maxWidth: '100%' },
});
