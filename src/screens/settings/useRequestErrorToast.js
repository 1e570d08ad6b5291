import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Returns a function that shows the error of a request that has no form to show it in. */
export function useRequestErrorToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return function showRequestError(error) {
    // These two replace the screen with one that explains them.
    if (error.status === 401 || error.code === 'business_inactive') return;
    showToast({ message: getErrorMessage(t, error), Icon: TriangleAlert });
  };
}
