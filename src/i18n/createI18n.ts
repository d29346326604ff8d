// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Creates an i18next instance with only the catalogue of `languageTag`; English by default. */
export function createI18n(languageTag: string): i18n {
  const language = languageTag.split('-')[0] === 'es' ? 'es' : 'en';
  const instance = createInstance();
  void instance.init({
    lng: languageTag,
    fallbackLng: language,
    resources: { [language]: { translation: language === 'es' ? es : en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
