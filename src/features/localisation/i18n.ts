import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import type { Preferences } from '../../domain/records/settings';
import { LANGUAGES, type Language } from '../../shared/language';
import { EN_TRANSLATIONS } from './en';
import { JA_TRANSLATIONS } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof EN_TRANSLATIONS };
  }
}

const TRANSLATIONS = { en: EN_TRANSLATIONS, ja: JA_TRANSLATIONS };

const createI18n = (language: Language): i18n => {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Output is native text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
};

const instances: Partial<Record<Language, i18n>> = {};

/** One instance for each language, so that code outside React needs no current-language state. */
export const getI18n = (language: Language): i18n =>
  (instances[language] ??= createI18n(language));

export const resolveLanguage = (
  preference: Preferences['language'],
  deviceLanguageTags: readonly string[],
): Language => {
  if (preference !== 'system') return preference;
  const supported = deviceLanguageTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supported[0] ?? 'en';
};
