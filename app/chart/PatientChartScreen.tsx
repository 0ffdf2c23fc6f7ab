import type { ScreenProps } from '@/app/navigation/routes';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientChart, useRefreshPatient } from '@/app/patients/queries';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsTablet } from '@/hooks/useIsTablet';
import { hasErrorCode } from '@/lib/api/ApiError';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatBirthDate, formatListName, formatMrn } from '@/lib/patients/formatPatient';

import { ChartContent } from './ChartContent';
import { ChartSkeleton } from './ChartSkeleton';
import { EditButton } from './EditButton';

export function PatientChartScreen({ route }: ScreenProps<'PatientChart'>) {
  const { patientId } = route.params;
  const isTablet = useIsTablet();
  const chartQuery = usePatientChart(patientId);
  const refreshPatient = useRefreshPatient(patientId);
  const patient = hasErrorCode(chartQuery.error, 'not_found') ? undefined : chartQuery.data?.patient;

  // On a tablet, `ChartHero` names the patient.
  const header =
    patient && !isTablet ? (
      <ScreenHeader
        title={formatListName(patient)}
        subtitle={joinDetails(formatBirthDate(patient), formatMrn(patient))}
        trailing={<EditButton patientId={patientId} />}
      />
    ) : (
      <ScreenHeader title={translate('chart.title')} />
    );

  return (
    <Screen isWide header={header} onRefresh={refreshPatient}>
      <ReadOnlyBanner />
      <QueryBoundary query={chartQuery} skeleton={<ChartSkeleton />}>
        {(chart) => <ChartContent chart={chart} />}
      </QueryBoundary>
    </Screen>
  );
}
