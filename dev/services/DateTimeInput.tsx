import type { DateTimeInputProps } from '../../src/services/dateTimeInput';

/** The browser's own input, shown inline as on iOS. */
export function DateTimeInput({
  mode,
  value,
  maximumDate,
  utcOffsetMinutes,
  accessibilityLabel,
  onChange,
}: DateTimeInputProps) {
  const offsetMs = utcOffsetMinutes * 60_000;

  function splitDateTime(instant: Date) {
    const text = new Date(instant.getTime() + offsetMs).toISOString();
    return { date: text.slice(0, 10), time: text.slice(11, 16) };
  }

  function handleChange(text: string) {
    const parts = splitDateTime(value);
    parts[mode] = text;
    const localTimeMs = Date.parse(`${parts.date}T${parts.time}Z`);
    if (!Number.isNaN(localTimeMs)) {
      onChange(new Date(localTimeMs - offsetMs));
    }
  }

  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={splitDateTime(value)[mode]}
      max={mode === 'date' ? splitDateTime(maximumDate).date : undefined}
      onChange={event => handleChange(event.target.value)}
    />
  );
}
