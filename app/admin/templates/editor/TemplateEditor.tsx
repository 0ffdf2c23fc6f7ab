import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/DiscardGuard';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { FormTemplate } from '@/lib/api/types';
import { getRootField } from '@/lib/templates/dependentFields';
import { putSection } from '@/lib/templates/editSections';
import type { TemplateContent } from '@/lib/templates/templateContent';
import type { DraftSource } from '@/lib/templates/templateEdits';

import { FieldEditor } from '../field/FieldEditor';
import { PaneStack } from '../PaneStack';
import { PreviewLayout } from '../PreviewLayout';
import { DetailsEditor } from './DetailsEditor';
import { EditorPrompt } from './EditorPrompt';
import type { Pane } from './editorState';
import { OutlinePane } from './OutlinePane';
import { SectionEditor } from './SectionEditor';
import { useOutlineEditor } from './useOutlineEditor';
import { useTemplateDraft } from './useTemplateDraft';

interface TemplateEditorProps {
  /** Without it, the editor starts an empty form. */
  source?: DraftSource;
  onPublished: (template: FormTemplate) => void;
}

export function TemplateEditor({ source, onPublished }: TemplateEditorProps) {
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const draft = useTemplateDraft(source, onPublished);
  const editor = useOutlineEditor(draft.content, draft.changeContent);
  const { content, pane } = editor;
  /** The form with the input of `pane` that is not applied yet. */
  const [preview, setPreview] = useState<{ pane: Pane; content: TemplateContent }>();

  const previewForm = preview?.pane === pane ? preview.content : content;
  // A conditional field is hidden until its source is answered, so the preview opens there.
  const previewSectionKey = getRootField(previewForm.fields, editor.activeKey)?.sectionKey;
  const isNamed = content.name !== '';
  const closePane = () => editor.setPane(null);

  function renderPane(previewButton: ReactNode) {
    switch (pane?.type) {
      case undefined:
        return null;
      case 'details':
        return (
          <DetailsEditor
            details={content}
            onSubmit={(details) => editor.applyEdit({ ...content, ...details })}
            onClose={isNamed ? closePane : () => navigation.goBack()}
          />
        );
      case 'section':
        return (
          <SectionEditor
            section={pane.section}
            onSubmit={(section) => editor.applyEdit(putSection(content, section))}
            onClose={closePane}
          />
        );
      case 'field':
        return (
          <FieldEditor
            content={content}
            field={pane.field}
            problems={pane.problems}
            previewButton={previewButton}
            onPreview={(previewContent) => setPreview({ pane, content: previewContent })}
            onSubmit={editor.applyEdit}
            onClose={closePane}
          />
        );
    }
  }

  return (
    <>
      <PreviewLayout form={previewForm} sectionKey={previewSectionKey} isSideBySide={isTablet}>
        {(previewButton) => (
          <PaneStack topPane={renderPane(previewButton)}>
            <OutlinePane editor={editor} draft={draft} previewButton={previewButton} />
          </PaneStack>
        )}
      </PreviewLayout>
      <EditorPrompt editor={editor} draft={draft} />
      {/* An open pane counts, because a swipe back on iOS leaves the whole screen. */}
      <DiscardGuard
        hasUnsavedInput={draft.hasUnsavedChanges || (isNamed && pane !== null)}
        onDiscard={draft.discardEdits}
      />
    </>
  );
}
