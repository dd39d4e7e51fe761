import { useRuntime } from '../context/RuntimeContext';
import type { Clock } from '../services/clock';

export function useClock(): Clock {
  return useRuntime().services.clock;
}
