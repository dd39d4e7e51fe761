import { createElement } from 'react';
import type { DateTimeInputProps } from '../../src/services/dateTimeInput';

const MS_PER_MINUTE = 60_000;

/**
 * Tests find it by its label and call `fireEvent.changeText` with `2027-01-09`
 * or `14:30`; it then closes, as Android's dialog does. `fireEvent(input, 'blur')`
 * dismisses it. It ignores `maximumDate`, as Android's time dialog does.
 */
export function FakeDateTimeInput({
  mode,
  value,
  utcOffsetMinutes,
  accessibilityLabel,
  onChange,
  onClose,
}: DateTimeInputProps) {
  const offsetMs = utcOffsetMinutes * MS_PER_MINUTE;
  const localText = new Date(value.getTime() + offsetMs).toISOString();
  const shownText =
    mode === 'date' ? localText.slice(0, 10) : localText.slice(11, 16);

  // The host element's name, because React Native cannot be imported in plain Node.
  return createElement('TextInput', {
    accessibilityLabel,
    value: shownText,
    onChangeText(text: string) {
      const changedText = localText.replace(shownText, text);
      onChange(new Date(Date.parse(changedText) - offsetMs));
      onClose();
    },
    onBlur: onClose,
  });
}
