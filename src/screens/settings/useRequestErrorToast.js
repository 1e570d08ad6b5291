import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Returns a function that shows the error of a request that has no form to show it in. */
export function useRequestErrorToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return (error) => showToast({ message: getErrorMessage(t, error), Icon: TriangleAlert });
}
