// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '@/domain/enums';

import { resources } from './resources';

/** Returns the first of the device's preferred languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const supportedLanguages = getLocales().flatMap((locale) =>
    LANGUAGES.filter((language) => language === locale.languageCode)
  );
  return supportedLanguages[0] ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});

export function useAppLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
