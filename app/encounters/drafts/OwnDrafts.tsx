import { useState } from 'react';

import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { translate } from '@/lib/i18n';

import { DraftRow } from './DraftRow';
import { useDraftList } from './useDraftList';

const COLLAPSED_ROW_COUNT = 3;

/** Home's section of notes to resume. Renders nothing if there is none. */
export function OwnDrafts() {
  const drafts = useDraftList();
  const [isExpanded, setIsExpanded] = useState(false);
  if (drafts.length === 0) return null;

  const shownDrafts = isExpanded ? drafts : drafts.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader
        icon="edit-3"
        title={translate('forms.drafts.title')}
        trailing={
          shownDrafts.length < drafts.length && (
            <TextButton
              label={translate('forms.drafts.showAll', { count: drafts.length })}
              onPress={() => setIsExpanded(true)}
            />
          )
        }
      />
      <ListCard>
        {shownDrafts.map((draft) => (
          <DraftRow key={draft.encounterId} draft={draft} isNamingPatient />
        ))}
      </ListCard>
    </>
  );
}
