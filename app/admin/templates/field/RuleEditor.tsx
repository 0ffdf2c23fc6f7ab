import { OPERATORS_BY_FIELD_TYPE, type FormField } from '@tendline/clinical-rules';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Field } from '@/components/form/Field';
import { PickerField } from '@/components/form/PickerField';
import { SectionHeader } from '@/components/SectionHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { translate } from '@/lib/i18n';
import { describeOperator, describeRule } from '@/lib/templates/describeRule';
import type { FieldFormValues } from '@/lib/templates/fieldForm';
import { parseRule, type RuleContext } from '@/lib/templates/ruleForm';

import { ChipGroup } from './ChipGroup';
import { RuleValueField } from './RuleValueField';

function OperatorField({ sourceField }: { sourceField: FormField }) {
  const { field, fieldState } = useController<FieldFormValues, 'rule.op'>({ name: 'rule.op' });
  const label = translate('templates.rule.operator');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipGroup
        label={label}
        options={OPERATORS_BY_FIELD_TYPE[sourceField.type].map((value) => ({
          value,
          label: describeOperator(sourceField, value),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

export function RuleEditor({ context, onPickSource }: { context: RuleContext; onPickSource: () => void }) {
  const { control, setValue, clearErrors } = useFormContext<FieldFormValues>();
  const { errors } = useFormState({ control, name: 'rule' });
  const values = useWatch({ control, name: 'rule' });
  const { earlierFields, unitSystem } = context;
  const sourceField = earlierFields.find(({ key }) => key === values.fieldKey);
  const result = parseRule(values, context);
  const title = translate('templates.rule.title');

  function changeMode(mode: 'always' | 'conditional') {
    setValue('rule.isEnabled', mode === 'conditional', { shouldDirty: true });
    clearErrors('rule');
    if (mode === 'conditional' && !sourceField) onPickSource();
  }

  return (
    <>
      <SectionHeader icon="git-branch" title={title} />
      {earlierFields.length === 0 && !values.isEnabled ? (
        <Text color="secondaryText">{translate('templates.rule.firstField')}</Text>
      ) : (
        <SegmentedControl
          label={title}
          options={(['always', 'conditional'] as const).map((value) => ({
            value,
            label: translate(`templates.rule.${value}`),
          }))}
          value={values.isEnabled ? 'conditional' : 'always'}
          onChange={changeMode}
        />
      )}
      {values.isEnabled && (
        <PickerField
          label={translate('templates.rule.source')}
          error={errors.rule?.fieldKey?.message}
          valueLabel={sourceField?.label}
          icon="chevron-right"
          onPress={onPickSource}
        />
      )}
      {values.isEnabled && sourceField && (
        <>
          <OperatorField sourceField={sourceField} />
          <RuleValueField sourceField={sourceField} unitSystem={unitSystem} />
        </>
      )}
      {result.status === 'valid' && result.rule && sourceField && (
        <Banner tone="info" icon="git-branch" title={describeRule(result.rule, sourceField, unitSystem)} />
      )}
    </>
  );
}
