import type { ComponentType } from 'react';

export interface TimePickerOptions {
  mode: 'date' | 'time';
  /** The part that `mode` does not select is kept in the result. */
  value: Date;
  maximumDate?: Date;
  is24Hour: boolean;
}

export interface TimePickerViewProps extends TimePickerOptions {
  isDark: boolean;
  onChange: (value: Date) => void;
}

/** Android's picker is a system dialog; iOS's is a view that the app puts in a sheet. */
export type TimePicker =
  | {
      kind: 'dialog';
      /** Resolves to undefined when the dialog is dismissed. */
      open(options: TimePickerOptions): Promise<Date | undefined>;
      dismiss(mode: TimePickerOptions['mode']): void;
    }
  | { kind: 'view'; View: ComponentType<TimePickerViewProps> };
