import type { ScreenProps } from '@/app/navigation/routes';
import { useCachedViewAudit } from '@/app/offline/useCachedViewAudit';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';

import { useEncounterVersions } from '../record/queries';
import { VersionCard } from './VersionCard';

export function EncounterHistoryScreen({ route }: ScreenProps<'EncounterHistory'>) {
  const { encounterId } = route.params;
  const query = useEncounterVersions(encounterId);
  const patient = query.data?.versions[0]?.patient;
  useCachedViewAudit({ action: 'encounter.view', entityId: encounterId, patient }, query);

  return (
    <Screen
      header={
        <ScreenHeader
          title={translate('encounters.history.title')}
          subtitle={patient && formatIdentity(patient)}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query}>
        {({ versions, template }) =>
          versions
            .map((encounter, index) => (
              <VersionCard
                key={encounter.id}
                encounter={encounter}
                previous={versions[index - 1]}
                template={template}
              />
            ))
            .reverse()
        }
      </QueryBoundary>
    </Screen>
  );
}
