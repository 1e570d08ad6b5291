import { useLocales } from 'expo-localization';

import { useSession } from '../context/SessionContext';

/** The options of `parsePrice`. The keypad follows the phone's region, not the app's language. */
export function useInputFormat() {
  const { currency } = useSession().session.business;
  const [locale] = useLocales();
  return { currency, decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.' };
}
