import { useNavigation } from '@react-navigation/native';

import { ActiveRequestCard } from '@/app/calls/ActiveRequestCard';
import { useActiveCallRequests } from '@/app/calls/queries';
import { useEncountersToSign } from '@/app/encounters/review/queries';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { isIncomingRequest } from '@/lib/calls/callStage';
import { translate } from '@/lib/i18n';

import { EmptySection } from './EmptySection';
import { NotesToSign, UnsignedNoteList } from './NotesToSign';

/** The clinician's own calls and their unsigned notes, then the notes that the bedside submitted. */
export function AssignedVisits() {
  const navigation = useNavigation();
  const ownCalls = useActiveCallRequests().data?.filter((request) => !isIncomingRequest(request)) ?? [];
  const query = useEncountersToSign();
  const notes = query.data?.filter(({ id }) => !ownCalls.some(({ encounterId }) => encounterId === id)) ?? [];
  const visitNotes = notes.filter(({ status, callRequestId }) => status === 'draft' && callRequestId);
  const submittedNotes = notes.filter(({ status }) => status !== 'draft');
  const hasVisits = ownCalls.length > 0 || visitNotes.length > 0;

  return (
    <>
      {(hasVisits || submittedNotes.length === 0) && (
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
      )}
      {ownCalls.map((callRequest) => (
        <ActiveRequestCard key={callRequest.id} callRequest={callRequest} />
      ))}
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() => (
          <>
            {visitNotes.length > 0 && <UnsignedNoteList notes={visitNotes} />}
            {submittedNotes.length > 0 && <NotesToSign notes={submittedNotes} />}
            {!hasVisits && submittedNotes.length === 0 && (
              <EmptySection
                icon="check"
                title={translate('home.noAssignedVisits')}
                detail={translate('home.noAssignedVisitsDetail')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </>
  );
}
