import { getDisplayUnit, INPUT_LIMITS, type FormField, type UnitSystem } from '@tendline/clinical-rules';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import type { Option } from '@/components/form/OptionSheet';
import { formatDateOnly, parseDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';
import type { FieldFormValues } from '@/lib/templates/fieldForm';

import { ChipGroup } from './ChipGroup';
import { SIGNED_NUMBER_INPUT_PROPS } from './inputProps';

interface RuleValueFieldProps {
  sourceField: FormField;
  unitSystem: UnitSystem;
}

/** The control that fits the answers of `sourceField`. */
export function RuleValueField({ sourceField, unitSystem }: RuleValueFieldProps) {
  const { field, fieldState } = useController<FieldFormValues, 'rule.value'>({ name: 'rule.value' });
  const { ref, value, onChange } = field;
  const { type, options = [], vitalType } = sourceField;
  const unit = type === 'vitals' && vitalType ? getDisplayUnit(vitalType, unitSystem) : sourceField.unit;
  const label = translate(unit ? 'templates.rule.valueInUnit' : 'templates.rule.value', { unit });
  const error = fieldState.error?.message;

  const renderChips = (chips: Option<string>[]) => (
    <Field label={label} error={error}>
      <ChipGroup label={label} options={chips} value={value} onChange={onChange} />
    </Field>
  );
  const renderInput = (inputProps: Omit<TextInputProps, 'style'>, hint?: string) => (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...inputProps}
        ref={ref}
        label={label}
        value={value}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
      />
    </Field>
  );

  switch (type) {
    case 'yesno':
      return renderChips([
        { value: 'true', label: translate('templates.rule.yes') },
        { value: 'false', label: translate('templates.rule.no') },
      ]);
    case 'choice':
    case 'multi':
      return renderChips(options.map((option) => ({ value: option, label: option })));
    case 'date':
      return (
        <DateTimeField
          mode="date"
          label={label}
          error={error}
          value={value ? parseDateOnly(value) : null}
          onChange={(date) => onChange(formatDateOnly(date))}
        />
      );
    case 'text':
      return renderInput({ maxLength: INPUT_LIMITS.fieldLabelLength }, translate('templates.rule.textHint'));
    case 'number':
      return renderInput(SIGNED_NUMBER_INPUT_PROPS);
    case 'vitals':
      return renderInput(
        { ...SIGNED_NUMBER_INPUT_PROPS, keyboardType: 'decimal-pad' },
        vitalType === 'bp' ? translate('templates.rule.systolicHint') : undefined,
      );
  }
}
