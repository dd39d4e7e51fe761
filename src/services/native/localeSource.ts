import { getLocales } from 'react-native-localize';
import type { LocaleSource } from '../localeSource';

export function createNativeLocaleSource(): LocaleSource {
  return { getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en' };
}
