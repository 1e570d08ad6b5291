import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './locales/en';
import { zh } from './locales/zh';

const DEFAULT_LANGUAGE = 'en';

/** Each supported language, with its name in that language. */
export const LANGUAGE_NAMES = { en: 'English', zh: '简体中文' };

/** The first of the phone's preferred languages that the app supports. */
export function getDeviceLanguage() {
  const languages = getLocales().map((locale) => locale.languageCode);
  return languages.find((language) => language in LANGUAGE_NAMES) ?? DEFAULT_LANGUAGE;
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en, zh },
  lng: getDeviceLanguage(),
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // <Text> renders no markup, so HTML escaping would show "&amp;" to the user.
  interpolation: { escapeValue: false },
});
