export interface LocaleSource {
  /** The BCP 47 tag of the first device locale. */
  getLanguageTag(): string;
}
