import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS, type FormSection } from '@tendline/clinical-rules';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';

import { EditorPane } from '../EditorPane';

const sectionSchema = z.object({
  key: z.string(),
  title: z.string().trim().min(1, translate('templates.errors.sectionTitle')),
});

interface SectionEditorProps {
  section: FormSection;
  onSubmit: (section: FormSection) => void;
  onClose: () => void;
}

export function SectionEditor({ section, onSubmit, onClose }: SectionEditorProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(sectionSchema),
    defaultValues: section,
  });
  const submit = handleSubmit((editedSection) => onSubmit(editedSection));
  return (
    <EditorPane
      title={translate(section.title ? 'templates.section.editTitle' : 'templates.section.newTitle')}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={translate('templates.section.name')}
        hint={translate('templates.section.nameHint')}
        maxLength={INPUT_LIMITS.nameLength}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
    </EditorPane>
  );
}
