export type Language = 'en' | 'ar';
export type Direction = 'ltr' | 'rtl';

/** Arabic locales use Arabic; every other locale uses English. */
export function resolveLanguage(languageTag: string): Language {
  return /^ar(?:[-_]|$)/i.test(languageTag) ? 'ar' : 'en';
}

export function getDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}
