import { getDeviceLanguage, i18n } from './i18n';

const LANGUAGE_KEY = 'language';

/** Switches to the language chosen in Settings, or to the phone's if none was chosen. */
export async function restoreLanguage(storage) {
  const storedLanguage = await storage.getItem(LANGUAGE_KEY);
  await i18n.changeLanguage(storedLanguage ?? getDeviceLanguage());
}

export async function saveLanguage(storage, language) {
  await storage.setItem(LANGUAGE_KEY, language);
  await i18n.changeLanguage(language);
}
