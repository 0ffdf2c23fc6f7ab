import { NoConnectionSheet } from '@/app/calls/request/NoConnectionSheet';
import { Banner } from '@/components/Banner';
import { DialFailureBanner } from '@/components/DialFailureBanner';
import { PatientAlerts } from '@/components/PatientAlerts';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { ActionTiles } from './ActionTiles';
import { ChartHero } from './ChartHero';
import { useChartActions } from './useChartActions';

/** The patient's status, alerts and actions. */
export function ChartTop({ patient }: { patient: PatientSummary }) {
  const isTablet = useIsTablet();
  const { actions, phoneCall } = useChartActions(patient);
  return (
    <>
      {patient.status !== 'active' && (
        <Banner tone="neutral" icon="info" title={translate(`patients.statuses.${patient.status}`)} />
      )}
      {isTablet ? (
        <ChartHero patient={patient} actions={actions} />
      ) : (
        <>
          <PatientAlerts patient={patient} />
          <ActionTiles actions={actions} />
        </>
      )}
      <DialFailureBanner phoneNumber={phoneCall.failedNumber} />
      <NoConnectionSheet sender={phoneCall} name={phoneCall.queueName} phoneNumber={phoneCall.phoneNumber} />
    </>
  );
}
