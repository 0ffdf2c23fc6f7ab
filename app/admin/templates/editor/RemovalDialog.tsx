import { ConfirmDialog } from '@/components/ConfirmDialog';
import { translate } from '@/lib/i18n';
import { describeInvalidatedRules, getInvalidatedFields } from '@/lib/templates/dependentFields';
import { removeField } from '@/lib/templates/editFields';
import { removeSection } from '@/lib/templates/editSections';
import { getRowTitle, type FieldRow, type SectionRow } from '@/lib/templates/outlineRows';
import type { TemplateContent } from '@/lib/templates/templateContent';

interface RemovalDialogProps {
  row: FieldRow | SectionRow;
  content: TemplateContent;
  onRemove: (remainingContent: TemplateContent) => void;
  onClose: () => void;
}

export function RemovalDialog({ row, content, onRemove, onClose }: RemovalDialogProps) {
  const remainingContent =
    row.type === 'field' ? removeField(content, row.field.key) : removeSection(content, row.section.key);
  const invalidatedFields = getInvalidatedFields(content, remainingContent);
  const name = getRowTitle(row);
  const sentences = [
    row.type === 'field'
      ? translate('templates.field.removeMessage', { name })
      : translate('templates.section.removeMessage', { name, count: row.fieldCount }),
    invalidatedFields.length > 0 && describeInvalidatedRules(invalidatedFields),
  ];
  return (
    <ConfirmDialog
      isDestructive
      icon="trash-2"
      title={translate(`templates.${row.type}.removeTitle`)}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={translate('templates.actions.remove')}
      onConfirm={() => {
        onClose();
        onRemove(remainingContent);
      }}
      onCancel={onClose}
    />
  );
}
