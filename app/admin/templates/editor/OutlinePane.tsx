import { INPUT_LIMITS } from '@tendline/clinical-rules';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsReadOnly } from '@/app/organization/queries';
import { ReadOnlyBanner } from '@/app/organization/ReadOnlyBanner';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/useColors';
import { translate } from '@/lib/i18n';
import { describeSize } from '@/lib/templates/describeForm';

import { ListFooter } from '../../ListFooter';
import { Outline } from '../outline/Outline';
import { SaveStateBanner } from './SaveStateBanner';
import type { OutlineEditor } from './useOutlineEditor';
import type { TemplateDraft } from './useTemplateDraft';

interface EditorProps {
  editor: OutlineEditor;
  draft: TemplateDraft;
}

function OutlineHeader({ editor }: { editor: OutlineEditor }) {
  const colors = useColors();
  const { content, isReordering } = editor;
  const canReorder = content.fields.length > 1 || content.sections.length > 1;
  return (
    <>
      <ListCard>
        <ListRow
          accessibilityHint={translate('templates.details.edit')}
          title={content.name}
          subtitle={content.description || translate('templates.details.noDescription')}
          trailing={<Icon name="edit-3" color={colors.primary} />}
          onPress={() => editor.setPane({ type: 'details' })}
        />
      </ListCard>
      {content.fields.length >= INPUT_LIMITS.templateFieldCount && (
        <Banner
          tone="info"
          icon="info"
          title={translate('templates.limits.fieldsTitle', { count: INPUT_LIMITS.templateFieldCount })}
          detail={translate('templates.limits.fieldsDetail')}
        />
      )}
      <Row isSpread isWrapping style={styles.summary}>
        <Text variant="caption">{describeSize(content)}</Text>
        {canReorder && !isReordering && (
          <TextButton
            label={translate('templates.actions.reorder')}
            onPress={() => editor.setIsReordering(true)}
          />
        )}
      </Row>
    </>
  );
}

function EditorActions({ editor, draft }: EditorProps) {
  const isReadOnly = useIsReadOnly();
  const { status } = draft.saveState;
  if (isReadOnly) return <ReadOnlyBanner />;
  if (editor.isReordering) {
    return (
      <>
        <Text variant="caption" isCentered>
          {translate('templates.reorder.hint')}
        </Text>
        <Button label={translate('common.done')} onPress={() => editor.setIsReordering(false)} />
      </>
    );
  }
  return (
    <>
      <SaveStateBanner saveState={draft.saveState} onRename={() => editor.setPane({ type: 'details' })} />
      <Row gap={12}>
        <Button
          variant="secondary"
          label={translate('templates.save.action')}
          isLoading={status === 'saving'}
          isDisabled={status === 'publishing'}
          onPress={draft.saveDraft}
          style={styles.fill}
        />
        <Button
          label={translate('templates.publish.action')}
          isLoading={status === 'publishing'}
          isDisabled={status === 'saving'}
          onPress={() => editor.setPrompt({ type: 'publish' })}
          style={styles.fill}
        />
      </Row>
    </>
  );
}

export function OutlinePane({ editor, draft, previewButton }: EditorProps & { previewButton: ReactNode }) {
  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={translate('templates.editorTitle')}
          subtitle={translate(draft.hasUnsavedChanges ? 'templates.save.unsaved' : 'templates.draftVersion', {
            version: draft.version,
          })}
          trailing={previewButton}
        />
      }
    >
      {/* An edit during a save would be in neither the saved nor the published version. */}
      <View aria-hidden={draft.isSubmitting} style={[styles.fill, draft.isSubmitting && styles.blocked]}>
        <Outline
          rows={editor.rows}
          highlightedKey={editor.activeKey}
          controls={{
            isReordering: editor.isReordering,
            onEdit: editor.editRow,
            onMove: editor.moveRow,
            onOpenActions: (row) => editor.setPrompt({ type: 'actions', row }),
            onAddField: ({ key }) => editor.requestField(key),
          }}
          header={<OutlineHeader editor={editor} />}
          footer={
            !editor.isReordering && (
              <Button
                isCompact
                variant="secondary"
                icon="plus"
                label={translate('templates.section.add')}
                onPress={editor.addSection}
                style={styles.addButton}
              />
            )
          }
        />
      </View>
      <ListFooter>
        <EditorActions editor={editor} draft={draft} />
      </ListFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blocked: { opacity: 0.6, pointerEvents: 'none' },
  // Offsets the header's gap and the first section's padding, which the tall button makes redundant.
  summary: { minHeight: MIN_TOUCH_SIZE, marginTop: -8, marginBottom: -12, alignContent: 'center' },
  addButton: { alignSelf: 'center' },
});
