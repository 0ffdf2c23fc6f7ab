import { translate } from '@/lib/i18n';
import { getRowKey, getRowTitle, type FieldRow, type SectionRow } from '@/lib/templates/outlineRows';

import { ActionSheet } from '../ActionSheet';
import type { OutlineEditor } from './useOutlineEditor';

interface RowActionSheetProps {
  row: FieldRow | SectionRow;
  editor: OutlineEditor;
  onClose: () => void;
}

export function RowActionSheet({ row, editor, onClose }: RowActionSheetProps) {
  const hasOtherSection = editor.content.sections.length > 1;
  return (
    <ActionSheet
      title={getRowTitle(row)}
      actions={[
        {
          icon: 'edit-3',
          label: translate(row.type === 'field' ? 'templates.actions.edit' : 'templates.actions.rename'),
          onPress: () => editor.editRow(row),
        },
        {
          icon: 'copy',
          label: translate('templates.actions.duplicate'),
          onPress: () => editor.duplicateRow(row),
        },
        (row.canMoveUp || row.canMoveDown) && {
          icon: 'move',
          label: translate('templates.actions.reorder'),
          onPress() {
            editor.revealKey(getRowKey(row));
            editor.setIsReordering(true);
          },
        },
        row.type === 'field' &&
          hasOtherSection && {
            icon: 'corner-down-right',
            label: translate('templates.actions.moveToSection'),
            onPress: () => editor.setPrompt({ type: 'target_section', field: row.field }),
          },
        {
          icon: 'trash-2',
          label: translate('templates.actions.remove'),
          tone: 'critical',
          onPress: () => editor.setPrompt({ type: 'removal', row }),
        },
      ]}
      onClose={onClose}
    />
  );
}
