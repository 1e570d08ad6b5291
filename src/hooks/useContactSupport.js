import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';

/** Returns a function that starts a mail to support, or shows the address if no mail app opens. */
export function useContactSupport() {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const { name, registrationNo, supportEmail } = useSession().session.business;

  return function contactSupport() {
    const subject = encodeURIComponent(t('support.subject', { name, registrationNo }));
    openURL(`mailto:${supportEmail}?subject=${subject}`).catch(() =>
      showToast({ message: t('support.noMailApp', { email: supportEmail }), Icon: Mail }),
    );
  };
}
