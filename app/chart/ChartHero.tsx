import partition from 'lodash/partition';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowPane } from '@/app/patients/useIsNarrowPane';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { PatientAlerts } from '@/components/PatientAlerts';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { PatientSummary } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import {
  formatAgeAndSex,
  formatBirthDate,
  formatFullName,
  formatListName,
  formatLocation,
  formatMrn,
} from '@/lib/patients/formatPatient';

import { EditButton } from './EditButton';
import type { ChartAction } from './useChartActions';

interface ChartHeroProps {
  patient: PatientSummary;
  actions: ChartAction[];
}

/** The top of the chart on a tablet: identity, alerts and actions. */
export function ChartHero({ patient, actions }: ChartHeroProps) {
  const isNarrow = useIsNarrowPane();
  const [primaryActions, secondaryActions] = partition(actions, ({ isPrimary }) => isPrimary);
  return (
    <HeroCard>
      <Row gap={12}>
        {!isNarrow && <Avatar name={formatFullName(patient)} size={60} />}
        <View style={styles.identity}>
          <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
            {formatListName(patient)}
          </Text>
          <Text color="secondaryText">
            {joinDetails(
              formatAgeAndSex(patient),
              formatBirthDate(patient),
              formatMrn(patient),
              formatLocation(patient),
            )}
          </Text>
        </View>
        <EditButton patientId={patient.id} />
      </Row>
      <PatientAlerts patient={patient} />
      <Row isWrapping>
        {[...primaryActions, ...secondaryActions].map(({ isPrimary, ...action }) => (
          <Button
            key={action.label}
            isCompact
            variant={isPrimary ? 'primary' : 'secondary'}
            style={isNarrow && styles.growingButton}
            {...action}
          />
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1 },
  growingButton: { flexGrow: 1 },
});
