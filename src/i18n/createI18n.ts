// Hermes has no Intl.PluralRules; without it i18next uses one Arabic plural form of six.
import 'intl-pluralrules';
import type { i18n as I18n } from 'i18next';
import { createInstance } from 'i18next';
import { ar } from './ar';
import { en } from './en';
import { resolveLanguage } from './language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(languageTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: resolveLanguage(languageTag),
    fallbackLng: 'en',
    resources: { en: { translation: en }, ar: { translation: ar } },
    initAsync: false,
    // React Native renders text literally, and reports escape their own HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function applyDeviceLanguage(i18n: I18n, languageTag: string): void {
  const language = resolveLanguage(languageTag);
  if (language !== i18n.language) {
    // The catalogs are bundled, so the change is complete when the call returns.
    void i18n.changeLanguage(language);
  }
}
