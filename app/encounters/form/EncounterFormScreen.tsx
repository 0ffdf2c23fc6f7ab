import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useIsReadOnly } from '@/app/organization/queries';
import { usePatientSummary } from '@/app/patients/queries';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import { findRejection } from '@/lib/drafts/draftEntries';
import { canWriteNote } from '@/lib/encounters/noteStatus';
import { translate } from '@/lib/i18n';
import { formatIdentity } from '@/lib/patients/formatPatient';
import { useAppStore } from '@/store';
import { selectNoteDraft } from '@/store/noteDraftsSlice';

import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { useDraftContent, useDraftSelector, useNoteDraft } from '../drafts/useNoteDraft';
import { useEncounter, useTemplate } from '../queries';
import { ReadOnlyNote } from './ReadOnlyNote';
import { SteppedNoteForm } from './SteppedNoteForm';
import { SubmissionBanner } from './SubmissionBanner';

/** Opens as soon as the device has what the form needs, whether or not the server has the encounter. */
export function EncounterFormScreen({ route, navigation }: ScreenProps<'EncounterForm'>) {
  const { encounterId, patientId, templateId, isNew } = route.params;
  const user = useCurrentUser();
  const isFocused = useIsFocused();
  const store = useAppStore();
  const [initialDraft] = useState(() => selectNoteDraft(store.getState(), encounterId));
  const encounterQuery = useEncounter(encounterId);
  const templateQuery = useTemplate(templateId);
  const patientQuery = usePatientSummary(patientId);

  const encounter = encounterQuery.data?.encounter;
  const template = initialDraft?.template ?? encounterQuery.data?.template ?? templateQuery.data;
  const patient = patientQuery.data ?? encounter?.patient ?? initialDraft?.patient;

  // The note's own screen shows what the user wrote and could not send.
  const isClosed = encounter !== undefined && !canWriteNote(encounter, user);
  useEffect(() => {
    if (isClosed && isFocused) navigation.replace('Encounter', { encounterId });
  }, [isClosed, isFocused, navigation, encounterId]);

  if (template && patient && (isNew || initialDraft || encounter)) {
    return (
      <EncounterForm encounterId={encounterId} patient={patient} template={template} encounter={encounter} />
    );
  }
  const newNoteQuery = template ? patientQuery : templateQuery;
  return (
    <Screen
      header={
        <ScreenHeader
          title={template?.name ?? translate('encounters.title')}
          subtitle={patient && formatIdentity(patient)}
        />
      }
    >
      <QueryBoundary<unknown> query={isNew ? newNoteQuery : encounterQuery}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function EncounterForm(target: DraftTarget) {
  const editor = useNoteDraft(target);
  const submittedContent = useDraftSelector(editor, ({ getSubmittedContent }) => getSubmittedContent());
  const isRejected = useOutboxSelector(
    ({ entries }) => findRejection(entries, target.encounterId, 'encounter_submit') !== undefined,
  );
  const isReadOnly = useIsReadOnly();

  if (submittedContent && !isRejected) {
    return (
      <ReadOnlyNote {...target} answers={submittedContent.answers}>
        <SubmissionBanner encounterId={target.encounterId} />
      </ReadOnlyNote>
    );
  }
  if (isReadOnly) return <SuspendedNote {...target} editor={editor} />;
  return <SteppedNoteForm {...target} editor={editor} />;
}

function SuspendedNote({ editor, ...target }: DraftTarget & { editor: DraftEditor }) {
  return <ReadOnlyNote {...target} answers={useDraftContent(editor).answers} />;
}
