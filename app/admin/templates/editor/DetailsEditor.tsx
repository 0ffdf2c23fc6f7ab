import { zodResolver } from '@hookform/resolvers/zod';
import { INPUT_LIMITS } from '@tendline/clinical-rules';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { translate } from '@/lib/i18n';

import { EditorPane } from '../EditorPane';

const detailsSchema = z.object({
  name: z.string().trim().min(1, translate('templates.errors.name')),
  description: z.string().trim(),
});

type Details = z.infer<typeof detailsSchema>;

interface DetailsEditorProps {
  details: Details;
  onSubmit: (details: Details) => void;
  onClose: () => void;
}

export function DetailsEditor({ details: { name, description }, onSubmit, onClose }: DetailsEditorProps) {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { name, description },
  });
  const isNew = name === '';
  return (
    <EditorPane
      title={translate(isNew ? 'templates.details.newTitle' : 'templates.details.title')}
      submitLabel={isNew ? translate('templates.details.continue') : undefined}
      hasUnsavedInput={formState.isDirty}
      onSubmit={handleSubmit((details) => onSubmit(details))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={translate('templates.details.name')}
        placeholder={translate('templates.details.namePlaceholder')}
        maxLength={INPUT_LIMITS.nameLength}
        autoFocus={isNew}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <TextField
        control={control}
        name="description"
        label={translate('templates.details.description')}
        hint={translate('templates.details.descriptionHint')}
        maxLength={INPUT_LIMITS.helpTextLength}
        isOptional
        multiline
      />
    </EditorPane>
  );
}
