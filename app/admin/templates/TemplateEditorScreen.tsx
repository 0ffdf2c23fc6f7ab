import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { useIsReadOnly } from '@/app/organization/queries';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { FormTemplate } from '@/lib/api/types';

import { TemplateEditor } from './editor/TemplateEditor';
import { useTemplateVersion } from './queries';
import { TemplateLoadingScreen } from './TemplateLoadingScreen';
import { TemplateOverview } from './TemplateOverview';

interface StoredTemplateProps {
  templateId: string;
  isDuplicate: boolean;
  onPublished: (template: FormTemplate) => void;
}

function StoredTemplate({ templateId, isDuplicate, onPublished }: StoredTemplateProps) {
  const isReadOnly = useIsReadOnly();
  const query = useTemplateVersion(templateId);
  const template = hasErrorCode(query.error, 'not_found') ? undefined : query.data;
  const isEditable = !isReadOnly && (isDuplicate || template?.status === 'draft');

  // Once open, the editor stays: another admin's publication or a suspension must not drop unsaved edits.
  const [editedTemplate, setEditedTemplate] = useState<FormTemplate>();
  if (!editedTemplate && template && isEditable && query.isFetchedAfterMount) setEditedTemplate(template);

  if (editedTemplate) {
    return <TemplateEditor source={{ template: editedTemplate, isDuplicate }} onPublished={onPublished} />;
  }
  return template && !isEditable ? (
    <TemplateOverview template={template} />
  ) : (
    <TemplateLoadingScreen query={query} />
  );
}

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>) {
  const { templateId, duplicateOfId } = route.params;
  const [publishedTemplate, setPublishedTemplate] = useState<FormTemplate>();
  const sourceId = templateId ?? duplicateOfId;

  if (publishedTemplate) return <TemplateOverview template={publishedTemplate} />;
  if (!sourceId) return <TemplateEditor onPublished={setPublishedTemplate} />;
  return (
    <StoredTemplate templateId={sourceId} isDuplicate={!templateId} onPublished={setPublishedTemplate} />
  );
}
