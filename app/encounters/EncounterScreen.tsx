import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import type { ScreenProps } from '@/app/navigation/routes';
import { useCachedViewAudit } from '@/app/offline/useCachedViewAudit';
import { useIsReadOnly } from '@/app/organization/queries';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { hasErrorCode } from '@/lib/api/ApiError';
import { canWriteNote } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';
import { useAppSelector } from '@/store';
import { selectNoteDraft } from '@/store/noteDraftsSlice';

import { useEncounter } from './queries';
import { NoteRecord } from './record/NoteRecord';
import { NoteReview } from './review/NoteReview';

/** The parts of the local draft that do not change with a keystroke. */
function useDraftOrigin(encounterId: string) {
  return useAppSelector((state) => {
    const draft = selectNoteDraft(state, encounterId);
    return draft && { patient: draft.patient, template: draft.template, kind: draft.kind };
  }, shallowEqual);
}

/** Opens a note as whatever it is to this user: to review and sign, to answer, or to read. */
export function EncounterScreen({ route, navigation }: ScreenProps<'Encounter'>) {
  const { encounterId } = route.params;
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const isSuspended = useIsReadOnly();
  const query = useEncounter(encounterId);
  const draft = useDraftOrigin(encounterId);
  useCachedViewAudit(
    { action: 'encounter.view', entityId: encounterId, patient: query.data?.encounter.patient },
    query,
  );

  // The server does not know the user's own draft before its upload. For any other note, access has ended.
  const isAccessEnded = hasErrorCode(query.error, 'not_found') && draft?.kind !== 'autosave';
  const note = isAccessEnded ? undefined : query.data;
  const encounter = note?.encounter;
  const patient = encounter?.patient ?? draft?.patient;
  const template = note?.template ?? draft?.template;
  const isWritable = encounter ? canWriteNote(encounter, user) : !isAccessEnded;
  const isClinician = user.role === 'clinician';

  // The bedside reads a call's note first: they mostly open it for the plan.
  const isBeingAnswered = draft !== undefined || encounter?.callRequestId === null;
  const shouldOpenForm = !isClinician && isWritable && isBeingAnswered && !(isSuspended && note);
  useEffect(() => {
    if (!shouldOpenForm || !isFocused || !patient || !template) return;
    navigation.replace('EncounterForm', { encounterId, patientId: patient.id, templateId: template.id });
  }, [shouldOpenForm, isFocused, navigation, encounterId, patient, template]);

  if (isClinician && isWritable && patient && template) {
    return <NoteReview target={{ encounterId, patient, template, encounter }} query={query} />;
  }
  if (note && !shouldOpenForm) return <NoteRecord {...note} query={query} />;
  return (
    <Screen header={<ScreenHeader title={translate('encounters.title')} />}>
      <QueryBoundary query={query}>{() => <ListSkeleton />}</QueryBoundary>
    </Screen>
  );
}
