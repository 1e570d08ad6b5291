import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { saveLanguage } from '../i18n/languageStorage';

/** `setLanguage` rejects if the choice cannot be stored. */
export function useLanguage() {
  const { storage } = useServices();
  const { i18n } = useTranslation();
  return { language: i18n.language, setLanguage: (language) => saveLanguage(storage, language) };
}
