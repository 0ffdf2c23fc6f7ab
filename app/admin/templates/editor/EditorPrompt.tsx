import { INPUT_LIMITS } from '@tendline/clinical-rules';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';
import { describeInvalidatedRules } from '@/lib/templates/dependentFields';

import { FieldTypeSheet } from '../field/FieldTypeSheet';
import { PublishPrompt } from './PublishPrompt';
import { RemovalDialog } from './RemovalDialog';
import { RowActionSheet } from './RowActionSheet';
import type { OutlineEditor } from './useOutlineEditor';
import type { TemplateDraft } from './useTemplateDraft';

const LIMITS = { fields: INPUT_LIMITS.templateFieldCount, sections: INPUT_LIMITS.templateSectionCount };

export function EditorPrompt({ editor, draft }: { editor: OutlineEditor; draft: TemplateDraft }) {
  const { prompt, content } = editor;
  // A choice can open the next prompt before its own sheet reports that it closed.
  const close = () => editor.setPrompt((openPrompt) => (openPrompt === prompt ? null : openPrompt));

  switch (prompt?.type) {
    case undefined:
      return null;
    case 'actions':
      return <RowActionSheet row={prompt.row} editor={editor} onClose={close} />;
    case 'removal':
      return <RemovalDialog row={prompt.row} content={content} onRemove={editor.applyEdit} onClose={close} />;
    case 'field_type':
      return <FieldTypeSheet onSelect={(type) => editor.addField(prompt.sectionKey, type)} onClose={close} />;
    case 'target_section':
      return (
        <OptionSheet
          title={translate('templates.actions.moveToSection')}
          options={content.sections.map(({ key, title }) => ({ value: key, label: title }))}
          value={prompt.field.sectionKey}
          onSelect={(sectionKey) => {
            if (sectionKey !== prompt.field.sectionKey) editor.moveToSection(prompt.field, sectionKey);
          }}
          onClose={close}
        />
      );
    case 'move':
      return (
        <ConfirmDialog
          icon="git-branch"
          title={translate('templates.rule.invalidatedMoveTitle', { count: prompt.invalidatedFields.length })}
          message={describeInvalidatedRules(prompt.invalidatedFields)}
          confirmLabel={translate('templates.rule.moveAnyway')}
          onConfirm={() => {
            close();
            prompt.onConfirm();
          }}
          onCancel={close}
        />
      );
    case 'limit':
      return (
        <Sheet
          title={translate(`templates.limits.${prompt.limit}Title`, { count: LIMITS[prompt.limit] })}
          onClose={close}
        >
          <Text color="secondaryText">{translate(`templates.limits.${prompt.limit}Detail`)}</Text>
          <Button variant="secondary" label={translate('common.done')} onPress={close} />
        </Sheet>
      );
    case 'publish':
      return <PublishPrompt editor={editor} draft={draft} onClose={close} />;
  }
}
