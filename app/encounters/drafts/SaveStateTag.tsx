import { StyleSheet, View } from 'react-native';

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
  return (
    <View style={styles.slot}>
      {status !== 'empty' && (
        <Tag {...APPEARANCES[status]} label={translate(`forms.drafts.saveStates.${status}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A constant width keeps a long name in the header from wrapping anew, and the form from moving, with each save.
  slot: { minWidth: 82, alignItems: 'flex-end' },
});
