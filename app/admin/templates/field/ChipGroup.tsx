import { Chip } from '@/components/Chip';
import type { Option } from '@/components/form/OptionSheet';
import { Row } from '@/components/Row';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  return (
    <Row isWrapping role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
