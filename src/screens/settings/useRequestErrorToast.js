import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { isAccessError } from '../../api/errors';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';

/** Returns a function that shows the error of a request that has no form to show it in. */
export function useRequestErrorToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();

  return function showRequestError(error) {
    // An access error replaces the screen with one that explains it.
    if (isAccessError(error)) return;
    showToast({ message: getErrorMessage(t, error), Icon: TriangleAlert });
  };
}
