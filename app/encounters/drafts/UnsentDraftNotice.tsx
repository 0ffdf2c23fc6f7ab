import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListCard } from '@/components/ListCard';
import { Text } from '@/components/Text';
import { useSession } from '@/context/SessionContext';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import type { Encounter, FormTemplate } from '@/lib/api/types';
import { getUnsentContent } from '@/lib/drafts/compareContent';
import { isDraftUploaded } from '@/lib/drafts/draftEntries';
import { NOTE_TEXT_NAMES, type NoteDraft } from '@/lib/drafts/noteDraft';
import { formatAnswer } from '@/lib/forms/formatAnswer';
import { translate } from '@/lib/i18n';
import { reportError } from '@/lib/reportError';
import { useAppStore } from '@/store';

import { removeDraft } from './draftWrites';
import { useStoredDraft } from './useNoteDraft';

interface UnsentDraftNoticeProps {
  encounter: Encounter;
  template: FormTemplate;
}

/** Keeps the user's text readable beside a note that was submitted or signed without it. */
export function UnsentDraftNotice({ encounter, template }: UnsentDraftNoticeProps) {
  const draft = useStoredDraft(encounter.id);
  if (!draft || draft.kind === 'amendment') return null;
  return <UnsentDraft draft={draft} encounter={encounter} template={template} />;
}

function UnsentDraft({ draft, encounter, template }: UnsentDraftNoticeProps & { draft: NoteDraft }) {
  const { unitSystem } = useCurrentUser();
  const store = useAppStore();
  const { outbox } = useSession();
  const isUploaded = useOutboxSelector(({ entries }) => isDraftUploaded(draft, entries));
  const [isConfirming, setIsConfirming] = useState(false);

  const unsent = getUnsentContent(draft, encounter);
  const format = { unitSystem, readings: encounter.vitals };
  const rows = [
    ...template.fields.map((field) => ({
      label: field.label,
      text: formatAnswer(field, unsent.answers[field.key], format) ?? draft.unparsedTexts[field.key],
    })),
    ...NOTE_TEXT_NAMES.map((name) => ({ label: translate(`encounters.${name}`), text: unsent[name].trim() })),
  ].filter(({ text }) => text);

  const discardDraft = useCallback(() => {
    removeDraft({ store, outbox }, encounter.id).catch((error: unknown) =>
      reportError('removeNoteDraft', error),
    );
  }, [store, outbox, encounter.id]);

  const isObsolete = isUploaded || rows.length === 0;
  useEffect(() => {
    if (isObsolete) discardDraft();
  }, [isObsolete, discardDraft]);
  if (isObsolete) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon="alert-circle"
        title={translate('forms.unsent.title')}
        detail={translate('forms.unsent.detail')}
      />
      <ListCard>
        {rows.map(({ label, text }, index) => (
          <View key={index} accessible style={styles.row}>
            <Text variant="caption">{label}</Text>
            <Text selectable>{text}</Text>
          </View>
        ))}
      </ListCard>
      <Button
        variant="secondary"
        isCompact
        label={translate('forms.unsent.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          icon="trash-2"
          title={translate('forms.unsent.discardTitle')}
          message={translate('forms.unsent.discardMessage')}
          confirmLabel={translate('forms.drafts.discardConfirm')}
          onConfirm={discardDraft}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 10 },
});
