import { useTranslation } from 'react-i18next';

import { getFormatters } from '../i18n/formatters';

/** The number, money and date formatters of the app's current language. */
export function useFormatters() {
  return getFormatters(useTranslation().i18n.language);
}
