import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { restoreLanguage, saveLanguage } from '../i18n/languageStorage';

/** `setLanguage` rejects if the choice cannot be stored. */
export function useLanguage() {
  const { storage } = useServices();
  const { i18n } = useTranslation();
  return { language: i18n.language, setLanguage: (language) => saveLanguage(storage, language) };
}

/** Applies the stored language at start-up. Returns false until that has been tried. */
export function useLanguageRestoration() {
  const { storage } = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    restoreLanguage(storage).finally(() => setIsRestored(true));
  }, [storage]);

  return isRestored;
}
