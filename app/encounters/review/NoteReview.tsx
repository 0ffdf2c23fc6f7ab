import { useEffect, useState } from 'react';

import { useKnownReadings } from '@/app/forms/useKnownReadings';
import { useIsReadOnly } from '@/app/organization/queries';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { QueryState } from '@/lib/api/queryState';
import { NOTE_TEXT_NAMES } from '@/lib/drafts/noteDraft';
import { translate } from '@/lib/i18n';
import { formatFullName } from '@/lib/patients/formatPatient';

import { ChangeList } from '../ChangeList';
import type { DraftEditor, DraftTarget } from '../drafts/draftEditor';
import { useNoteDraft } from '../drafts/useNoteDraft';
import { NoteEditor } from '../editor/NoteEditor';
import { useSignNote } from '../editor/queries';
import type { NotePane } from '../editor/useNoteEditor';
import { useStartReview } from './queries';
import { useUnseenChanges } from './useUnseenChanges';

/** The findings come first if someone else wrote some, and the clinician has not begun to write. */
function getInitialPane(editor: DraftEditor, { encounter }: DraftTarget): NotePane {
  if (!encounter || editor.getDraft()) return 'conclusion';
  const hasCallAnswers = encounter.callRequestId !== null && Object.keys(encounter.answers).length > 0;
  return encounter.status !== 'draft' || hasCallAnswers ? 'findings' : 'conclusion';
}

/** Tells the others who has the note. A failure is not shown, because a signature does not depend on it. */
function useReviewStart({ encounterId, encounter }: DraftTarget): void {
  const { mutate: startReview } = useStartReview();
  const isOffline = useIsOffline();
  const isSuspended = useIsReadOnly();
  const shouldStart = encounter?.status === 'submitted' && !isOffline && !isSuspended;
  useEffect(() => {
    if (shouldStart) startReview(encounterId);
  }, [shouldStart, startReview, encounterId]);
}

/** An unsigned note, for the clinician who completes and signs it. */
export function NoteReview({ target, query }: { target: DraftTarget; query: QueryState<unknown> }) {
  const { patient, template, encounter } = target;
  const user = useCurrentUser();
  const editor = useNoteDraft(target);
  const readings = useKnownReadings(patient.id, encounter?.vitals);
  const signNote = useSignNote(editor, target);
  const changes = useUnseenChanges(editor, target, readings);
  const [dialog, setDialog] = useState<'changes' | 'signature' | null>(null);
  const otherReviewerName = encounter?.clinicianId === user.id ? null : encounter?.reviewerName;
  useReviewStart(target);

  const closeDialog = () => setDialog(null);

  function confirmChanges() {
    editor.markChangesSeen();
    signNote.reset();
    // The confirmation follows at once, so that the signature can land between two autosaves of the bedside.
    if (dialog === 'changes' || editor.hasConflicts()) closeDialog();
  }

  function confirmSignature() {
    closeDialog();
    signNote.mutate(editor.getSignRequest());
  }

  const notices = (
    <>
      <StaleDataBanner query={query} />
      {otherReviewerName ? (
        <Banner
          tone="info"
          icon="eye"
          title={translate('encounters.inReviewWith', { name: otherReviewerName })}
        />
      ) : null}
      {changes.length > 0 && (
        <Banner
          tone="warning"
          icon="users"
          title={translate('encounters.unseen.banner', { count: changes.length })}
          trailing={
            <TextButton
              label={translate('encounters.unseen.open')}
              color="warning"
              onPress={() => setDialog('changes')}
            />
          }
        />
      )}
    </>
  );

  return (
    <>
      <NoteEditor
        title={template.name}
        editor={editor}
        target={target}
        readings={readings}
        textNames={NOTE_TEXT_NAMES}
        initialPane={getInitialPane(editor, target)}
        notices={notices}
        error={signNote.error}
        actionLabel={translate('encounters.sign')}
        isSigning={signNote.isPending}
        onAction={() => setDialog('signature')}
      />
      {/* Unseen changes take the confirmation's place, also when they arrive while it is open. */}
      {dialog && changes.length > 0 && (
        <Sheet title={translate('encounters.unseen.title')} onClose={closeDialog}>
          <Text color="secondaryText">{translate('encounters.unseen.message')}</Text>
          <Card>
            <ChangeList changes={changes} />
          </Card>
          <Button label={translate('encounters.unseen.confirm')} icon="check" onPress={confirmChanges} />
        </Sheet>
      )}
      {dialog === 'signature' && changes.length === 0 && (
        <ConfirmDialog
          icon="edit-3"
          title={translate('encounters.signTitle')}
          message={translate('encounters.signMessage', { patientName: formatFullName(patient) })}
          confirmLabel={translate('encounters.signConfirm')}
          onConfirm={confirmSignature}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
