import { Tag } from '@/components/Tag';
import { translate } from '@/lib/i18n';

import type { DraftEditor } from './draftEditor';
import { useDraftSelector } from './useNoteDraft';

const APPEARANCES = {
  saving: { tone: 'neutral', icon: 'more-horizontal' },
  saved: { tone: 'primary', icon: 'check' },
  failed: { tone: 'critical', icon: 'alert-circle' },
} as const;

/** Says "Saved" only while everything typed is on the device. */
export function SaveStateTag({ editor }: { editor: DraftEditor }) {
  const status = useDraftSelector(editor, ({ getSaveStatus }) => getSaveStatus());
  if (status === 'empty') return null;
  return <Tag {...APPEARANCES[status]} label={translate(`forms.drafts.saveStates.${status}`)} />;
}
