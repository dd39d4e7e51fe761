import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  /** The part of `value` to edit; the other part is kept. */
  mode: 'date' | 'time';
  value: Date;
  maximumDate: Date;
  /** The offset in which `value` is shown and edited. */
  utcOffsetMinutes: number;
  language: 'en' | 'ar';
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a system dialog closes, with or without a change. The owner then unmounts the input. */
  onClose: () => void;
}

/** While mounted, it is a system dialog on Android and an inline wheel on iOS. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
