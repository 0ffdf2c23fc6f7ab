import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { formatDate, formatTime } from '@/lib/format/time';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const MODES = {
  date: { icon: 'calendar', formatValue: formatDate },
  time: { icon: 'clock', formatValue: formatTime },
} as const;

interface DateTimeFieldProps extends FieldProps {
  mode: keyof typeof MODES;
  value: Date | null;
  /** Where the picker opens while `value` is null. */
  initialValue?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  isDisabled?: boolean;
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [openingValue, setOpeningValue] = useState<Date | null>(null);
  const { icon, formatValue } = MODES[mode];
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={icon}
        valueLabel={value ? formatValue(value) : undefined}
        onPress={() => setOpeningValue(value ?? initialValue ?? new Date())}
      />
      {openingValue && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={openingValue}
          maximumDate={maximumDate}
          onConfirm={(pickedValue) => {
            setOpeningValue(null);
            onChange(pickedValue);
          }}
          onCancel={() => setOpeningValue(null)}
        />
      )}
    </>
  );
}
