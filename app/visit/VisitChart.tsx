import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { UrgencyTag } from '@/app/calls/UrgencyTag';
import { useCachedViewAudit } from '@/app/offline/useCachedViewAudit';
import { MedicationsCard } from '@/app/patients/MedicationsCard';
import { ProblemsCard } from '@/app/patients/ProblemsCard';
import { usePatientChart } from '@/app/patients/queries';
import { VitalTiles } from '@/app/vitals/VitalTiles';
import { Card } from '@/components/Card';
import { PatientAlerts } from '@/components/PatientAlerts';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { SCREEN_GUTTER } from '@/constants/layout';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { CallRequest, PatientSummary } from '@/lib/api/types';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatAgeAndSex, formatBirthDate, formatListName, formatMrn } from '@/lib/patients/formatPatient';

interface VisitChartProps {
  callRequest: CallRequest;
  patient: PatientSummary;
  mainAction: ReactNode;
}

export function VisitChartPanel({ callRequest, patient, mainAction }: VisitChartProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: bottom }]}>
      <ScrollView contentContainerStyle={styles.panelContent}>
        <ChartSummary callRequest={callRequest} patient={patient} />
      </ScrollView>
      {mainAction ? <View style={styles.panelFooter}>{mainAction}</View> : null}
    </View>
  );
}

export function VisitChartSheet({
  callRequest,
  patient,
  mainAction,
  onClose,
}: VisitChartProps & { onClose: () => void }) {
  return (
    <Sheet title={translate('visit.patientChart')} hasCustomHeading footer={mainAction} onClose={onClose}>
      <ChartSummary callRequest={callRequest} patient={patient} />
    </Sheet>
  );
}

function ChartSummary({ callRequest, patient: requestPatient }: Omit<VisitChartProps, 'mainAction'>) {
  const chartQuery = usePatientChart(requestPatient.id);
  // Only the chart is refetched when someone edits the patient during the call.
  const patient = chartQuery.data?.patient ?? requestPatient;
  useCachedViewAudit(
    { action: 'chart.view', entityId: patient.id, patient: chartQuery.data?.patient },
    chartQuery,
  );
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {formatListName(patient)}
        </Text>
        <Text variant="caption">
          {joinDetails(formatAgeAndSex(patient), formatBirthDate(patient), formatMrn(patient))}
        </Text>
      </View>
      <PatientAlerts patient={patient} />
      <Card>
        <Row isSpread>
          <Text variant="overline">{translate('visit.situation')}</Text>
          <UrgencyTag urgency={callRequest.urgency} />
        </Row>
        <Text>{callRequest.reason}</Text>
      </Card>
      <QueryBoundary query={chartQuery}>
        {(chart) => (
          <>
            {chart.latestVitals.length > 0 ? (
              <VitalTiles readings={chart.latestVitals} />
            ) : (
              <Card>
                <Text color="secondaryText">{translate('visit.noVitals')}</Text>
              </Card>
            )}
            <MedicationsCard patient={chart.patient} />
            <ProblemsCard patient={chart.patient} />
          </>
        )}
      </QueryBoundary>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { width: '36%', minWidth: 360, maxWidth: 440, backgroundColor: colors.background },
  panelContent: { gap: 12, padding: SCREEN_GUTTER },
  panelFooter: {
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 16,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
