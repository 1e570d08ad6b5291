import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';

/** Returns a function that asks whether to discard `count` changes, and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation('sync');
  const { confirm } = useServices();

  return function confirmDiscard(count) {
    return confirm({
      title: t('refusal.discardTitle', { count }),
      message: t('refusal.discardMessage'),
      confirmLabel: t('common:actions.discard'),
      cancelLabel: t('refusal.keep'),
      isDestructive: true,
    });
  };
}
