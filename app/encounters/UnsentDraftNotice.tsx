import { useEffect } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import type { NoteField } from '@/lib/encounters/noteFields';
import { translate } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store';
import { removeNoteDraft, selectNoteDraft } from '@/store/noteDraftsSlice';

import { NoteTextCard } from './NoteTextCard';

interface UnsentDraftNoticeProps {
  encounterId: string;
  fields: NoteField[];
}

/** Keeps the user's text readable when the note was submitted or signed without it. */
export function UnsentDraftNotice({ encounterId, fields }: UnsentDraftNoticeProps) {
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectNoteDraft(state, encounterId));
  const unsentEntries = fields.flatMap(({ name, label, savedValue }) => {
    const text = draft?.values[name]?.trim();
    return text && text !== savedValue ? [{ label, savedValue: text }] : [];
  });

  // A draft that equals the note was sent, and only the response was lost.
  const isDraftSent = draft !== undefined && unsentEntries.length === 0;
  useEffect(() => {
    if (isDraftSent) dispatch(removeNoteDraft(encounterId));
  }, [isDraftSent, dispatch, encounterId]);

  if (unsentEntries.length === 0) return null;

  return (
    <>
      <Banner
        tone="warning"
        icon="alert-circle"
        title={translate('encounters.unsent')}
        detail={translate('encounters.unsentDetail')}
      />
      <NoteTextCard entries={unsentEntries} />
      <Button
        variant="secondary"
        isCompact
        label={translate('encounters.discardUnsent')}
        onPress={() => dispatch(removeNoteDraft(encounterId))}
      />
    </>
  );
}
