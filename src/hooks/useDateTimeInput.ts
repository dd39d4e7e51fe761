import { useRuntime } from '../context/RuntimeContext';
import type { DateTimeInput } from '../services/dateTimeInput';

export function useDateTimeInput(): DateTimeInput {
  return useRuntime().services.DateTimeInput;
}
