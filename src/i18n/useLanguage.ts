import { useTranslation } from 'react-i18next';
import type { Direction, Language } from './language';
import { getDirection, resolveLanguage } from './language';

export function useLanguage(): { language: Language; direction: Direction } {
  const language = resolveLanguage(useTranslation().i18n.language);
  return { language, direction: getDirection(language) };
}
