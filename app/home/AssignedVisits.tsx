import { useNavigation } from '@react-navigation/native';

import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { useEncountersToSign } from '@/app/encounters/queries';
import { IconTile } from '@/components/IconTile';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import type { EncounterSummary } from '@/lib/api/types';
import { isIncomingRequest } from '@/lib/calls/callStage';
import { joinDetails } from '@/lib/format/text';
import { translate } from '@/lib/i18n';
import { formatListName } from '@/lib/patients/formatPatient';

import { EmptySection } from './EmptySection';

/** The clinician's own calls, then the notes that wait for their signature. */
export function AssignedVisits() {
  const navigation = useNavigation();
  const ownCalls = useActiveCallRequests().data?.filter((request) => !isIncomingRequest(request)) ?? [];
  const query = useEncountersToSign();
  const notes = query.data?.filter(({ id }) => !ownCalls.some(({ encounterId }) => encounterId === id)) ?? [];

  return (
    <>
      <SectionHeader
        icon="calendar"
        title={translate('home.assignedVisits')}
        trailing={
          <TextButton
            label={translate('common.seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Visits' })}
          />
        }
      />
      {ownCalls.map((callRequest) => (
        <ActiveRequestCard key={callRequest.id} callRequest={callRequest} />
      ))}
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() => {
          if (notes.length > 0) return <NotesToSign notes={notes} />;
          if (ownCalls.length > 0) return null;
          return (
            <EmptySection
              icon="check"
              title={translate('home.noAssignedVisits')}
              detail={translate('home.noAssignedVisitsDetail')}
            />
          );
        }}
      </QueryBoundary>
    </>
  );
}

function NotesToSign({ notes }: { notes: EncounterSummary[] }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {notes.map(({ id, patient, reason, templateName }) => (
        <ListRow
          key={id}
          leading={<IconTile icon="edit-3" tone="warning" />}
          title={formatListName(patient)}
          subtitle={joinDetails(reason ?? templateName, translate('home.noteToSign'))}
          onPress={() => navigation.navigate('Encounter', { encounterId: id })}
        />
      ))}
    </ListCard>
  );
}
