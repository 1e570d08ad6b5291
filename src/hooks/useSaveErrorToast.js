import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';

/** Returns a function that tells the user that a write to the phone's storage failed. */
export function useSaveErrorToast() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    () => showToast({ message: t('saveFailed'), Icon: TriangleAlert }),
    [showToast, t],
  );
}
