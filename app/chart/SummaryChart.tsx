import { StateCard } from '@/components/StateCard';
import type { PatientSummary } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { ChartTop } from './ChartTop';

/** Stands in for a chart that is not on the device, so that vitals, a note and a call remain possible. */
export function SummaryChart({ patient, isLoading }: { patient: PatientSummary; isLoading: boolean }) {
  return (
    <>
      <ChartTop patient={patient} />
      <StateCard
        tone="neutral"
        icon={isLoading ? 'clock' : 'cloud-off'}
        title={translate(isLoading ? 'chart.notSaved.loadingTitle' : 'chart.notSaved.title')}
        message={translate('chart.notSaved.message')}
      />
    </>
  );
}
