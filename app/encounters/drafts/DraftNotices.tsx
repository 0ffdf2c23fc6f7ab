import { Banner } from '@/components/Banner';
import { DiscardGuard } from '@/components/DiscardGuard';
import { TextButton } from '@/components/TextButton';
import { useOutboxSelector } from '@/hooks/useOutboxEntries';
import type { FormTemplate, VitalReading } from '@/lib/api/types';
import { describeRejection } from '@/lib/drafts/describeRejection';
import { findRejection } from '@/lib/drafts/draftEntries';
import { translate } from '@/lib/i18n';

import { ConflictCard } from './ConflictCard';
import type { DraftEditor } from './draftEditor';
import { useDraftSelector } from './useNoteDraft';

interface DraftNoticesProps {
  editor: DraftEditor;
  template: FormTemplate;
  readings: VitalReading[];
}

/** What needs the writer's attention: a failed device write, a rejected autosave, and conflicts. */
export function DraftNotices({ editor, template, readings }: DraftNoticesProps) {
  const hasSaveFailed = useDraftSelector(editor, ({ getSaveStatus }) => getSaveStatus() === 'failed');
  const conflicts = useDraftSelector(editor, ({ getDraft }) => getDraft()?.conflicts) ?? [];
  const rejection = useOutboxSelector(({ entries }) =>
    findRejection(entries, editor.encounterId, 'encounter_draft'),
  );

  return (
    <>
      <DiscardGuard hasUnsavedInput={hasSaveFailed} />
      {hasSaveFailed && (
        <Banner
          tone="critical"
          icon="alert-circle"
          title={translate('forms.drafts.saveFailed')}
          detail={translate('forms.drafts.saveFailedDetail')}
          trailing={
            <TextButton
              label={translate('common.retry')}
              color="critical"
              onPress={() => void editor.flush()}
            />
          }
        />
      )}
      {/* The merge that follows settles a revision conflict, or shows it below. */}
      {rejection && rejection.code !== 'revision_conflict' && (
        <Banner
          tone="warning"
          icon="cloud-off"
          title={translate('forms.drafts.autosaveRejected')}
          detail={describeRejection(rejection, template.fields)}
        />
      )}
      {conflicts.length > 0 && (
        <Banner
          tone="warning"
          icon="users"
          title={translate('forms.conflicts.title')}
          detail={translate('forms.conflicts.detail')}
        />
      )}
      {conflicts.map((conflict) => (
        <ConflictCard
          key={`${conflict.type}/${conflict.key}`}
          editor={editor}
          conflict={conflict}
          template={template}
          readings={readings}
        />
      ))}
    </>
  );
}
