import { LANGUAGES, type Language } from '@platazo/contract';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode),
  );
  return supportedLanguages[0] ?? 'en';
}

// Hermes has no Intl.PluralRules. i18next then uses one/other, which is right for both languages.
export const i18n = createInstance({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: getDeviceLanguage(),
  initAsync: false,
  // React renders strings as text, and users' text must not be read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
void i18n.use(initReactI18next).init();
