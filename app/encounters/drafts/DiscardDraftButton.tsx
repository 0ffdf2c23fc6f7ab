import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useIsReadOnly } from '@/app/organization/queries';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ErrorBanner } from '@/components/ErrorBanner';
import { TextButton } from '@/components/TextButton';
import { translate } from '@/lib/i18n';

import type { DraftEditor } from './draftEditor';
import { useDraftSelector } from './useNoteDraft';

/** Discards the draft after a confirmation, and leaves the screen. Renders nothing if there is none to discard. */
export function DiscardDraftButton({ editor }: { editor: DraftEditor }) {
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const scope = useDraftSelector(editor, ({ getDiscardScope }) => getDiscardScope());
  const [isConfirming, setIsConfirming] = useState(false);
  const discard = useMutation({ mutationFn: editor.discardDraft });
  if (!scope || isReadOnly) return null;

  function discardAndLeave() {
    setIsConfirming(false);
    discard.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <ErrorBanner error={discard.error} />
      <TextButton
        label={translate(`forms.drafts.discard.${scope}.label`)}
        color="critical"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-2"
          title={translate(`forms.drafts.discard.${scope}.title`)}
          message={translate(`forms.drafts.discard.${scope}.message`)}
          confirmLabel={translate('forms.drafts.discardConfirm')}
          cancelLabel={translate(`forms.drafts.discard.${scope}.cancel`)}
          onConfirm={discardAndLeave}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
