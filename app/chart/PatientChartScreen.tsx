import type { ScreenProps } from '@/app/navigation/routes';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { usePatientSummary, useRefreshPatient } from '@/app/patients/queries';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useIsTablet } from '@/hooks/useIsTablet';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatBirthDate, formatListName, formatMrn } from '@/lib/patients/formatPatient';

import { ChartBoundary } from './ChartBoundary';
import { EditButton } from './EditButton';

export function PatientChartScreen({ route }: ScreenProps<'PatientChart'>) {
  const { patientId } = route.params;
  const isTablet = useIsTablet();
  const refreshPatient = useRefreshPatient(patientId);
  const patient = usePatientSummary(patientId).data;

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
      <ChartBoundary key={patientId} patientId={patientId} />
    </Screen>
  );
}
