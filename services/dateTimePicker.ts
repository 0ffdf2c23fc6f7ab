import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and returned in the device's time zone. */
  value: Date;
  maximumDate?: Date;
  title: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
