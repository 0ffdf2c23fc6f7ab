import { ConfirmDialog } from '@/components/ConfirmDialog';
import { translate } from '@/lib/i18n';
import { getProblemRows, getRowTitle, type FieldRow, type SectionRow } from '@/lib/templates/outlineRows';

import { ActionSheet, type Action } from '../ActionSheet';
import { FIELD_TYPE_ICONS } from '../appearance';
import type { OutlineEditor } from './useOutlineEditor';
import type { TemplateDraft } from './useTemplateDraft';

interface PublishPromptProps {
  editor: OutlineEditor;
  draft: TemplateDraft;
  onClose: () => void;
}

function getRowFix(editor: OutlineEditor, row: FieldRow | SectionRow): Action {
  const isEmptySection = row.type === 'section' && row.fieldCount === 0;
  return {
    icon: row.type === 'field' ? FIELD_TYPE_ICONS[row.field.type] : 'layers',
    label: getRowTitle(row),
    detail: row.problems.join(' '),
    tone: 'critical',
    onPress: () => (isEmptySection ? editor.revealKey(row.section.key) : editor.editRow(row)),
  };
}

function getEmptyFormFix(editor: OutlineEditor): Action {
  const [section] = editor.content.sections;
  return {
    icon: 'plus',
    label: translate(section ? 'templates.field.add' : 'templates.section.add'),
    detail: translate('templates.problems.form_empty'),
    tone: 'critical',
    onPress: () => (section ? editor.requestField(section.key) : editor.addSection()),
  };
}

/** Lists what prevents publishing, or else asks for confirmation. */
export function PublishPrompt({ editor, draft, onClose }: PublishPromptProps) {
  const { content, version } = draft;
  const fixes =
    content.fields.length === 0
      ? [getEmptyFormFix(editor)]
      : getProblemRows(editor.rows).map((row) => getRowFix(editor, row));

  if (fixes.length > 0) {
    const title = translate('templates.publish.problemsTitle', { count: fixes.length });
    return <ActionSheet title={title} actions={fixes} hasChevrons onClose={onClose} />;
  }
  return (
    <ConfirmDialog
      icon="upload-cloud"
      title={translate('templates.publish.title', { version })}
      message={translate(version === 1 ? 'templates.publish.firstMessage' : 'templates.publish.nextMessage', {
        name: content.name,
      })}
      confirmLabel={translate('templates.publish.action')}
      onConfirm={() => {
        onClose();
        draft.publishDraft();
      }}
      onCancel={onClose}
    />
  );
}
