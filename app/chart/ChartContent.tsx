import { memo, useState } from 'react';

import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { EncounterList } from '@/app/encounters/EncounterList';
import { MedicationsCard } from '@/app/patients/MedicationsCard';
import { ProblemsCard } from '@/app/patients/ProblemsCard';
import { VitalsOverview } from '@/app/vitals/VitalsOverview';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { Chart } from '@/lib/api/types';
import { translate } from '@/lib/i18n';

import { CardColumns } from './CardColumns';
import { ChartTop } from './ChartTop';
import { ProfileSection } from './ProfileSection';

const TABS = ['vitals', 'profile', 'notes'] as const;

/** Memoized, because its parent renders at the start and the end of each refetch. */
export const ChartContent = memo(function ChartContent({ chart }: { chart: Chart }) {
  const { patient } = chart;
  const isTablet = useIsTablet();
  const [tab, setTab] = useState<(typeof TABS)[number]>('vitals');
  const callRequests =
    useActiveCallRequests().data?.filter(({ patientId }) => patientId === patient.id) ?? [];

  return (
    <>
      <ChartTop patient={patient} />
      {callRequests.map((callRequest) => (
        <ActiveRequestCard key={callRequest.id} callRequest={callRequest} />
      ))}
      <SegmentedControl
        role="tab"
        label={translate('chart.sections')}
        options={TABS.map((value) => ({ value, label: translate(`chart.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'vitals' && <VitalsOverview chart={chart} />}
      {tab === 'vitals' && isTablet && (
        <CardColumns>
          <MedicationsCard patient={patient} />
          <ProblemsCard patient={patient} />
        </CardColumns>
      )}
      {tab === 'profile' && <ProfileSection patient={patient} />}
      {tab === 'notes' && <EncounterList chart={chart} />}
    </>
  );
});
