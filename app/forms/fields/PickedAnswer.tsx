import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { SelectField } from '@/components/form/SelectField';
import { ListCard } from '@/components/ListCard';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { formatDateOnly, parseDateOnly } from '@/lib/format/time';
import { translate } from '@/lib/i18n';

import type { AnswerInputProps } from './answerInputProps';
import { OptionRow } from './OptionRow';

/** A longer option would wrap inside its chip on a narrow phone, so the options become rows. */
const MAX_CHIP_LABEL_LENGTH = 26;
/** A single choice among more options opens a sheet. */
const MAX_INLINE_CHOICE_COUNT = 12;

interface OptionGroupProps {
  role: 'radio' | 'checkbox';
  label: string;
  options: string[];
  selectedOptions: string[];
  onPress: (option: string) => void;
}

function OptionGroup({ role, label, options, selectedOptions, onPress }: OptionGroupProps) {
  const groupProps = { role: role === 'radio' ? 'radiogroup' : 'group', 'aria-label': label } as const;
  const getOptionProps = (option: string) => ({
    role,
    label: option,
    isSelected: selectedOptions.includes(option),
    onPress: () => onPress(option),
  });

  // Keyed by index, because the form builder's preview can hold blank and repeated options.
  if (options.some((option) => option.length > MAX_CHIP_LABEL_LENGTH)) {
    return (
      <View {...groupProps}>
        <ListCard>
          {options.map((option, index) => (
            <OptionRow key={index} {...getOptionProps(option)}>
              <Text>{option}</Text>
            </OptionRow>
          ))}
        </ListCard>
      </View>
    );
  }
  return (
    <Row isWrapping {...groupProps}>
      {options.map((option, index) => (
        <Chip
          key={index}
          icon={role === 'checkbox' && selectedOptions.includes(option) ? 'check' : undefined}
          {...getOptionProps(option)}
        />
      ))}
    </Row>
  );
}

export function ChoiceAnswer({
  field: { label, options = [] },
  fieldProps,
  value,
  onChange,
}: AnswerInputProps) {
  const selectedOption = typeof value === 'string' ? value : null;
  if (options.length > MAX_INLINE_CHOICE_COUNT) {
    return (
      <SelectField
        {...fieldProps}
        options={options.map((option) => ({ value: option, label: option }))}
        value={selectedOption}
        onChange={onChange}
      />
    );
  }
  return (
    <Field {...fieldProps}>
      <OptionGroup
        role="radio"
        label={label}
        options={options}
        selectedOptions={selectedOption === null ? [] : [selectedOption]}
        onPress={onChange}
      />
    </Field>
  );
}

export function MultiAnswer({
  field: { label, options = [] },
  fieldProps,
  value,
  onChange,
}: AnswerInputProps) {
  const selectedOptions = Array.isArray(value) ? value : [];

  // The answer keeps the template's order, so that the same selection is always the same value.
  function toggleOption(pressedOption: string) {
    onChange(options.filter((option) => selectedOptions.includes(option) !== (option === pressedOption)));
  }

  return (
    <Field {...fieldProps}>
      <OptionGroup
        role="checkbox"
        label={label}
        options={options}
        selectedOptions={selectedOptions}
        onPress={toggleOption}
      />
    </Field>
  );
}

export function YesNoAnswer({ field, fieldProps, value, onChange }: AnswerInputProps) {
  const selectedOption = value ? 'yes' : 'no';
  return (
    <Field {...fieldProps}>
      <SegmentedControl
        label={field.label}
        options={[
          { value: 'yes', label: translate('forms.yes') },
          { value: 'no', label: translate('forms.no') },
        ]}
        value={typeof value === 'boolean' ? selectedOption : null}
        onChange={(option) => onChange(option === 'yes')}
      />
    </Field>
  );
}

export function DateAnswer({ fieldProps, value, onChange }: AnswerInputProps) {
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      value={typeof value === 'string' ? parseDateOnly(value) : null}
      onChange={(date) => onChange(formatDateOnly(date))}
    />
  );
}
