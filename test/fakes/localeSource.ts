import type { LocaleSource } from '../../src/services/localeSource';

export function createFakeLocaleSource(languageTag = 'en-US') {
  const localeSource = {
    languageTag,
    getLanguageTag: (): string => localeSource.languageTag,
  };
  return localeSource satisfies LocaleSource;
}
