import { useRuntime } from '../context/RuntimeContext';
import type { UrlOpener } from '../services/urlOpener';

export function useUrlOpener(): UrlOpener {
  return useRuntime().services.urlOpener;
}
