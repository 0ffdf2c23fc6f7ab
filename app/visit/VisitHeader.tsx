import { StyleSheet, View } from 'react-native';

import { ElapsedTime } from '@/app/calls/ElapsedTime';
import { CodeStatusTag } from '@/components/PatientAlerts';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { SCREEN_GUTTER } from '@/constants/layout';
import type { CallRequest } from '@/lib/api/types';
import { formatUserName, joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatBirthDate, formatFullName } from '@/lib/patients/formatPatient';

import { useCounterpart } from './useCounterpart';

export function VisitHeader({ callRequest }: { callRequest: CallRequest }) {
  const { patient, facility, startedAt, endedAt } = callRequest;
  const counterpart = useCounterpart(callRequest).user;
  return (
    <View style={styles.header}>
      <Row isSpread gap={12}>
        <Text role="heading" variant="heading" color="onCall" numberOfLines={2} style={styles.shrinking}>
          {patient ? formatFullName(patient) : facility.name}
        </Text>
        {startedAt && !endedAt && (
          <Text role="timer" variant="item" color="onCall" isTabular>
            <ElapsedTime since={startedAt} />
          </Text>
        )}
      </Row>
      {patient && (
        <Row isWrapping>
          <Text variant="caption" color="onCallSecondary">
            {joinDetails(formatBirthDate(patient), facility.name)}
          </Text>
          <CodeStatusTag patient={patient} isOnDarkBackground />
        </Row>
      )}
      {counterpart && (
        <Text variant="caption" color="onCallSecondary">
          {translate('visit.with', { name: formatUserName(counterpart) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingTop: 16, paddingBottom: 12 },
  shrinking: { flexShrink: 1 },
});
