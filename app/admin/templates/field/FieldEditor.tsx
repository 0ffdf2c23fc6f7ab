import { zodResolver } from '@hookform/resolvers/zod';
import type { FormField } from '@tendline/clinical-rules';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { Banner } from '@/components/Banner';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { translate } from '@/lib/i18n';
import { describeInvalidatedRules, getInvalidatedFields } from '@/lib/templates/dependentFields';
import { getEarlierFields } from '@/lib/templates/editFields';
import {
  applyFieldValues,
  createFieldSchema,
  getFieldValues,
  type FieldFormValues,
} from '@/lib/templates/fieldForm';
import { getDefaultRuleValues } from '@/lib/templates/ruleForm';
import type { TemplateContent } from '@/lib/templates/templateContent';

import { EditorPane } from '../EditorPane';
import { PaneStack } from '../PaneStack';
import { DependentFields } from './DependentFields';
import { FieldSettings } from './FieldSettings';
import { RuleEditor } from './RuleEditor';
import { SourceFieldPicker } from './SourceFieldPicker';

const PREVIEW_DELAY_MS = 150;

interface FieldEditorProps {
  content: TemplateContent;
  /** Added to the end of its section if `content` does not have it. */
  field: FormField;
  /** What was wrong with `field` when it was opened. */
  problems: string[];
  previewButton: ReactNode;
  onPreview: (content: TemplateContent) => void;
  onSubmit: (content: TemplateContent) => void;
  onClose: () => void;
}

export function FieldEditor(props: FieldEditorProps) {
  const { content, field, problems, previewButton, onPreview, onSubmit, onClose } = props;
  const { unitSystem } = useCurrentUser();
  const context = useMemo(
    () => ({ earlierFields: getEarlierFields(content, field), unitSystem }),
    [content, field, unitSystem],
  );
  const form = useForm({
    resolver: zodResolver(createFieldSchema(context)),
    defaultValues: getFieldValues(field, context),
  });
  const { subscribe, getValues, formState } = form;
  const [isPickingSource, setIsPickingSource] = useState(false);
  const [unconfirmedEdit, setUnconfirmedEdit] = useState<{ content: TemplateContent; fields: FormField[] }>();
  const isNew = !content.fields.includes(field);
  const applyValues = (values: FieldFormValues) => applyFieldValues(content, field, values, context);

  const updatePreview = useDebouncedCallback(() => {
    const values = getValues();
    onPreview(
      applyValues({ ...values, label: values.label.trim() || translate('templates.field.newTitle') }),
    );
  }, PREVIEW_DELAY_MS);
  useEffect(() => {
    updatePreview();
    return subscribe({ formState: { values: true }, callback: () => updatePreview() });
  }, [subscribe, updatePreview]);

  const submit = form.handleSubmit((values) => {
    const editedContent = applyValues(values);
    const invalidatedFields = getInvalidatedFields(content, editedContent);
    if (invalidatedFields.length === 0) onSubmit(editedContent);
    else setUnconfirmedEdit({ content: editedContent, fields: invalidatedFields });
  });

  function selectSource(sourceField: FormField) {
    setIsPickingSource(false);
    if (sourceField.key === getValues('rule.fieldKey')) return;
    form.setValue('rule', getDefaultRuleValues(sourceField), { shouldDirty: true });
    form.clearErrors('rule');
  }

  const sourcePicker = isPickingSource && (
    <SourceFieldPicker
      fields={context.earlierFields}
      sections={content.sections}
      selectedKey={getValues('rule.fieldKey')}
      onSelect={selectSource}
      onClose={() => setIsPickingSource(false)}
    />
  );

  return (
    <FormProvider {...form}>
      <PaneStack topPane={sourcePicker}>
        <EditorPane
          title={translate(isNew ? 'templates.field.newTitle' : 'templates.field.editTitle')}
          subtitle={content.sections.find(({ key }) => key === field.sectionKey)?.title}
          headerButton={previewButton}
          banner={
            Object.keys(formState.errors).length > 0 && (
              <Banner tone="critical" icon="alert-circle" title={translate('templates.errors.summary')} />
            )
          }
          hasUnsavedInput={formState.isDirty}
          onSubmit={submit}
          onClose={onClose}
        >
          {problems.map((problem) => (
            <Banner key={problem} tone="warning" icon="alert-triangle" title={problem} />
          ))}
          <FieldSettings isNew={isNew} />
          <RuleEditor
            context={context}
            onPickSource={() => {
              Keyboard.dismiss();
              setIsPickingSource(true);
            }}
          />
          <DependentFields content={content} fieldKey={field.key} applyValues={applyValues} />
        </EditorPane>
      </PaneStack>
      {unconfirmedEdit && (
        <ConfirmDialog
          icon="git-branch"
          title={translate('templates.rule.invalidatedTitle', { count: unconfirmedEdit.fields.length })}
          message={describeInvalidatedRules(unconfirmedEdit.fields)}
          confirmLabel={translate('templates.rule.changeAnyway')}
          onConfirm={() => onSubmit(unconfirmedEdit.content)}
          onCancel={() => setUnconfirmedEdit(undefined)}
        />
      )}
    </FormProvider>
  );
}
