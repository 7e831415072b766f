import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  isDark: boolean;
  accentColor: string;
  onChange(value: Date): void;
  /** Called when a picker that is a dialog has closed. An inline picker never calls it. */
  onClose(): void;
}

/** Shows the platform's picker while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
