import { createInstance, type i18n as I18n } from 'i18next';

import { de } from './de';
import { en } from './en';
import type { Language } from './locale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** `localeTag` formats the numbers in strings, and must start with `language`. */
export function createI18n(language: Language, localeTag: string): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: localeTag,
    resources: { [language]: { translation: language === 'de' ? de : en } },
    initAsync: false,
    // React renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
